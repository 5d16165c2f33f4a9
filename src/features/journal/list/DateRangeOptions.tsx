import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldError } from '@/components/fields/FieldError';
import { getYearRange } from '@/domain/calendar';
import { getTrailingDateRange, getYear, type DateRange } from '@/domain/localDate';
import { useToday } from '@/state/storeHooks';

const RECENT_DAY_COUNTS = [7, 30];
const DEFAULT_DAY_COUNT = 30;

type Props = {
  selectedRange: DateRange | null;
  onSelect: (dateRange: DateRange) => void;
};

export function DateRangeOptions({ selectedRange, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState(
    selectedRange ?? getTrailingDateRange(today, DEFAULT_DAY_COUNT),
  );
  const isReversed = range.startDate > range.endDate;
  const currentYear = getYear(today);

  return (
    <>
      <View className="flex-row flex-wrap gap-x-1.5">
        {RECENT_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={t('journal.filters.recentDays', { dayCount })}
            onPress={() => onSelect(getTrailingDateRange(today, dayCount))}
          />
        ))}
        {[currentYear, currentYear - 1].map((year) => (
          <Chip key={year} label={String(year)} onPress={() => onSelect(getYearRange(year))} />
        ))}
      </View>
      <Card className="py-2">
        <DateTimeField
          mode="date"
          label={t('journal.filters.startDate')}
          value={range.startDate}
          onChange={(startDate) => setRange({ ...range, startDate })}
        />
        <DateTimeField
          mode="date"
          label={t('journal.filters.endDate')}
          value={range.endDate}
          onChange={(endDate) => setRange({ ...range, endDate })}
        />
      </Card>
      {isReversed && <FieldError message={t('journal.filters.reversedRange')} />}
      <Button
        label={t('journal.filters.applyRange')}
        isDisabled={isReversed}
        onPress={() => onSelect(range)}
      />
    </>
  );
}
