import { parseSearchTerms } from '@/domain/text';

import type { SqlExecutor } from './sqlExecutor';
import { buildSignature } from './trigramSignature';

type SearchColumns = {
  signature: string;
  search_text: string;
};

/** Returns the `search_texts` columns for the user-written `texts` of a reading. */
export function buildSearchColumns(texts: readonly (string | null)[]): SearchColumns {
  const words = parseSearchTerms(texts.filter((text) => text !== null).join(' '));
  return { signature: buildSignature(words), search_text: words.join(' ') };
}

export async function refreshSearchText(executor: SqlExecutor, readingId: string): Promise<void> {
  const rows = await executor.getAllAsync<{ text: string | null }>(
    `SELECT question AS text FROM readings WHERE id = ?1
     UNION ALL SELECT reflection FROM readings WHERE id = ?1
     UNION ALL SELECT note FROM stones WHERE reading_id = ?1
     UNION ALL SELECT text FROM follow_ups WHERE reading_id = ?1`,
    [readingId],
  );
  const columns = buildSearchColumns(rows.map((row) => row.text));
  await executor.runAsync(
    `INSERT INTO search_texts (signature, search_text, local_date, created_at, reading_id)
     SELECT ?1, ?2, local_date, created_at, id FROM readings WHERE id = ?3
     ON CONFLICT DO UPDATE SET signature = ?1, search_text = ?2`,
    [columns.signature, columns.search_text, readingId],
  );
}
