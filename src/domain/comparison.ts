import type { Timestamp } from './localDate';
import type { Reading, Stone } from './reading';
import type { RuneId } from './rune';
import { getPosition, type Spread, type SpreadPosition } from './spread';

export type Comparison = {
  id: string;
  readingAId: string;
  readingBId: string;
  note: string;
  createdAt: Timestamp;
};

export type ReadingPair = readonly [earlier: Reading, later: Reading];

export type PositionedStone = Stone & { position: SpreadPosition };

export type SharedRune = {
  runeId: RuneId;
  earlierStone: PositionedStone;
  laterStone: PositionedStone;
  hasPositionChanged: boolean;
  hasOrientationChanged: boolean;
};

/** Orders two readings by `localDate`, then by `createdAt`. A tie keeps the argument order. */
export function createReadingPair(readingA: Reading, readingB: Reading): ReadingPair {
  const isInOrder =
    readingA.localDate === readingB.localDate
      ? readingA.createdAt <= readingB.createdAt
      : readingA.localDate < readingB.localDate;
  return isInOrder ? [readingA, readingB] : [readingB, readingA];
}

export function attachPositions(spread: Spread, stones: readonly Stone[]): PositionedStone[] {
  return stones.map((stone) => ({ ...stone, position: getPosition(spread, stone.positionIndex) }));
}

/**
 * Lists the runes of `earlierStones` that are also in `laterStones`. Positions are compared by
 * label, because the same position has different indexes in different spreads.
 */
export function findSharedRunes(
  earlierStones: readonly PositionedStone[],
  laterStones: readonly PositionedStone[],
): SharedRune[] {
  return earlierStones.flatMap((earlierStone) => {
    const laterStone = laterStones.find(({ runeId }) => runeId === earlierStone.runeId);
    if (laterStone === undefined) return [];
    return {
      runeId: earlierStone.runeId,
      earlierStone,
      laterStone,
      hasPositionChanged: earlierStone.position.label.en !== laterStone.position.label.en,
      hasOrientationChanged: earlierStone.reversed !== laterStone.reversed,
    };
  });
}

export function isRuneShared(readings: ReadingPair, runeId: RuneId): boolean {
  return readings.every(({ stones }) => stones.some((stone) => stone.runeId === runeId));
}

export function countSharedRunes(readings: ReadingPair): number {
  return readings[0].stones.filter(({ runeId }) => isRuneShared(readings, runeId)).length;
}
