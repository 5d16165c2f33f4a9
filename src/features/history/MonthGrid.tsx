import { useCalendars, Weekday } from 'expo-localization';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';
import { isSameMonth, listCalendarWeeks } from '@/domain/calendar';
import type { HistoryMonth } from '@/domain/history';
import type { LocalDate } from '@/domain/localDate';
import { useDateFormatter } from '@/state/useDateFormatter';

import { DayTile } from './DayTile';

type Props = {
  month: HistoryMonth;
  selectedDate: LocalDate;
  onSelectDate: (localDate: LocalDate) => void;
};

/** The days of the month of `selectedDate`, in weeks that start on the device's first weekday. */
export function MonthGrid({ month, selectedDate, onSelectDate }: Props): ReactNode {
  const formatDate = useDateFormatter();
  const firstWeekday = useCalendars()[0].firstWeekday ?? Weekday.MONDAY;
  const weeks = listCalendarWeeks(selectedDate, firstWeekday - Weekday.SUNDAY);

  return (
    <View role="radiogroup" aria-label={formatDate(selectedDate, 'monthYear')}>
      <View aria-hidden className="flex-row pb-1">
        {weeks[0]?.map((localDate) => (
          <AppText
            key={localDate}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatDate(localDate, 'narrowWeekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((localDate) => (
            <View key={localDate} className="flex-1">
              {isSameMonth(localDate, selectedDate) && (
                <DayTile
                  localDate={localDate}
                  month={month}
                  isSelected={localDate === selectedDate}
                  onSelect={onSelectDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
