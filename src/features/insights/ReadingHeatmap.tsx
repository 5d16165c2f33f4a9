import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getYearRange } from '@/domain/calendar';
import {
  getMaxReadingCount,
  groupBucketsByYear,
  sumReadingCounts,
  type TimeBucket,
} from '@/domain/insights';
import { getYear } from '@/domain/localDate';
import { useToday } from '@/state/storeHooks';

import { AxisLabel } from './AxisLabel';
import { MonthAxis } from './MonthAxis';
import { useChartLabelFormatter } from './useChartLabelFormatter';
import { useNumberFormatter } from './useNumberFormatter';

/** Keeps a month with one reading distinct from a month with none. */
const MIN_CELL_OPACITY = 0.25;
const LEGEND_RATIOS = [0, 0.25, 0.5, 0.75, 1];

type Props = {
  monthlyBuckets: TimeBucket[];
};

/** A row of 12 cells for each year, so that the chart grows in height and never in width. */
export function ReadingHeatmap({ monthlyBuckets }: Props): ReactNode {
  const { t } = useTranslation();
  const currentYear = getYear(useToday());
  const formatNumber = useNumberFormatter();
  const formatChartLabel = useChartLabelFormatter('month');
  const maxReadingCount = getMaxReadingCount(monthlyBuckets);

  return (
    <View className="gap-[3px]">
      <View aria-hidden className="flex-row pl-9">
        <View className="flex-1">
          <MonthAxis dateRange={getYearRange(currentYear)} />
        </View>
        <AxisLabel className="w-10 text-right">{t('insights.chart.total')}</AxisLabel>
      </View>
      {groupBucketsByYear(monthlyBuckets).map(({ year, buckets }) => (
        <View
          key={year}
          accessible
          role="img"
          aria-label={formatChartLabel(buckets)}
          className="flex-row items-center"
        >
          <AxisLabel className="w-9">{year}</AxisLabel>
          <CellRow ratios={buckets.map(({ readingCount }) => readingCount / maxReadingCount)} />
          <AxisLabel className="w-10 text-right">
            {formatNumber(sumReadingCounts(buckets))}
          </AxisLabel>
        </View>
      ))}
      <View aria-hidden className="mt-3 w-36 flex-row items-center gap-1.5 self-center">
        <AxisLabel>0</AxisLabel>
        <CellRow ratios={LEGEND_RATIOS} />
        <AxisLabel>{formatNumber(maxReadingCount)}</AxisLabel>
      </View>
    </View>
  );
}

/** Each of `ratios` is a count divided by the highest count. */
function CellRow({ ratios }: { ratios: readonly number[] }): ReactNode {
  return (
    <View className="h-[18px] flex-1 flex-row gap-[3px]">
      {ratios.map((ratio, index) => (
        <View key={index} className="flex-1 overflow-hidden rounded bg-surfaceMuted">
          {ratio > 0 && (
            <View
              className="flex-1 bg-accent"
              style={{ opacity: MIN_CELL_OPACITY + (1 - MIN_CELL_OPACITY) * ratio }}
            />
          )}
        </View>
      ))}
    </View>
  );
}
