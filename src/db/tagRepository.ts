import { getTagKey, normalizeTagLabel, type TagUsage } from '@/domain/tag';
import { normalizeForSearch } from '@/domain/text';
import type { WriteContext } from '@/domain/writeContext';

import { recordReadingEdit } from './readingRepository';
import type { SqlExecutor } from './sqlExecutor';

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

export async function addReadingTag(
  executor: SqlExecutor,
  { readingId, label }: ReadingTag,
  context: WriteContext,
): Promise<void> {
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
