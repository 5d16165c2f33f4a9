import type { OrientedRune } from '@/domain/rune';

import { buildGlyphTransform, GLYPH_PATHS } from './glyphPaths';
import {
  getStoneOutline,
  STONE_BOX,
  STONE_CENTER,
  STONE_COLORS,
  STONE_EDGE_TRANSFORM,
  STONE_FACE_GRADIENT,
  STONE_GLYPH,
  STONE_SHADOW,
} from './stoneArtwork';

type GlyphStyle = {
  color: string;
  scale: number;
  strokeWidth: number;
  offsetY?: number;
};

/**
 * Returns a stone as SVG markup, for HTML documents and images. The element has a `viewBox` and
 * no size, so it takes the size that its container or a style sheet gives it.
 */
export function buildStoneSvg(rune: OrientedRune, glyphMetrics = STONE_GLYPH): string {
  const { scale, strokeWidth, highlightOffset } = glyphMetrics;
  const glyphStyle = { scale, strokeWidth, color: STONE_COLORS.glyph };
  const highlightStyle = {
    ...glyphStyle,
    color: STONE_COLORS.glyphHighlight,
    offsetY: highlightOffset,
  };
  const outline = getStoneOutline(rune.runeId);
  const { cx, cy, r, stops } = STONE_FACE_GRADIENT;
  const gradientId = `stone-face-${rune.runeId}`;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${STONE_BOX.width} ${STONE_BOX.height}">
    <radialGradient id="${gradientId}" cx="${cx}" cy="${cy}" r="${r}">
      ${stops.map(({ offset, color }) => `<stop offset="${offset}" stop-color="${color}"/>`).join('')}
    </radialGradient>
    <path d="${outline}" transform="${STONE_SHADOW.transform}" fill="${STONE_COLORS.shadow}" fill-opacity="${STONE_SHADOW.opacity}"/>
    <path d="${outline}" transform="${STONE_EDGE_TRANSFORM}" fill="${STONE_COLORS.edge}"/>
    <path d="${outline}" fill="url(#${gradientId})"/>
    ${buildGlyphElement(rune, highlightStyle)}
    ${buildGlyphElement(rune, glyphStyle)}
  </svg>`;
}

/** Returns the `<path>` of a glyph, centered on a stone's face in the coordinates of `STONE_BOX`. */
export function buildGlyphElement(
  { runeId, reversed }: OrientedRune,
  { color, scale, strokeWidth, offsetY = 0 }: GlyphStyle,
): string {
  const transform = buildGlyphTransform({
    x: STONE_CENTER.x,
    y: STONE_CENTER.y + offsetY,
    scale,
    rotationDegrees: reversed ? 180 : 0,
  });
  return `<path d="${GLYPH_PATHS[runeId]}" transform="${transform}" fill="none" stroke="${color}"
    stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}
