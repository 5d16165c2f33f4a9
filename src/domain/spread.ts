import type { LocalizedText } from './language';

export const SPREAD_IDS = [
  'single',
  'three-stones',
  'timeline',
  'relationship',
  'cross',
  'decision',
  'transition',
  'nine-stones',
] as const;

export type SpreadId = (typeof SPREAD_IDS)[number];

export const POSITION_THEMES = [
  'situation',
  'background',
  'challenge',
  'resource',
  'action',
  'release',
  'self',
  'others',
  'direction',
] as const;

export type PositionTheme = (typeof POSITION_THEMES)[number];

export type SpreadPosition = {
  index: number;
  label: LocalizedText;
  meaning: LocalizedText;
  positionTheme: PositionTheme;
  /** Offset from the left edge, in cells. One cell holds one stone. */
  x: number;
  /** Offset from the top edge, in cells. */
  y: number;
};

export type Spread = {
  id: SpreadId;
  names: LocalizedText;
  summary: LocalizedText;
  tier: 'free' | 'premium';
  positionCount: number;
  positions: SpreadPosition[];
};

export function isSpreadId(value: unknown): value is SpreadId {
  return SPREAD_IDS.some((spreadId) => spreadId === value);
}

export function getPosition(spread: Spread, positionIndex: number): SpreadPosition {
  const position = spread.positions[positionIndex];
  if (position === undefined) {
    throw new RangeError(
      `positionIndex ${positionIndex} is out of range for spreadId "${spread.id}" (positionCount ${spread.positionCount})`,
    );
  }
  return position;
}

/** Up to this many stones are drawn with their labels. Larger spreads are drawn with numbers. */
export const MAX_LABELED_POSITION_COUNT = 3;

/** Returns the bounding box of the positions, in cells. The counts can be fractional. */
export function getSpreadSize({ positions }: Spread): { columnCount: number; rowCount: number } {
  return {
    columnCount: Math.max(...positions.map(({ x }) => x)) + 1,
    rowCount: Math.max(...positions.map(({ y }) => y)) + 1,
  };
}
