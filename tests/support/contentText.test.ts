import {
  collectStrings,
  findDuplicates,
  findTextsOutsideWordRange,
  splitWords,
} from './contentText';

describe('collectStrings', () => {
  it('returns the strings of one language from nested objects and arrays', () => {
    const content = {
      names: { en: 'ice', fr: 'glace' },
      misuseNote: null,
      keywords: [{ en: 'Stillness', fr: 'Immobilité' }],
    };

    expect(collectStrings(content, 'fr')).toEqual(['glace', 'Immobilité']);
  });
});

describe('splitWords', () => {
  it('omits punctuation that stands between spaces', () => {
    expect(splitWords('«\u00a0l’if\u00a0» en 400\u00a0?')).toEqual(['l’if', 'en', '400']);
  });
});

describe('findTextsOutsideWordRange', () => {
  it('treats min and max as inclusive', () => {
    expect(findTextsOutsideWordRange(['a', 'a b', 'a b c', 'a b c d'], 2, 3)).toEqual([
      'a',
      'a b c d',
    ]);
  });
});

describe('findDuplicates', () => {
  it('returns only the repeated values', () => {
    expect(findDuplicates(['isa', 'jera', 'isa'])).toEqual(['isa']);
  });
});
