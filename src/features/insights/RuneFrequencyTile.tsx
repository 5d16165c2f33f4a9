import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RuneGlyph } from '@/components/runes/RuneGlyph';
import { RuneStone } from '@/components/runes/RuneStone';
import { StoneGlow } from '@/components/runes/StoneGlow';
import { Touchable } from '@/components/Touchable';
import { getRune } from '@/content/runeCatalog';
import type { RuneUsage } from '@/domain/insights';
import { useLanguage } from '@/i18n/useLanguage';
import { getStoneHeight } from '@/theme/stoneArtwork';

import { useNumberFormatter } from './useNumberFormatter';

const MAX_STONE_WIDTH = 46;
const MIN_LEGIBLE_STONE_WIDTH = 20;
const GLOW_RADIUS = 48;

type Props = {
  usage: RuneUsage;
  /** The count of the most frequent rune. */
  maxReadingCount: number;
};

/** A stone whose area is proportional to its count. A count of 0 renders only the glyph. */
export function RuneFrequencyTile({ usage, maxReadingCount }: Props): ReactNode {
  const { t } = useTranslation();
  const formatNumber = useNumberFormatter();
  const { runeId, readingCount } = usage;
  const name = getRune(runeId).names[useLanguage()];
  const countRatio = readingCount / maxReadingCount;
  const stoneWidth = Math.max(MIN_LEGIBLE_STONE_WIDTH, MAX_STONE_WIDTH * Math.sqrt(countRatio));

  return (
    <Touchable
      role="link"
      label={`${name}, ${t('journal.readingCount', { count: readingCount })}`}
      onPress={() => router.navigate(`/runes/${runeId}/journal`)}
      className="items-center"
    >
      <View
        className="w-full items-center justify-center"
        style={{ height: getStoneHeight(MAX_STONE_WIDTH) }}
      >
        {readingCount === 0 ? (
          <View className="opacity-40">
            <RuneGlyph runeId={runeId} height={18} color="heroAccent" />
          </View>
        ) : (
          <>
            <StoneGlow radius={GLOW_RADIUS} intensity={countRatio ** 2} />
            <View>
              <RuneStone runeId={runeId} width={stoneWidth} />
            </View>
          </>
        )}
      </View>
      <AppText variant="label" color="onHeroMuted" numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </AppText>
      <AppText
        variant={readingCount === 0 ? 'caption' : 'captionStrong'}
        color={readingCount === 0 ? 'onHeroMuted' : 'heroAccent'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatNumber(readingCount)}
      </AppText>
    </Touchable>
  );
}
