import type { Language } from '@/domain/language';

import { searchRunes } from './runeSearch';

function searchRuneIds(query: string, language: Language = 'en') {
  return searchRunes(query, language).map((rune) => rune.id);
}

describe('searchRunes', () => {
  it.each([
    ['a name in any case', 'FEHU', 'fehu'],
    ['the start of a name', 'berk', 'berkano'],
    ['an alias', 'odal', 'othala'],
    ['an Old English spelling', 'eolh', 'algiz'],
    ['a Gothic name', 'chozma', 'kenaz'],
    ['the meaning of a name', 'birch', 'berkano'],
    ['a keyword', 'justice', 'tiwaz'],
    ['a pasted glyph', 'ᛉ', 'algiz'],
    ['a name typed with þ', 'þurs', 'thurisaz'],
    ['a name typed with þ for th', 'oþala', 'othala'],
    ['a name typed with æ', 'dæg', 'dagaz'],
  ])('matches %s ("%s")', (_description, query, expectedRuneId) => {
    expect(searchRuneIds(query)).toEqual([expectedRuneId]);
  });

  it.each(['récolte', 'recolte'])('ignores accents in "%s"', (query) => {
    expect(searchRuneIds(query, 'fr')).toEqual(['jera']);
  });

  it('does not match the keywords of another language', () => {
    expect(searchRuneIds('harvest', 'fr')).toEqual([]);
  });

  it('requires every term to match', () => {
    expect(searchRuneIds('god courage')).toEqual(['tiwaz']);
  });

  it('returns the runes of several pasted glyphs in row order', () => {
    expect(searchRuneIds('ᚨᛚᚢ')).toEqual(['uruz', 'ansuz', 'laguz']);
  });

  it('returns all 24 runes for a blank query', () => {
    expect(searchRuneIds('  ')).toHaveLength(24);
  });

  it('does not match inside a word, as "ice" is inside "Voice"', () => {
    expect(searchRunes('ice', 'en').map(({ id }) => id)).toEqual(['isa']);
  });
});
