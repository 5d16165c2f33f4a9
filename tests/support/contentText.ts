import type { Language } from '@/domain/language';

/** Returns every string stored under the key `language`, at any depth of `content`. */
export function collectStrings(content: unknown, language: Language): string[] {
  if (typeof content !== 'object' || content === null) return [];
  return Object.entries(content).flatMap(([key, value]) =>
    key === language ? [String(value)] : collectStrings(value, language),
  );
}

/** Returns the whitespace-separated tokens of `text` that contain a letter or a digit. */
export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((token) => /[\p{L}\d]/u.test(token));
}

/** Returns the entries of `texts` whose word count is below `min` or above `max`. */
export function findTextsOutsideWordRange(texts: string[], min: number, max: number): string[] {
  return texts.filter((text) => {
    const wordCount = splitWords(text).length;
    return wordCount < min || wordCount > max;
  });
}

/** Returns each entry of `values` that equals an earlier entry. */
export function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
