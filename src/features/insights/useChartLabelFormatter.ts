import { useTranslation } from 'react-i18next';

import type { TimeBucket, TimeSeries } from '@/domain/insights';
import type { DateStyle } from '@/i18n/dateFormat';
import { useDateFormatter } from '@/state/useDateFormatter';

export const DATE_STYLES_BY_UNIT: Record<TimeSeries['unit'], DateStyle> = {
  day: 'dayMonth',
  month: 'monthYear',
};

/** Returns a function that lists the buckets that have readings, for a screen reader. */
export function useChartLabelFormatter(
  unit: TimeSeries['unit'],
): (buckets: readonly TimeBucket[]) => string {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();

  function describeBucket({ startDate, readingCount }: TimeBucket): string {
    return t('insights.chart.value', {
      date: formatDate(startDate, DATE_STYLES_BY_UNIT[unit]),
      readings: t('journal.readingCount', { count: readingCount }),
    });
  }

  return (buckets) =>
    buckets
      .filter(({ readingCount }) => readingCount > 0)
      .map(describeBucket)
      .join(', ');
}
