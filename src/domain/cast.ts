import { findStone, type Reading, type Stone } from './reading';
import { isReversible, type RuneId } from './rune';
import type { Spread, SpreadId } from './spread';
import type { WriteContext } from './writeContext';

export const FREE_DAILY_DRAW_LIMIT = 3;

export function countRemainingFreeDraws(digitalDrawCount: number): number {
  return Math.max(0, FREE_DAILY_DRAW_LIMIT - digitalDrawCount);
}

export function canDrawDigitally(digitalDrawCount: number, hasPremium: boolean): boolean {
  return hasPremium || countRemainingFreeDraws(digitalDrawCount) > 0;
}

export function canUseSpread(spread: Spread, hasPremium: boolean): boolean {
  return hasPremium || spread.tier === 'free';
}

export function createDraft(spreadId: SpreadId, context: WriteContext): Reading {
  return {
    id: context.createId(),
    createdAt: context.timestamp,
    updatedAt: context.timestamp,
    localDate: context.localDate,
    spreadId,
    mode: 'digital',
    status: 'in_progress',
    question: null,
    stones: [],
    reflection: null,
    tags: [],
    revisitOn: null,
    revisitDone: false,
  };
}

/** Returns the index of the first position without a stone, or null when `spread` is complete. */
export function findEmptyPositionIndex(spread: Spread, stones: readonly Stone[]): number | null {
  return (
    spread.positions.find(({ index }) => findStone(stones, index) === undefined)?.index ?? null
  );
}

/** Returns `stones` with `stone` at its `positionIndex`, replacing the stone that was there. */
export function setStone(stones: readonly Stone[], stone: Stone): Stone[] {
  const otherStones = stones.filter(({ positionIndex }) => positionIndex !== stone.positionIndex);
  return [...otherStones, stone].sort((left, right) => left.positionIndex - right.positionIndex);
}

export type RuneAssignment =
  { kind: 'assigned'; stones: Stone[] } | { kind: 'duplicate'; existingStone: Stone };

/** Puts `runeId` at `positionIndex`. The position keeps its note and, if possible, its orientation. */
export function assignRune(
  stones: readonly Stone[],
  positionIndex: number,
  runeId: RuneId,
): RuneAssignment {
  const existingStone = stones.find((stone) => stone.runeId === runeId);
  if (existingStone !== undefined && existingStone.positionIndex !== positionIndex) {
    return { kind: 'duplicate', existingStone };
  }
  const replacedStone = findStone(stones, positionIndex);
  const reversed = isReversible(runeId) && replacedStone?.reversed === true;
  const note = replacedStone?.note ?? null;
  return { kind: 'assigned', stones: setStone(stones, { positionIndex, runeId, reversed, note }) };
}

/** Exchanges the positions of two stones. Each stone keeps its orientation and its note. */
export function swapStones(stones: readonly Stone[], first: Stone, second: Stone): Stone[] {
  const withFirstMoved = setStone(stones, { ...first, positionIndex: second.positionIndex });
  return setStone(withFirstMoved, { ...second, positionIndex: first.positionIndex });
}
