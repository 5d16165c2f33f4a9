import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { RUNE_IDS, type OrientedRune } from '@/domain/rune';
import { useThemeColors } from '@/theme/themeContext';

import { GlyphPath } from './GlyphPath';
import { RuneStone } from './RuneStone';
import { StoneGlow } from './StoneGlow';

const CENTER = 110;
const OUTER_RADIUS = 108;
const GLYPH_RADIUS = 93;
const INNER_RADIUS = 78;
const GLOW_RADIUS_RATIO = 0.45;
const STONE_WIDTH_RATIO = 0.41;

type Props = OrientedRune & {
  diameter: number;
};

/** A stone inside the full rune row, with its own rune highlighted. It is drawn for a hero card. */
export const RuneRing = memo(function RuneRing({ runeId, reversed, diameter }: Props): ReactNode {
  const { heroAccent } = useThemeColors();

  return (
    <View style={{ width: diameter, height: diameter }}>
      <StoneGlow radius={diameter * GLOW_RADIUS_RATIO} />
      <Svg width={diameter} height={diameter} viewBox={`0 0 ${2 * CENTER} ${2 * CENTER}`}>
        {[OUTER_RADIUS, INNER_RADIUS].map((radius) => (
          <Circle
            key={radius}
            cx={CENTER}
            cy={CENTER}
            r={radius}
            fill="none"
            stroke={heroAccent}
            strokeOpacity={0.22}
          />
        ))}
        {RUNE_IDS.map((ringRuneId, index) => {
          const turnFraction = index / RUNE_IDS.length;
          const isHighlighted = ringRuneId === runeId;
          return (
            <GlyphPath
              key={ringRuneId}
              runeId={ringRuneId}
              x={CENTER + GLYPH_RADIUS * Math.sin(2 * Math.PI * turnFraction)}
              y={CENTER - GLYPH_RADIUS * Math.cos(2 * Math.PI * turnFraction)}
              scale={isHighlighted ? 0.16 : 0.13}
              rotationDegrees={360 * turnFraction}
              color={heroAccent}
              strokeWidth={isHighlighted ? 11 : 8}
              opacity={isHighlighted ? 1 : 0.45}
            />
          );
        })}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <RuneStone runeId={runeId} reversed={reversed} width={diameter * STONE_WIDTH_RATIO} />
      </View>
    </View>
  );
});
