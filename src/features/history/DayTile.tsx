import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';
import { RuneGlyph } from '@/components/runes/RuneGlyph';
import { useStoneLabels } from '@/components/runes/useStoneLabels';
import { getDayOfMonth } from '@/domain/calendar';
import type { HistoryMonth } from '@/domain/history';
import type { LocalDate } from '@/domain/localDate';
import { useToday } from '@/state/storeHooks';
import { useDateFormatter } from '@/state/useDateFormatter';

import { CalendarTile } from './CalendarTile';

const GLYPH_HEIGHT = 19;

type Props = {
  localDate: LocalDate;
  month: HistoryMonth;
  isSelected: boolean;
  onSelect: (localDate: LocalDate) => void;
};

export function DayTile({ localDate, month, isSelected, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { getStoneName } = useStoneLabels();
  const isToday = useToday() === localDate;
  const dailyRune = month.dailyRunes.find((day) => day.localDate === localDate);
  const eventCount = month.eventCounts.find((day) => day.localDate === localDate)?.eventCount ?? 0;
  const hasRecords = dailyRune !== undefined || eventCount > 0;
  const numberColor = hasRecords ? 'text' : 'textMuted';

  const labelParts = [formatDate(localDate, 'weekdayDayMonth')];
  if (isToday) labelParts.push(t('history.today'));
  if (dailyRune !== undefined) labelParts.push(getStoneName(dailyRune));
  if (eventCount > 0) labelParts.push(t('history.eventCount', { count: eventCount }));

  return (
    <CalendarTile
      label={labelParts.join(', ')}
      isSelected={isSelected}
      isCurrent={isToday}
      hasActivity={eventCount > 0}
      onPress={() => onSelect(localDate)}
      className="grow"
    >
      <AppText
        variant={hasRecords || isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'onPrimary' : numberColor}
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
      >
        {getDayOfMonth(localDate)}
      </AppText>
      <View className="my-0.5" style={{ height: GLYPH_HEIGHT }}>
        {dailyRune !== undefined && (
          <RuneGlyph
            runeId={dailyRune.runeId}
            reversed={dailyRune.reversed}
            height={GLYPH_HEIGHT}
            color={isSelected ? 'onPrimary' : 'accent'}
          />
        )}
      </View>
    </CalendarTile>
  );
}
