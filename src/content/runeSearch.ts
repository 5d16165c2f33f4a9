import type { Language } from '@/domain/language';
import { normalizeForSearch } from '@/domain/text';

import { listRunes } from './runeCatalog';
import type { Rune } from './schemas';

function splitIntoWords(text: string): string[] {
  return normalizeForSearch(text).split(/[\s*',-]+/);
}

function listSearchWords(rune: Rune, language: Language): string[] {
  const searchableTexts = [
    rune.names[language],
    rune.reconstructedName,
    rune.nameMeaning[language],
    ...rune.aliases,
    ...Object.values(rune.attestedNames),
    ...rune.keywords.map((keyword) => keyword[language]),
  ];
  return splitIntoWords(searchableTexts.join(' '));
}

/**
 * Returns the runes whose glyph is in `query`, or for which each word of `query` starts a word of a
 * name or keyword. An empty `query` matches every rune.
 */
export function searchRunes(query: string, language: Language): Rune[] {
  const terms = splitIntoWords(query);
  return listRunes().filter((rune) => {
    const words = listSearchWords(rune, language);
    return (
      query.includes(rune.glyph) ||
      terms.every((term) => words.some((word) => word.startsWith(term)))
    );
  });
}
