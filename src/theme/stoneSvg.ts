import type { OrientedRune } from '@/domain/rune';

import { buildGlyphTransform, GLYPH_PATHS } from './glyphPaths';
import {
  getStoneOutline,
  STONE_BOX,
  STONE_CENTER,
  STONE_COLORS,
  STONE_GLYPH,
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
  const gradientId = `stone-face-${rune.runeId}`;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${STONE_BOX.width} ${STONE_BOX.height}">
    <radialGradient id="${gradientId}" cx="36%" cy="26%" r="85%">
      <stop offset="0" stop-color="${STONE_COLORS.faceHighlight}"/>
      <stop offset="0.6" stop-color="${STONE_COLORS.face}"/>
      <stop offset="1" stop-color="${STONE_COLORS.faceShade}"/>
    </radialGradient>
    <path d="${outline}" transform="translate(1 8)" fill="${STONE_COLORS.shadow}" fill-opacity="0.16"/>
    <path d="${outline}" transform="translate(0 4)" fill="${STONE_COLORS.edge}"/>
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
