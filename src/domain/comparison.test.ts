import { getSpread } from '@/content/spreadCatalog';
import { buildReading, buildStones } from '@tests/support/builders';

import {
  attachPositions,
  countSharedRunes,
  createReadingPair,
  findSharedRunes,
} from './comparison';

const THREE_STONES = getSpread('three-stones');
const EARLIER_STONES = attachPositions(THREE_STONES, buildStones('ansuz', 'laguz', 'jera'));

describe('createReadingPair', () => {
  it('puts a backdated reading first, although it was created later', () => {
    const current = buildReading({
      localDate: '2027-01-08',
      createdAt: '2027-01-08T10:00:00.000Z',
    });
    const backdated = buildReading({
      localDate: '2026-05-01',
      createdAt: '2027-01-09T10:00:00.000Z',
    });

    expect(createReadingPair(current, backdated)).toEqual([backdated, current]);
  });

  it('orders the readings of one localDate by createdAt', () => {
    const morning = buildReading({ createdAt: '2027-01-09T08:00:00.000Z' });
    const evening = buildReading({ createdAt: '2027-01-09T20:00:00.000Z' });

    expect(createReadingPair(evening, morning)).toEqual([morning, evening]);
  });

  it('keeps the argument order on a tie', () => {
    const [first, second] = [buildReading(), buildReading()];

    expect(createReadingPair(first, second)).toEqual([first, second]);
  });
});

describe('findSharedRunes', () => {
  it('is empty when no rune is in both readings', () => {
    const laterStones = attachPositions(THREE_STONES, buildStones('fehu', 'uruz', 'isa'));

    expect(findSharedRunes(EARLIER_STONES, laterStones)).toEqual([]);
  });

  it('reports which runes changed position, in the order of the earlier reading', () => {
    const laterStones = attachPositions(THREE_STONES, buildStones('jera', 'laguz', 'fehu'));

    expect(findSharedRunes(EARLIER_STONES, laterStones)).toMatchObject([
      { runeId: 'laguz', hasPositionChanged: false, hasOrientationChanged: false },
      { runeId: 'jera', hasPositionChanged: true, hasOrientationChanged: false },
    ]);
  });

  it('reports a change of orientation', () => {
    const laterStones = [{ ...EARLIER_STONES[1], reversed: true }];

    expect(findSharedRunes(EARLIER_STONES, laterStones)).toMatchObject([
      { runeId: 'laguz', hasPositionChanged: false, hasOrientationChanged: true },
    ]);
  });

  it('compares the positions of different spreads by label, not by index', () => {
    const laterStones = attachPositions(
      getSpread('cross'),
      buildStones('ansuz', 'fehu', 'laguz', 'uruz', 'isa'),
    );

    expect(findSharedRunes(EARLIER_STONES, laterStones)).toMatchObject([
      { runeId: 'ansuz', hasPositionChanged: true },
      { runeId: 'laguz', hasPositionChanged: false },
    ]);
  });
});

describe('countSharedRunes', () => {
  it('counts the runes that are in both readings', () => {
    const earlier = buildReading({ stones: buildStones('ansuz', 'laguz', 'jera') });
    const later = buildReading({ stones: buildStones('jera', 'fehu', 'ansuz') });

    expect(countSharedRunes([earlier, later])).toBe(2);
  });
});
