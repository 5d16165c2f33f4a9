import { countCodePoints, normalizeForSearch, stripNullCharacters } from './text';

export const MAX_TAG_LENGTH = 30;
export const MAX_TAGS_PER_READING = 10;

const MAX_SUGGESTION_COUNT = 6;

export type TagUsage = {
  label: string;
  readingCount: number;
};

export type TagLabelError = 'empty' | 'tooLong';

export type NewTagError = TagLabelError | 'duplicate' | 'tooMany';

export function normalizeTagLabel(input: string): string {
  return stripNullCharacters(input).trim().normalize('NFC');
}

/** Returns the identity of a tag. Case does not count; accents do. */
export function getTagKey(label: string): string {
  return normalizeTagLabel(label).toLowerCase();
}

/** Returns the number of code points of `input` above `MAX_TAG_LENGTH`, or 0. */
export function countExcessTagLength(input: string): number {
  return Math.max(0, countCodePoints(normalizeTagLabel(input)) - MAX_TAG_LENGTH);
}

export function validateTagLabel(input: string): TagLabelError | null {
  if (normalizeTagLabel(input) === '') return 'empty';
  return countExcessTagLength(input) > 0 ? 'tooLong' : null;
}

/** Returns why `input` cannot be added to a reading that has `existingTags`, or null. */
export function validateNewTag(input: string, existingTags: readonly string[]): NewTagError | null {
  if (existingTags.map(getTagKey).includes(getTagKey(input))) return 'duplicate';
  if (existingTags.length >= MAX_TAGS_PER_READING) return 'tooMany';
  return validateTagLabel(input);
}

/** Returns the labels in `journalTags` that contain `input` and pass `validateNewTag`. */
export function suggestTags(
  input: string,
  journalTags: readonly TagUsage[],
  existingTags: readonly string[],
): string[] {
  const searchText = normalizeForSearch(input.trim());
  return journalTags
    .map(({ label }) => label)
    .filter((label) => normalizeForSearch(label).includes(searchText))
    .filter((label) => validateNewTag(label, existingTags) === null)
    .slice(0, MAX_SUGGESTION_COUNT);
}
