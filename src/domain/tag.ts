import { countCodePoints, stripNullCharacters } from './text';

export const MAX_TAG_LENGTH = 30;
export const MAX_TAGS_PER_READING = 10;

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

export function validateTagLabel(input: string): TagLabelError | null {
  const length = countCodePoints(normalizeTagLabel(input));
  if (length === 0) return 'empty';
  if (length > MAX_TAG_LENGTH) return 'tooLong';
  return null;
}

/** Returns why `input` cannot be added to a reading that has `existingTags`, or null. */
export function validateNewTag(input: string, existingTags: readonly string[]): NewTagError | null {
  const labelError = validateTagLabel(input);
  if (labelError !== null) return labelError;
  if (existingTags.map(getTagKey).includes(getTagKey(input))) return 'duplicate';
  if (existingTags.length >= MAX_TAGS_PER_READING) return 'tooMany';
  return null;
}
