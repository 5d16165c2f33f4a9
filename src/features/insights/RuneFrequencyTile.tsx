import { router } from 'expo-router';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { RuneGlyph } from '@/components/runes/RuneGlyph';
import { RuneStone } from '@/components/runes/RuneStone';
import { Touchable } from '@/components/Touchable';
import { getRune } from '@/content/runeCatalog';
import type { RuneUsage } from '@/domain/insights';
import { useLanguage } from '@/i18n/useLanguage';
import { getStoneHeight } from '@/theme/stoneArtwork';
import { useThemeColors } from '@/theme/themeContext';

import { useNumberFormatter } from './useNumberFormatter';

const MAX_STONE_WIDTH = 46;
const MIN_LEGIBLE_STONE_WIDTH = 20;
const GLOW_RADIUS = 48;

type Props = {
  usage: RuneUsage;
  /** The count of the most frequent rune. */
  maxReadingCount: number;
};

/** A stone whose area is proportional to its count. A rune that never came is a bare glyph. */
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
            <StoneGlow intensity={countRatio ** 2} />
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

/** `intensity` is from 0 to 1. The glow overlaps adjacent tiles, so it takes no touches. */
function StoneGlow({ intensity }: { intensity: number }): ReactNode {
  const gradientId = useId();
  const { heroAccent } = useThemeColors();

  return (
    <View className="pointer-events-none absolute">
      <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.25} stopColor={heroAccent} stopOpacity={0.45 * intensity} />
            <Stop offset={0.65} stopColor={heroAccent} stopOpacity={0.12 * intensity} />
            <Stop offset={1} stopColor={heroAccent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={GLOW_RADIUS} cy={GLOW_RADIUS} r={GLOW_RADIUS} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
