import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useContentWidth } from '@/components/useContentWidth';
import { getMonthStart, isSameMonth } from '@/domain/calendar';
import type { HistoryMonth } from '@/domain/history';
import { addToLocalDate, type LocalDate } from '@/domain/localDate';
import { capitalizeFirstLetter } from '@/i18n/dateFormat';
import { useToday } from '@/state/storeHooks';
import { useDateFormatter } from '@/state/useDateFormatter';

import { MonthGrid } from './MonthGrid';
import { MonthPickerSheet } from './MonthPickerSheet';

/** Fits seven 44-point days inside the padding and border of the card. */
const MIN_CARD_WIDTH = 326;

const FRAME_CLASSES = {
  card: `p-2 ${CARD_CLASSES.surface}`,
  fullWidth: '-mx-4 border-y border-border bg-surface p-1.5',
};

type Props = {
  month: HistoryMonth;
  selectedDate: LocalDate;
  onSelectDate: (localDate: LocalDate) => void;
};

export function MonthCalendar({ month, selectedDate, onSelectDate }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatDate = useDateFormatter();
  const frame = useContentWidth() >= MIN_CARD_WIDTH ? 'card' : 'fullWidth';
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthStart = getMonthStart(selectedDate);
  const nextMonthStart = addToLocalDate(monthStart, { months: 1 });
  const title = capitalizeFirstLetter(formatDate(monthStart, 'monthYear'));

  function selectMonth(startDate: LocalDate): void {
    setIsPickerOpen(false);
    onSelectDate(isSameMonth(startDate, today) ? today : startDate);
  }

  return (
    <View className={FRAME_CLASSES[frame]}>
      <View className="flex-row items-center justify-between pb-1">
        <IconButton
          icon="chevron-left"
          label={t('history.previousMonth')}
          onPress={() => selectMonth(addToLocalDate(monthStart, { months: -1 }))}
        />
        <Touchable
          label={`${title}, ${t('history.monthPicker.title')}`}
          onPress={() => setIsPickerOpen(true)}
          className="min-h-11 shrink flex-row items-center pl-3"
        >
          <AppText
            variant="section"
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            className="shrink text-center"
          >
            {title}
          </AppText>
          <Icon name="menu-down" color="accent" />
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={t('history.nextMonth')}
          isDisabled={nextMonthStart > today}
          onPress={() => selectMonth(nextMonthStart)}
        />
      </View>
      <MonthGrid month={month} selectedDate={selectedDate} onSelectDate={onSelectDate} />
      {isPickerOpen && (
        <MonthPickerSheet
          selectedMonthStart={monthStart}
          onSelect={selectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
