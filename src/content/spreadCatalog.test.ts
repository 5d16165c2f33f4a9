import { SPREAD_IDS, type SpreadPosition } from '@/domain/spread';

import { getSpread, SPREADS } from './spreadCatalog';

/** A cell is a square of side 1 whose top left corner is at (`x`, `y`). */
function areCellsOverlapping(first: SpreadPosition, second: SpreadPosition) {
  return Math.abs(first.x - second.x) < 1 && Math.abs(first.y - second.y) < 1;
}

describe('SPREADS', () => {
  it('has one entry for each of SPREAD_IDS, in the same order', () => {
    expect(SPREADS.map(({ id }) => id)).toEqual(SPREAD_IDS);
  });

  it.each([
    ['free', ['single', 'three-stones', 'timeline']],
    ['premium', ['relationship', 'cross', 'decision', 'transition', 'nine-stones']],
  ])('assigns the %s tier to %j', (tier, expectedSpreadIds) => {
    const spreads = SPREADS.filter((spread) => spread.tier === tier);

    expect(spreads.map(({ id }) => id)).toEqual(expectedSpreadIds);
  });

  it.each([
    ['single', ['situation']],
    ['three-stones', ['situation', 'challenge', 'action']],
    ['timeline', ['background', 'situation', 'direction']],
    ['relationship', ['self', 'others', 'situation', 'action']],
    ['cross', ['situation', 'background', 'challenge', 'resource', 'direction']],
    ['decision', ['self', 'resource', 'challenge', 'resource', 'challenge']],
    ['transition', ['background', 'release', 'resource', 'self', 'action', 'direction']],
    [
      'nine-stones',
      [
        'background',
        'self',
        'others',
        'challenge',
        'situation',
        'resource',
        'release',
        'action',
        'direction',
      ],
    ],
  ] as const)('has the position themes of %s', (spreadId, expectedThemes) => {
    const { positions } = getSpread(spreadId);

    expect(positions.map(({ positionTheme }) => positionTheme)).toEqual(expectedThemes);
  });
});

describe.each(SPREADS)('the spread $id', ({ positionCount, positions }) => {
  it('has positionCount positions', () => {
    expect(positions).toHaveLength(positionCount);
  });

  it('indexes its positions consecutively from 0', () => {
    expect(positions.map(({ index }) => index)).toEqual([...positions.keys()]);
  });

  it('has no overlapping cells', () => {
    const overlappingPositions = positions.filter((position) =>
      positions.some((other) => other !== position && areCellsOverlapping(position, other)),
    );

    expect(overlappingPositions).toEqual([]);
  });
});
