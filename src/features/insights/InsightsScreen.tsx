import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goToTab } from '@/components/navigation';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { loadInsights } from '@/db/insightsRepository';
import {
  INSIGHTS_PERIODS,
  isSmallSample,
  type Insights,
  type InsightsPeriod,
} from '@/domain/insights';
import { useToday } from '@/state/storeHooks';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

import { ChanceSection } from './ChanceSection';
import { TopSpreadsSection, TopTagsSection } from './RankingSections';
import { RuneFrequencyCard } from './RuneFrequencyCard';
import { TimeSeriesSection } from './TimeSeriesSection';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isFocused = useIsFocused();
  const [period, setPeriod] = useState<InsightsPeriod>('year');
  const query = useDatabaseQuery(
    ['insights', period, today],
    (executor) => loadInsights(executor, period, today),
    // The query reads every reading of the period, so it waits until the screen is visible again.
    { enabled: isFocused, keepsPreviousData: true },
  );

  function renderInsights(insights: Insights): ReactNode {
    if (insights.isJournalEmpty) {
      return (
        <EmptyState
          runeId="jera"
          title={t('insights.emptyJournal.title')}
          message={t('insights.emptyJournal.message')}
          action={{ label: t('cast.start'), onPress: () => goToTab('/cast') }}
        />
      );
    }
    if (insights.readingCount === 0) {
      return (
        <EmptyState
          runeId="isa"
          title={t('insights.emptyPeriod.title')}
          message={t('insights.emptyPeriod.message')}
          action={{ label: t('insights.emptyPeriod.action'), onPress: () => setPeriod('allTime') }}
        />
      );
    }
    return <InsightsReport insights={insights} />;
  }

  return (
    <Screen header={<ScreenHeader title={t('insights.title')} />}>
      {!query.data?.isJournalEmpty && (
        <SegmentedControl
          label={t('insights.period')}
          values={INSIGHTS_PERIODS}
          selectedValue={period}
          getLabel={(value) => t(`insights.periods.${value}`)}
          onChange={setPeriod}
        />
      )}
      <QueryView query={query} skeletonHeights={[548, 200]}>
        {renderInsights}
      </QueryView>
    </Screen>
  );
}

function InsightsReport({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {isSmallSample(insights.readingCount) && (
        <Notice
          icon="information-outline"
          title={t('insights.smallSample.title', { count: insights.readingCount })}
          message={t('insights.smallSample.message')}
        />
      )}
      <RuneFrequencyCard insights={insights} />
      <ChanceSection frequency={insights.chanceFrequency} />
      <TimeSeriesSection timeSeries={insights.timeSeries} />
      <TopTagsSection tags={insights.topTags} />
      <TopSpreadsSection spreads={insights.topSpreads} />
    </>
  );
}
