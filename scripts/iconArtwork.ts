import { RUNE_IDS, type OrientedRune } from '@/domain/rune';
import { COLORS_BY_SCHEME, type ColorScheme } from '@/theme/colors';
import { buildGlyphTransform, GLYPH_PATHS } from '@/theme/glyphPaths';
import { getStoneOutline, STONE_BOX, STONE_CENTER, STONE_COLORS } from '@/theme/stoneArtwork';
import { buildGlyphElement, buildStoneSvg } from '@/theme/stoneSvg';

// Every image is a square with the origin at its center. Lengths are in percent of its side.

const ICON_RUNE: OrientedRune = { runeId: 'jera', reversed: false };
const ICON_OUTLINE = getStoneOutline(ICON_RUNE.runeId);

/** Larger and bolder than the glyph of a stone in the app, to stay legible at 48 px and 24 px. */
const CARVED_GLYPH = { scale: 0.74, strokeWidth: 11, highlightOffset: 0.9 };
const SILHOUETTE_GLYPH = { scale: 0.8, strokeWidth: 12 };

/** The height of a stone's face, in the coordinates of `STONE_BOX`. */
const STONE_FACE_HEIGHT = 114;
const LAUNCHER_STONE_HEIGHT = 66;

/** An Android launcher shows the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 72 / 108;

const { hero, heroAccent } = COLORS_BY_SCHEME.light;

const HERO_BACKGROUND = `<rect x="-50" y="-50" width="100" height="100" fill="${hero}"/>`;
const HALO = `<circle r="62" fill="url(#glow)"/>${buildRing({ radius: 42, strokeWidth: 0.9 })}`;

const DEFINITIONS = `<defs color-interpolation-filters="sRGB">
  <radialGradient id="glow">
    <stop offset="0.25" stop-color="${heroAccent}" stop-opacity="0.46"/>
    <stop offset="0.62" stop-color="${heroAccent}" stop-opacity="0.11"/>
    <stop offset="1" stop-color="${heroAccent}" stop-opacity="0"/>
  </radialGradient>
  <filter id="grain">
    <feTurbulence type="fractalNoise" baseFrequency="1.1" numOctaves="3"/>
    <feColorMatrix values="0 0 0 0 0.42  0 0 0 0 0.33  0 0 0 0 0.2  0.26 0 0 0 -0.12"/>
    <feComposite in2="SourceGraphic" operator="atop"/>
  </filter>
  <filter id="drop-shadow" x="-50%" y="-50%" width="200%" height="200%">
    <feDropShadow dx="0" dy="3" stdDeviation="3.5" flood-opacity="0.45"/>
  </filter>
  <filter id="rim-shade">
    <feGaussianBlur in="SourceAlpha" stdDeviation="4"/>
    <feOffset dx="-1.5" dy="-3"/>
    <feComposite in="SourceGraphic" operator="out"/>
  </filter>
  <filter id="groove-shade" x="-50%" y="-50%" width="200%" height="200%">
    <feGaussianBlur in="SourceAlpha" stdDeviation="0.9"/>
    <feOffset dx="0.5" dy="1.9"/>
    <feComposite in="SourceGraphic" operator="out"/>
  </filter>
</defs>`;

export function buildAppIcon(): string {
  return buildImage(HERO_BACKGROUND, HALO, buildCarvedStone(LAUNCHER_STONE_HEIGHT));
}

export function buildAdaptiveBackground(): string {
  return buildImage(HERO_BACKGROUND, `<g transform="scale(${ADAPTIVE_SCALE})">${HALO}</g>`);
}

export function buildAdaptiveForeground(): string {
  return buildImage(buildCarvedStone(LAUNCHER_STONE_HEIGHT * ADAPTIVE_SCALE));
}

export function buildAdaptiveMonochrome(): string {
  return buildImage(buildStoneSilhouette(LAUNCHER_STONE_HEIGHT * ADAPTIVE_SCALE));
}

export function buildNotificationIcon(): string {
  return buildImage(buildStoneSilhouette(92));
}

export function buildFavicon(): string {
  return buildImage(`<circle r="50" fill="${hero}"/>`, buildCarvedStone(78));
}

/** Returns a disc, because Android 12 and later crop the splash image to a circle. */
export function buildSplashImage(colorScheme: ColorScheme): string {
  return buildImage(
    `<circle r="50" fill="${COLORS_BY_SCHEME[colorScheme].hero}"/>`,
    '<circle r="46" fill="url(#glow)"/>',
    buildRing({ radius: 46.5, strokeWidth: 0.4 }),
    buildRuneRow(40.5),
    buildRing({ radius: 34.5, strokeWidth: 0.2 }),
    buildCarvedStone(53),
  );
}

function buildImage(...elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
    ${DEFINITIONS}${elements.join('')}
  </svg>`;
}

function buildRing({ radius, strokeWidth }: { radius: number; strokeWidth: number }): string {
  return `<circle r="${radius}" fill="none" stroke="${heroAccent}" stroke-opacity="0.75"
    stroke-width="${strokeWidth}"/>`;
}

/** Returns the 24 runes in row order, clockwise on a circle of `radius`. */
function buildRuneRow(radius: number): string {
  const transform = buildGlyphTransform({ x: 0, y: -radius, scale: 0.055, rotationDegrees: 0 });
  const glyphs = RUNE_IDS.map((runeId, index) => {
    const angleDegrees = (360 * index) / RUNE_IDS.length;
    return `<path d="${GLYPH_PATHS[runeId]}" transform="rotate(${angleDegrees}) ${transform}"/>`;
  });
  return `<g fill="none" stroke="${heroAccent}" stroke-opacity="0.75" stroke-width="9"
    stroke-linecap="round" stroke-linejoin="round">${glyphs.join('')}</g>`;
}

function buildCarvedStone(height: number): string {
  const grooveShade = buildGlyphElement(ICON_RUNE, { ...CARVED_GLYPH, color: STONE_COLORS.shadow });
  // The translation offsets half of the stone's edge, which extends below its face.
  return `<g transform="${buildStoneTransform(height)} translate(0 -2)" filter="url(#drop-shadow)">
    <svg width="${STONE_BOX.width}" height="${STONE_BOX.height}" filter="url(#grain)">
      ${buildStoneSvg(ICON_RUNE, CARVED_GLYPH)}
    </svg>
    <path d="${ICON_OUTLINE}" fill="${STONE_COLORS.edge}" opacity="0.75" filter="url(#rim-shade)"/>
    <g opacity="0.6" filter="url(#groove-shade)">${grooveShade}</g>
  </g>`;
}

/** Returns a white stone with a transparent glyph. Android uses only the alpha channel. */
function buildStoneSilhouette(height: number): string {
  const face = `<path d="${ICON_OUTLINE}" fill="white"/>`;
  const glyph = buildGlyphElement(ICON_RUNE, { ...SILHOUETTE_GLYPH, color: 'black' });
  return `<g transform="${buildStoneTransform(height)}">
    <mask id="glyph-mask">${face}${glyph}</mask>
    <g mask="url(#glyph-mask)">${face}</g>
  </g>`;
}

/** Returns the transform that centers a stone's face on the origin and scales it to `height`. */
function buildStoneTransform(height: number): string {
  return `scale(${height / STONE_FACE_HEIGHT}) translate(${-STONE_CENTER.x} ${-STONE_CENTER.y})`;
}
