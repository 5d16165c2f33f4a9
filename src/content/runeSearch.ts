import type { Language } from '@/domain/language';
import { normalizeForSearch, parseSearchTerms } from '@/domain/text';

import { listRunes } from './runeCatalog';
import type { Rune } from './schemas';

function buildRuneSearchText(rune: Rune, language: Language): string {
  const searchableTexts = [
    rune.names[language],
    rune.reconstructedName,
    rune.nameMeaning[language],
    ...rune.aliases,
    ...Object.values(rune.attestedNames),
    ...rune.keywords.map((keyword) => keyword[language]),
  ];
  return normalizeForSearch(searchableTexts.join(' '));
}

/**
 * Returns the runes whose glyph is in `query`, or whose names and keywords contain every term of
 * it. An empty `query` matches every rune.
 */
export function searchRunes(query: string, language: Language): Rune[] {
  const terms = parseSearchTerms(query);
  return listRunes().filter((rune) => {
    const searchText = buildRuneSearchText(rune, language);
    return query.includes(rune.glyph) || terms.every((term) => searchText.includes(term));
  });
}
