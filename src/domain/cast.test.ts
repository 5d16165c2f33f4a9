import { getSpread } from '@/content/spreadCatalog';

import {
  assignRune,
  canDrawDigitally,
  countRemainingFreeDraws,
  findEmptyPositionIndex,
  swapStones,
} from './cast';

const FEHU = { positionIndex: 0, runeId: 'fehu', reversed: true, note: 'first note' } as const;
const ISA = { positionIndex: 2, runeId: 'isa', reversed: false, note: null } as const;

describe('canDrawDigitally', () => {
  it.each([
    [2, false, true],
    [3, false, false],
    [3, true, true],
  ])('after %d draws with hasPremium %s is %s', (drawCount, hasPremium, expected) => {
    expect(canDrawDigitally(drawCount, hasPremium)).toBe(expected);
  });
});

describe('countRemainingFreeDraws', () => {
  it('is 0 after more draws than the limit', () => {
    expect(countRemainingFreeDraws(5)).toBe(0);
  });
});

describe('findEmptyPositionIndex', () => {
  it('finds a gap between two stones', () => {
    expect(findEmptyPositionIndex(getSpread('three-stones'), [FEHU, ISA])).toBe(1);
  });

  it('is null for a complete spread', () => {
    expect(findEmptyPositionIndex(getSpread('single'), [FEHU])).toBeNull();
  });
});

describe('assignRune', () => {
  it('rejects a rune that is at another position', () => {
    expect(assignRune([FEHU], 1, 'fehu')).toEqual({ kind: 'duplicate', existingStone: FEHU });
  });

  it('changes only the rune of a corrected stone', () => {
    expect(assignRune([FEHU], 0, 'uruz')).toEqual({
      kind: 'assigned',
      stones: [{ ...FEHU, runeId: 'uruz' }],
    });
  });

  it('makes a non-reversible rune upright', () => {
    expect(assignRune([FEHU], 0, 'gebo')).toMatchObject({ stones: [{ reversed: false }] });
  });
});

describe('swapStones', () => {
  it('moves each stone with its orientation and note', () => {
    expect(swapStones([FEHU, ISA], FEHU, ISA)).toEqual([
      { ...ISA, positionIndex: 0 },
      { ...FEHU, positionIndex: 2 },
    ]);
  });
});
