import type { Reading } from '@/domain/reading';
import type { WriteContext } from '@/domain/writeContext';

import { recordActivity } from './activityRepository';
import { parseReadingRow, READING_COLUMNS, type ReadingRow } from './readingRow';
import { refreshSearchText } from './searchText';
import type { SqlExecutor } from './sqlExecutor';
import { replaceStoneRows } from './stoneRows';

/** Resolves to the `in_progress` reading, or null. */
export async function findDraft(executor: SqlExecutor): Promise<Reading | null> {
  const row = await executor.getFirstAsync<ReadingRow>(
    `SELECT ${READING_COLUMNS} FROM readings WHERE status = 'in_progress'`,
    [],
  );
  return row === null ? null : parseReadingRow(row);
}

/** Inserts `draft`, or updates its date, mode, question and stones. It rejects if another draft exists. */
export async function saveDraft(
  executor: SqlExecutor,
  draft: Reading,
  context: WriteContext,
): Promise<void> {
  await executor.runAsync(
    `INSERT INTO readings (id, created_at, updated_at, local_date, spread_id, mode, question, status)
     VALUES (?, ?, ?, ?, ?, ?, ?, 'in_progress')
     ON CONFLICT (id) DO UPDATE
     SET updated_at = excluded.updated_at, local_date = excluded.local_date,
       mode = excluded.mode, question = excluded.question`,
    [
      draft.id,
      draft.createdAt,
      context.timestamp,
      draft.localDate,
      draft.spreadId,
      draft.mode,
      draft.question,
    ],
  );
  await replaceStoneRows(executor, draft.id, draft.stones);
}

export async function deleteDraft(executor: SqlExecutor): Promise<void> {
  await executor.runAsync(`DELETE FROM readings WHERE status = 'in_progress'`, []);
}

/** Moves the draft `readingId` into the journal, dated `context.localDate`, and records its cast event. */
export async function finalizeDraft(
  executor: SqlExecutor,
  readingId: string,
  context: WriteContext,
): Promise<void> {
  const { changes } = await executor.runAsync(
    `UPDATE readings SET status = 'saved', created_at = ?1, updated_at = ?1, local_date = ?2
     WHERE id = ?3 AND status = 'in_progress'`,
    [context.timestamp, context.localDate, readingId],
  );
  if (changes === 0) throw new Error(`readingId "${readingId}" is not an in_progress reading`);
  await refreshSearchText(executor, readingId);
  await recordActivity(executor, { type: 'cast', refId: readingId }, context);
}
