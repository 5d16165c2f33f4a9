import { suggestTags, validateNewTag } from './tag';

const NINE_TAGS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i'];

describe('validateNewTag', () => {
  it('rejects whitespace', () => {
    expect(validateNewTag('  ', [])).toBe('empty');
  });

  it('accepts 30 code points after trimming', () => {
    expect(validateNewTag(` ${'🌿'.repeat(30)} `, [])).toBeNull();
  });

  it('rejects 31 code points', () => {
    expect(validateNewTag('a'.repeat(31), [])).toBe('tooLong');
  });

  it('rejects a tag that differs only in case', () => {
    expect(validateNewTag('été', ['Été'])).toBe('duplicate');
  });

  it('rejects a tag that differs only in Unicode composition', () => {
    expect(validateNewTag('e\u0301te\u0301', ['été'])).toBe('duplicate');
  });

  it('accepts a tag that differs by an accent', () => {
    expect(validateNewTag('tache', ['tâche'])).toBeNull();
  });

  it('accepts a tenth tag', () => {
    expect(validateNewTag('j', NINE_TAGS)).toBeNull();
  });

  it('rejects an eleventh tag', () => {
    expect(validateNewTag('k', [...NINE_TAGS, 'j'])).toBe('tooMany');
  });
});

describe('suggestTags', () => {
  const journalTags = ['work', 'Été', 'network'].map((label) => ({ label, readingCount: 1 }));

  it('matches without case or accents', () => {
    expect(suggestTags('ete', journalTags, [])).toEqual(['Été']);
  });

  it('omits the tags that the reading has', () => {
    expect(suggestTags('work', journalTags, ['work'])).toEqual(['network']);
  });
});
