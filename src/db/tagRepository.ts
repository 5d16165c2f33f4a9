import { getTagKey, normalizeTagLabel, type TagUsage } from '@/domain/tag';
import { normalizeForSearch } from '@/domain/text';
import type { WriteContext } from '@/domain/writeContext';

import { findReading, recordReadingEdit } from './readingRepository';
import { selectCount, type SqlExecutor } from './sqlExecutor';

type ReadingTag = {
  readingId: string;
  label: string;
};

/** Lists the tags in use, most used first. */
export function listTags(executor: SqlExecutor): Promise<TagUsage[]> {
  return executor.getAllAsync<TagUsage>(
    'SELECT label, reading_count AS readingCount FROM tags ORDER BY reading_count DESC, search_text',
    [],
  );
}

/** An existing tag with the same key keeps its spelling. */
async function insertTagIfAbsent(executor: SqlExecutor, label: string): Promise<void> {
  const normalizedLabel = normalizeTagLabel(label);
  await executor.runAsync(
    'INSERT INTO tags (tag_key, label, search_text) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
    [getTagKey(label), normalizedLabel, normalizeForSearch(normalizedLabel)],
  );
}

/** It does nothing when the reading has been deleted. */
export async function addReadingTag(
  executor: SqlExecutor,
  { readingId, label }: ReadingTag,
  context: WriteContext,
): Promise<void> {
  if ((await findReading(executor, readingId)) === null) return;
  await insertTagIfAbsent(executor, label);
  await executor.runAsync(
    `INSERT INTO reading_tags (reading_id, tag_key, local_date, created_at, sort_index)
     SELECT id, ?2, local_date, created_at,
       (SELECT coalesce(max(sort_index) + 1, 0) FROM reading_tags WHERE reading_id = ?1)
     FROM readings WHERE id = ?1
     ON CONFLICT DO NOTHING`,
    [readingId, getTagKey(label)],
  );
  await recordReadingEdit(executor, readingId, context);
}

export async function removeReadingTag(
  executor: SqlExecutor,
  { readingId, label }: ReadingTag,
  context: WriteContext,
): Promise<void> {
  await executor.runAsync('DELETE FROM reading_tags WHERE reading_id = ? AND tag_key = ?', [
    readingId,
    getTagKey(label),
  ]);
  await recordReadingEdit(executor, readingId, context);
}

/** Removes `label` from every reading. It records no `journal_edit` event. */
export async function deleteTag(executor: SqlExecutor, label: string): Promise<void> {
  await executor.runAsync('DELETE FROM reading_tags WHERE tag_key = ?', [getTagKey(label)]);
}

async function assertTagExists(executor: SqlExecutor, label: string): Promise<void> {
  const tagCount = await selectCount(
    executor,
    'SELECT count(*) AS count FROM tags WHERE tag_key = ?',
    [getTagKey(label)],
  );
  if (tagCount === 0) throw new Error(`label "${label}" is not a tag in use`);
}

/**
 * Replaces `label` with `newLabel` in every reading. When `newLabel` is another tag, the two merge
 * under the spelling of that tag. It records no `journal_edit` event.
 */
export async function renameTag(
  executor: SqlExecutor,
  { label, newLabel }: { label: string; newLabel: string },
): Promise<void> {
  await assertTagExists(executor, label);
  const tagKey = getTagKey(label);
  const newTagKey = getTagKey(newLabel);

  if (newTagKey === tagKey) {
    await executor.runAsync('UPDATE tags SET label = ? WHERE tag_key = ?', [
      normalizeTagLabel(newLabel),
      tagKey,
    ]);
    return;
  }
  // The rows are copied and deleted because the `reading_count` triggers do not fire on UPDATE.
  await insertTagIfAbsent(executor, newLabel);
  await executor.runAsync(
    `INSERT INTO reading_tags (reading_id, tag_key, local_date, created_at, sort_index)
     SELECT reading_id, ?, local_date, created_at, sort_index FROM reading_tags WHERE tag_key = ?
     ON CONFLICT DO NOTHING`,
    [newTagKey, tagKey],
  );
  await deleteTag(executor, label);
}
