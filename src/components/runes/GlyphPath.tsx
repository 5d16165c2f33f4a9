import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { RuneId } from '@/domain/rune';
import { buildGlyphTransform, GLYPH_PATHS, type GlyphPlacement } from '@/theme/glyphPaths';

type Props = GlyphPlacement & {
  runeId: RuneId;
  color: string;
  /** In glyph coordinates, before `scale`. */
  strokeWidth: number;
  opacity?: number;
};

/** The strokes of a rune, inside an `Svg`. */
export function GlyphPath({ runeId, color, strokeWidth, opacity, ...placement }: Props): ReactNode {
  return (
    <Path
      d={GLYPH_PATHS[runeId]}
      transform={buildGlyphTransform(placement)}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
