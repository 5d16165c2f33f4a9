import { LANGUAGES } from '@/domain/language';
import { isReversible, RUNE_IDS } from '@/domain/rune';
import {
  collectStrings,
  findDuplicates,
  findTextsOutsideWordRange,
} from '@tests/support/contentText';

import { getDailyReflection, getRune, listRunes } from './runeCatalog';
import type { Rune } from './schemas';

const runes = listRunes();
const reversibleRuneIds = RUNE_IDS.filter(isReversible);

function findRuneIds(predicate: (rune: Rune) => boolean) {
  return runes.filter(predicate).map((rune) => rune.id);
}

describe('rune row', () => {
  it('has the order of the usual modern row', () => {
    expect(runes.map((rune) => rune.order)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24,
    ]);
  });

  it.each([
    [1, ['fehu', 'uruz', 'thurisaz', 'ansuz', 'raidho', 'kenaz', 'gebo', 'wunjo']],
    [2, ['hagalaz', 'nauthiz', 'isa', 'jera', 'eihwaz', 'perthro', 'algiz', 'sowilo']],
    [3, ['tiwaz', 'berkano', 'ehwaz', 'mannaz', 'laguz', 'ingwaz', 'dagaz', 'othala']],
  ])('has the eight runes of aett %i', (aett, expectedRuneIds) => {
    expect(findRuneIds((rune) => rune.aett === aett)).toEqual(expectedRuneIds);
  });

  it('uses the Elder Futhark code point for each glyph', () => {
    const codePoints = Object.fromEntries(runes.map(({ id, glyph }) => [id, glyph.codePointAt(0)]));

    expect(codePoints).toEqual({
      fehu: 0x16a0,
      uruz: 0x16a2,
      thurisaz: 0x16a6,
      ansuz: 0x16a8,
      raidho: 0x16b1,
      kenaz: 0x16b2,
      gebo: 0x16b7,
      wunjo: 0x16b9,
      hagalaz: 0x16ba,
      nauthiz: 0x16be,
      isa: 0x16c1,
      jera: 0x16c3,
      eihwaz: 0x16c7,
      perthro: 0x16c8,
      algiz: 0x16c9,
      sowilo: 0x16ca,
      tiwaz: 0x16cf,
      berkano: 0x16d2,
      ehwaz: 0x16d6,
      mannaz: 0x16d7,
      laguz: 0x16da,
      ingwaz: 0x16dc,
      dagaz: 0x16de,
      othala: 0x16df,
    });
  });
});

describe('reversibility', () => {
  it('marks nine runes as not reversible', () => {
    expect(findRuneIds((rune) => !rune.reversible)).toEqual([
      'gebo',
      'hagalaz',
      'nauthiz',
      'isa',
      'jera',
      'eihwaz',
      'sowilo',
      'ingwaz',
      'dagaz',
    ]);
  });

  it('agrees with isReversible', () => {
    expect(findRuneIds((rune) => rune.reversible)).toEqual(reversibleRuneIds);
  });

  it('has a reversedText for exactly the reversible runes', () => {
    expect(findRuneIds((rune) => rune.reversedText !== null)).toEqual(reversibleRuneIds);
  });

  it('has a reversed dailyReflection for exactly the reversible runes', () => {
    expect(findRuneIds((rune) => rune.dailyReflection.reversed !== null)).toEqual(
      reversibleRuneIds,
    );
  });
});

describe('historical fields', () => {
  const norseRuneIds = [
    'fehu',
    'uruz',
    'thurisaz',
    'ansuz',
    'raidho',
    'kenaz',
    'hagalaz',
    'nauthiz',
    'isa',
    'jera',
    'sowilo',
    'tiwaz',
    'berkano',
    'mannaz',
    'laguz',
  ];

  it('has a Norwegian stanza for 15 runes', () => {
    expect(findRuneIds((rune) => rune.poemSummaries.norwegian !== null)).toEqual(norseRuneIds);
  });

  it('has an Icelandic stanza for the same 15 runes', () => {
    expect(findRuneIds((rune) => rune.poemSummaries.icelandic !== null)).toEqual(norseRuneIds);
  });

  it('has an Old Norse name for the same 15 runes', () => {
    expect(findRuneIds((rune) => rune.attestedNames.oldNorse !== null)).toEqual(norseRuneIds);
  });

  it('gives each attested name as one word, without variants or reconstructions', () => {
    const attestedNames = runes.flatMap((rune) => Object.values(rune.attestedNames));

    expect(attestedNames).not.toContainEqual(expect.stringMatching(/\P{L}/u));
  });

  it('has a misuseNote for four runes', () => {
    expect(findRuneIds((rune) => rune.misuseNote !== null)).toEqual([
      'algiz',
      'sowilo',
      'tiwaz',
      'othala',
    ]);
  });
});

describe.each(LANGUAGES)('rune texts in %s', (language) => {
  it.each([
    ['historyText', 70, 120],
    ['modernText', 70, 120],
    ['reversedText', 30, 60],
  ] as const)('keeps %s between %i and %i words', (field, min, max) => {
    const texts = runes.flatMap((rune) => collectStrings(rune[field], language));

    expect(findTextsOutsideWordRange(texts, min, max)).toEqual([]);
  });

  it('has a unique first keyword for each rune', () => {
    expect(findDuplicates(runes.map((rune) => rune.keywords[0][language]))).toEqual([]);
  });

  it('keeps each dailyReflection within 105 characters', () => {
    const reflections = runes.flatMap((rune) => collectStrings(rune.dailyReflection, language));

    expect(reflections.filter((reflection) => reflection.length > 105)).toEqual([]);
  });
});

describe('getDailyReflection', () => {
  it('returns the upright reflection for an upright rune', () => {
    const reflection = getDailyReflection({ runeId: 'fehu', reversed: false });

    expect(reflection.en).toBe('Count what you already have, then put a little of it to use.');
  });

  it('returns the reversed reflection for a reversed rune', () => {
    const reflection = getDailyReflection({ runeId: 'fehu', reversed: true });

    expect(reflection.en).toBe('Before you add to the herd, look for the gap in the fence.');
  });

  it('falls back to the upright reflection for a rune that is not reversible', () => {
    const reflection = getDailyReflection({ runeId: 'isa', reversed: true });

    expect(reflection).toBe(getRune('isa').dailyReflection.upright);
  });
});

describe('historyText', () => {
  it('has none of the letters of attested names that Lora lacks', () => {
    const texts = runes.flatMap((rune) => Object.values(rune.historyText));

    expect(texts.filter((text) => /[ǫȳƿ]/.test(text))).toEqual([]);
  });
});
