import { drawRune, pickRandomItem } from './draw';
import { RUNE_IDS } from './rune';

const DRAW_OPTIONS = { excludedRuneIds: [], reversalsEnabled: true };

function createSampleSource(...samples: number[]) {
  return () => samples.shift();
}

describe('pickRandomItem', () => {
  it('maps 24 consecutive samples to 24 different items', () => {
    const items = RUNE_IDS.map((_, sample) => pickRandomItem(RUNE_IDS, () => 1000 + sample));

    expect(new Set(items).size).toBe(24);
  });

  // 2^32 mod 24 is 16, so the highest 16 samples would favor the first 16 items.
  it('rejects the lowest sample that would bias the result', () => {
    expect(pickRandomItem(RUNE_IDS, createSampleSource(2 ** 32 - 16, 4))).toBe('raidho');
  });

  it('accepts the highest unbiased sample', () => {
    expect(pickRandomItem(RUNE_IDS, createSampleSource(2 ** 32 - 17, 4))).toBe('othala');
  });
});

describe('drawRune', () => {
  it('skips excluded runes', () => {
    expect(drawRune(() => 0, { ...DRAW_OPTIONS, excludedRuneIds: ['fehu', 'uruz'] }).runeId).toBe(
      'thurisaz',
    );
  });

  it.each([
    [0, false],
    [1, true],
  ])('takes the orientation from a second sample of %d', (sample, reversed) => {
    expect(drawRune(createSampleSource(0, sample), DRAW_OPTIONS)).toEqual({
      runeId: 'fehu',
      reversed,
    });
  });

  it('never reverses a non-reversible rune', () => {
    expect(drawRune(createSampleSource(6, 1), DRAW_OPTIONS)).toEqual({
      runeId: 'gebo',
      reversed: false,
    });
  });

  it('never reverses when reversalsEnabled is false', () => {
    expect(
      drawRune(createSampleSource(0, 1), { ...DRAW_OPTIONS, reversalsEnabled: false }).reversed,
    ).toBe(false);
  });
});
