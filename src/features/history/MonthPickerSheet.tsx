import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/Card';
import { Sheet } from '@/components/overlays/Sheet';
import { listDailyEventCounts } from '@/db/historyRepository';
import { getYearRange, isSameMonth, listMonthStarts } from '@/domain/calendar';
import { getYear, type LocalDate } from '@/domain/localDate';
import { capitalizeFirstLetter } from '@/i18n/dateFormat';
import { useToday } from '@/state/storeHooks';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';
import { useDateFormatter } from '@/state/useDateFormatter';

import { PickerTile } from './PickerTile';
import { YearPicker } from './YearPicker';

type Props = {
  selectedMonthStart: LocalDate;
  onSelect: (monthStart: LocalDate) => void;
  onClose: () => void;
};

export function MonthPickerSheet({ selectedMonthStart, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatDate = useDateFormatter();
  const [year, setYear] = useState(getYear(selectedMonthStart));
  const yearRange = getYearRange(year);
  // The counts only highlight months, so the picker works while they load and if they fail.
  const { data: dailyCounts = [] } = useDatabaseQuery(['dailyEventCounts', year], (executor) =>
    listDailyEventCounts(executor, yearRange),
  );

  function renderMonth(monthStart: LocalDate): ReactNode {
    const eventCount = dailyCounts
      .filter((day) => isSameMonth(day.localDate, monthStart))
      .reduce((sum, day) => sum + day.eventCount, 0);
    const labelParts = [formatDate(monthStart, 'monthYear')];
    if (eventCount > 0) labelParts.push(t('history.eventCount', { count: eventCount }));

    return (
      <PickerTile
        key={monthStart}
        label={labelParts.join(', ')}
        text={capitalizeFirstLetter(formatDate(monthStart, 'shortMonth'))}
        isSelected={monthStart === selectedMonthStart}
        isCurrent={isSameMonth(monthStart, today)}
        hasActivity={eventCount > 0}
        isDisabled={monthStart > today && eventCount === 0}
        onPress={() => onSelect(monthStart)}
      />
    );
  }

  return (
    <Sheet title={t('history.monthPicker.title')} onClose={onClose}>
      <YearPicker selectedYear={year} onSelect={setYear} />
      <View
        role="radiogroup"
        aria-label={t('history.monthPicker.month')}
        className={`flex-row flex-wrap p-2 ${CARD_CLASSES.surface}`}
      >
        {listMonthStarts(yearRange).map(renderMonth)}
      </View>
    </Sheet>
  );
}
