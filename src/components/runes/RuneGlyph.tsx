import type { ReactNode } from 'react';
import { Svg } from 'react-native-svg';

import type { RuneId } from '@/domain/rune';
import type { ColorRole } from '@/theme/colors';
import { GLYPH_BOX } from '@/theme/glyphPaths';
import { useThemeColors } from '@/theme/themeContext';

import { GlyphPath } from './GlyphPath';

const STROKE_WIDTH = 8;
const BOX_WIDTH = GLYPH_BOX.width + STROKE_WIDTH;
const BOX_HEIGHT = GLYPH_BOX.height + STROKE_WIDTH;

type Props = {
  runeId: RuneId;
  reversed?: boolean;
  height: number;
  color?: ColorRole;
};

/** A rune without its stone. It is decorative: its parent provides the accessible name. */
export function RuneGlyph({ runeId, reversed = false, height, color = 'text' }: Props): ReactNode {
  const colors = useThemeColors();
  return (
    <Svg
      width={(height * BOX_WIDTH) / BOX_HEIGHT}
      height={height}
      viewBox={`0 0 ${BOX_WIDTH} ${BOX_HEIGHT}`}
    >
      <GlyphPath
        runeId={runeId}
        x={BOX_WIDTH / 2}
        y={BOX_HEIGHT / 2}
        scale={1}
        rotationDegrees={reversed ? 180 : 0}
        color={colors[color]}
        strokeWidth={STROKE_WIDTH}
      />
    </Svg>
  );
}
