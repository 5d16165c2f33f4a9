import { memo, useId, type ReactNode } from 'react';
import { Defs, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import type { RuneId } from '@/domain/rune';
import {
  DEFAULT_STONE_OUTLINE,
  getStoneHeight,
  getStoneOutline,
  STONE_BOX,
  STONE_CENTER,
  STONE_COLORS,
  STONE_EDGE_TRANSFORM,
  STONE_FACE_GRADIENT,
  STONE_GLYPH,
  STONE_SHADOW,
} from '@/theme/stoneArtwork';

import { GlyphPath } from './GlyphPath';

type Props = {
  /** Null shows the back of a stone. */
  runeId: RuneId | null;
  reversed?: boolean;
  width: number;
};

/** A stone. It is decorative: its parent provides the accessible name. */
export const RuneStone = memo(function RuneStone({
  runeId,
  reversed = false,
  width,
}: Props): ReactNode {
  const gradientId = useId();
  const outline = runeId === null ? DEFAULT_STONE_OUTLINE : getStoneOutline(runeId);
  const { scale, strokeWidth, highlightOffset } = STONE_GLYPH;
  const { cx, cy, r, stops } = STONE_FACE_GRADIENT;
  const glyphProps = { ...STONE_CENTER, scale, strokeWidth, rotationDegrees: reversed ? 180 : 0 };

  return (
    <Svg
      width={width}
      height={getStoneHeight(width)}
      viewBox={`0 0 ${STONE_BOX.width} ${STONE_BOX.height}`}
    >
      <Defs>
        <RadialGradient id={gradientId} cx={cx} cy={cy} fx={cx} fy={cy} r={r}>
          {stops.map(({ offset, color }) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </RadialGradient>
      </Defs>
      <Path
        d={outline}
        transform={STONE_SHADOW.transform}
        fill={STONE_COLORS.shadow}
        fillOpacity={STONE_SHADOW.opacity}
      />
      <Path d={outline} transform={STONE_EDGE_TRANSFORM} fill={STONE_COLORS.edge} />
      <Path d={outline} fill={`url(#${gradientId})`} />
      {runeId !== null && (
        <>
          <GlyphPath
            {...glyphProps}
            runeId={runeId}
            y={STONE_CENTER.y + highlightOffset}
            color={STONE_COLORS.glyphHighlight}
          />
          <GlyphPath {...glyphProps} runeId={runeId} color={STONE_COLORS.glyph} />
        </>
      )}
    </Svg>
  );
});
