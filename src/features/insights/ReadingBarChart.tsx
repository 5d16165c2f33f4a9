import type { ReactNode } from 'react';
import { View } from 'react-native';

import { fillBuckets, getMaxReadingCount, type TimeSeries } from '@/domain/insights';
import { capitalizeFirstLetter } from '@/i18n/dateFormat';
import { useDateFormatter } from '@/state/useDateFormatter';

import { AxisLabel } from './AxisLabel';
import { MonthAxis } from './MonthAxis';
import { DATE_STYLES_BY_UNIT, useChartLabelFormatter } from './useChartLabelFormatter';

const PLOT_HEIGHT = 120;

type Props = {
  timeSeries: TimeSeries;
};

export function ReadingBarChart({ timeSeries }: Props): ReactNode {
  const { unit, dateRange, buckets } = timeSeries;
  const formatDate = useDateFormatter();
  const formatChartLabel = useChartLabelFormatter(unit);
  const dateStyle = DATE_STYLES_BY_UNIT[unit];
  const middleTick = Math.ceil(getMaxReadingCount(buckets) / 2);
  const topTick = 2 * middleTick;
  const ticks = [topTick, middleTick, 0];

  return (
    <View accessible role="img" aria-label={formatChartLabel(buckets)} className="gap-1.5 pt-2">
      <View style={{ height: PLOT_HEIGHT }}>
        <View className="absolute -bottom-2.5 -top-2.5 left-0 right-0 justify-between">
          {ticks.map((tick) => (
            <View key={tick} className="h-5 flex-row items-center">
              <AxisLabel className="min-w-6">{tick}</AxisLabel>
              <View className="h-px flex-1 bg-border" />
            </View>
          ))}
        </View>
        <View className="flex-1 flex-row items-end pl-6">
          {fillBuckets(timeSeries).map(({ startDate, readingCount }) => (
            <View key={startDate} className="flex-1 items-center">
              <View
                className="w-3/5 max-w-8 rounded-t-md bg-accent"
                style={{ height: (PLOT_HEIGHT * readingCount) / topTick }}
              />
            </View>
          ))}
        </View>
      </View>
      <View className="gap-1 pl-6">
        {unit === 'month' && <MonthAxis dateRange={dateRange} />}
        <View className="flex-row justify-between">
          <AxisLabel>{capitalizeFirstLetter(formatDate(dateRange.startDate, dateStyle))}</AxisLabel>
          <AxisLabel>{capitalizeFirstLetter(formatDate(dateRange.endDate, dateStyle))}</AxisLabel>
        </View>
      </View>
    </View>
  );
}
