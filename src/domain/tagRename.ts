import {
  getTagKey,
  normalizeTagLabel,
  validateTagLabel,
  type TagLabelError,
  type TagUsage,
} from './tag';

export type TagRenameOutcome =
  { kind: TagLabelError | 'unchanged' | 'rename' } | { kind: 'merge'; targetTag: TagUsage };

export function findTag(tags: readonly TagUsage[], label: string): TagUsage | undefined {
  return tags.find((tag) => getTagKey(tag.label) === getTagKey(label));
}

/** Returns what renaming `label` to `input` does in a journal that has `tags`. */
export function getTagRenameOutcome(
  label: string,
  input: string,
  tags: readonly TagUsage[],
): TagRenameOutcome {
  const error = validateTagLabel(input);
  if (error !== null) return { kind: error };
  if (normalizeTagLabel(input) === label) return { kind: 'unchanged' };

  const otherTags = tags.filter((tag) => tag.label !== label);
  const targetTag = findTag(otherTags, input);
  return targetTag === undefined ? { kind: 'rename' } : { kind: 'merge', targetTag };
}
