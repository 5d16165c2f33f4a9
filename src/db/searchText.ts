import { normalizeForSearch } from '@/domain/text';

import type { SqlExecutor } from './sqlExecutor';

/** Returns the value of `readings.search_text` for the user-written `texts` of a reading. */
export function buildSearchText(texts: readonly (string | null)[]): string {
  return normalizeForSearch(texts.filter((text) => text !== null).join('\n'));
}

export async function refreshSearchText(executor: SqlExecutor, readingId: string): Promise<void> {
  const rows = await executor.getAllAsync<{ text: string | null }>(
    `SELECT question AS text FROM readings WHERE id = ?1
     UNION ALL SELECT reflection FROM readings WHERE id = ?1
     UNION ALL SELECT note FROM stones WHERE reading_id = ?1
     UNION ALL SELECT text FROM follow_ups WHERE reading_id = ?1`,
    [readingId],
  );
  await executor.runAsync('UPDATE readings SET search_text = ? WHERE id = ?', [
    buildSearchText(rows.map((row) => row.text)),
    readingId,
  ]);
}

/** Returns a GLOB pattern that matches any text containing `term` literally. */
export function buildContainsPattern(term: string): string {
  return `*${term.replace(/[*?[]/g, '[$&]')}*`;
}
