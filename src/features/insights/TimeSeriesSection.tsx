import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import type { TimeSeries } from '@/domain/insights';
import { addToLocalDate } from '@/domain/localDate';

import { ReadingBarChart } from './ReadingBarChart';
import { ReadingHeatmap } from './ReadingHeatmap';

/** The most bars whose month initials fit a small phone. */
const MAX_BAR_CHART_MONTH_COUNT = 18;

type Props = {
  timeSeries: TimeSeries;
};

export function TimeSeriesSection({ timeSeries }: Props): ReactNode {
  const { t } = useTranslation();
  const { startDate, endDate } = timeSeries.dateRange;
  const fitsBarChart = endDate < addToLocalDate(startDate, { months: MAX_BAR_CHART_MONTH_COUNT });

  return (
    <Section title={t(`insights.chart.titles.${timeSeries.unit}`)}>
      <Card>
        {fitsBarChart ? (
          <ReadingBarChart timeSeries={timeSeries} />
        ) : (
          <ReadingHeatmap monthlyBuckets={timeSeries.buckets} />
        )}
      </Card>
    </Section>
  );
}
