import type { RuneId } from '@/domain/rune';

/** The coordinate system of `GLYPH_PATHS`. */
export const GLYPH_BOX = { width: 60, height: 100 };

/** SVG stroke paths. The bundled fonts have no glyphs in the Runic block. */
export const GLYPH_PATHS: Record<RuneId, string> = {
  fehu: 'M16 0V100M16 32L42 6M16 58L52 22',
  uruz: 'M13 100V0L47 30V100',
  thurisaz: 'M17 0V100M17 25L47 50L17 75',
  ansuz: 'M17 100V0L47 24M17 28L47 52',
  raidho: 'M16 100V0L46 24L16 50L46 100',
  kenaz: 'M44 18L12 50L44 82',
  gebo: 'M3 8L57 92M57 8L3 92',
  wunjo: 'M17 100V0L47 24L17 48',
  hagalaz: 'M11 0V100M49 0V100M11 38L49 62',
  nauthiz: 'M30 0V100M10 37L50 63',
  isa: 'M30 0V100',
  jera: 'M26 8L0 37L26 66M34 34L60 63L34 92',
  eihwaz: 'M52 22L30 0V100L8 78',
  perthro: 'M51 0L32 22L11 0V100L32 78L51 100',
  algiz: 'M30 0V100M3 4L30 40L57 4',
  sowilo: 'M42 0L14 38L46 62L18 100',
  tiwaz: 'M30 100V0M4 30L30 0L56 30',
  berkano: 'M16 0V100L46 74L16 50L46 26Z',
  ehwaz: 'M5 100V0L30 32L55 0V100',
  mannaz: 'M5 100V0L55 44M55 100V0L5 44',
  laguz: 'M17 100V0L47 28',
  ingwaz: 'M30 20L57 50L30 80L3 50Z',
  dagaz: 'M0 12V88L60 12V88Z',
  othala: 'M6 98L53 32L30 2L7 32L54 98',
};

export type GlyphPlacement = {
  /** The center of the glyph, in the coordinates of the parent SVG element. */
  x: number;
  y: number;
  scale: number;
  rotationDegrees: number;
};

export function buildGlyphTransform({ x, y, scale, rotationDegrees }: GlyphPlacement): string {
  const centering = `translate(${-GLYPH_BOX.width / 2} ${-GLYPH_BOX.height / 2})`;
  return `translate(${x} ${y}) rotate(${rotationDegrees}) scale(${scale}) ${centering}`;
}
