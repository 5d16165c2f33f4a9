const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[’‘ʼ`´]/g;
const DOUBLE_QUOTES = /[“”]/g;
const NON_DECOMPOSABLE_LETTERS = /[œæßþðø]/g;

const LETTER_REPLACEMENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  þ: 'th',
  ð: 'd',
  ø: 'o',
};

/** Exceeds the capacity of two lines at any content width, so the cut is never visible. */
const EXCERPT_LENGTH = 320;

/** Returns the length that every input limit applies to. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes U+0000, at which expo-sqlite on iOS truncates a string. */
export function stripNullCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

/** Returns null when `text` is empty or only whitespace, and otherwise `text` unchanged. */
export function toOptionalText(text: string): string | null {
  return text.trim() === '' ? null : text;
}

/** Removes differences of case, accents, ligatures and the kind of apostrophe or quote. */
export function normalizeForSearch(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(NON_DECOMPOSABLE_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Splits `query` at whitespace into distinct normalized terms. */
export function parseSearchTerms(query: string): string[] {
  const terms = normalizeForSearch(stripNullCharacters(query)).split(/\s+/);
  return [...new Set(terms)].filter((term) => term !== '');
}

/** Returns the start of `text` as one paragraph. Laying out all of a long text would slow a list. */
export function getExcerpt(text: string): string {
  return text.slice(0, EXCERPT_LENGTH).replace(/\n+/g, ' ');
}

/** For display: a French keyboard types a breakable space before "?", which can then start a line. */
export function preventBreakBeforePunctuation(text: string): string {
  return text.replace(/ (?=[?!:;»])/g, '\u00a0');
}
