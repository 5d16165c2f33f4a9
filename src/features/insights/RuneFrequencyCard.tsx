import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import { useFontRelativeWidth } from '@/components/useContentWidth';
import { getMaxReadingCount, type Insights } from '@/domain/insights';

import { RuneFrequencyTile } from './RuneFrequencyTile';

// The content widths that fit the longest rune name in each column, at a font scale of 1.
const MIN_WIDTH_FOR_EIGHT_COLUMNS = 480;
const MIN_WIDTH_FOR_SIX_COLUMNS = 320;

type Props = {
  insights: Insights;
};

function getColumnClass(availableWidth: number): string {
  if (availableWidth >= MIN_WIDTH_FOR_EIGHT_COLUMNS) return 'w-[12.5%]';
  return availableWidth >= MIN_WIDTH_FOR_SIX_COLUMNS ? 'w-[16.66%]' : 'w-1/4';
}

export function RuneFrequencyCard({ insights }: Props): ReactNode {
  const { t } = useTranslation();
  const columnClass = getColumnClass(useFontRelativeWidth());
  const { runes, readingCount, stoneCount } = insights;
  const maxReadingCount = getMaxReadingCount(runes);

  return (
    <View className={`gap-3.5 overflow-hidden px-2.5 py-5 ${CARD_CLASSES.hero}`}>
      <View className="gap-0.5 px-2">
        <AppText variant="overline" color="heroAccent" className="text-center">
          {t('journal.readingCount', { count: readingCount })} ·{' '}
          {t('insights.runes.stoneCount', { count: stoneCount })}
        </AppText>
        <AppText role="heading" variant="section" color="onHero" className="text-center">
          {t('insights.runes.title')}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-y-2.5">
        {runes.map((usage) => (
          <View key={usage.runeId} className={columnClass}>
            <RuneFrequencyTile usage={usage} maxReadingCount={maxReadingCount} />
          </View>
        ))}
      </View>
      <AppText variant="caption" color="onHeroMuted" className="px-4 pt-1 text-center">
        {t('insights.runes.legend')}
      </AppText>
    </View>
  );
}
