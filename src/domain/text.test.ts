import {
  countCodePoints,
  getExcerpt,
  normalizeForSearch,
  parseSearchTerms,
  preventBreakBeforePunctuation,
  stripNullCharacters,
  toOptionalText,
} from './text';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🌿')).toBe(2);
  });
});

describe('stripNullCharacters', () => {
  it('removes every U+0000', () => {
    expect(stripNullCharacters('a\0b\0')).toBe('ab');
  });
});

describe('toOptionalText', () => {
  it('returns null for whitespace', () => {
    expect(toOptionalText(' \n')).toBeNull();
  });

  it('does not trim other text', () => {
    expect(toOptionalText(' a\n')).toBe(' a\n');
  });
});

describe('normalizeForSearch', () => {
  it.each([
    ['Été', 'ete'],
    ['E\u0301te\u0301', 'ete'],
    ['CŒUR', 'coeur'],
    ['ﬁn', 'fin'],
    ['l’eau', "l'eau"],
    ['Þorn', 'thorn'],
  ])('normalizes %s to %s', (text, expected) => {
    expect(normalizeForSearch(text)).toBe(expected);
  });
});

describe('parseSearchTerms', () => {
  it('splits at any whitespace', () => {
    expect(parseSearchTerms(' new\u00a0team\n')).toEqual(['new', 'team']);
  });

  it('returns no terms for a blank query', () => {
    expect(parseSearchTerms('  ')).toEqual([]);
  });
});

describe('getExcerpt', () => {
  it('keeps a text of 320 characters', () => {
    expect(getExcerpt('a'.repeat(320))).toBe('a'.repeat(320));
  });

  it('truncates a longer text to its first 320 characters', () => {
    expect(getExcerpt(`${'a'.repeat(320)}b`)).toBe('a'.repeat(320));
  });

  it('replaces each run of line breaks with one space', () => {
    expect(getExcerpt('First.\n\nSecond.\nThird.')).toBe('First. Second. Third.');
  });
});

describe('preventBreakBeforePunctuation', () => {
  it('replaces only the space before the punctuation', () => {
    expect(preventBreakBeforePunctuation('Et après ? On verra.')).toBe('Et après\u00a0? On verra.');
  });
});
