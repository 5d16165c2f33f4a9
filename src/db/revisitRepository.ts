import type { LocalDate } from '@/domain/localDate';
import type { Reading } from '@/domain/reading';
import type { WriteContext } from '@/domain/writeContext';

import { recordReadingEdit } from './readingRepository';
import { parseReadingRow, READING_COLUMNS, type ReadingRow } from './readingRow';
import type { SqlExecutor } from './sqlExecutor';

/** Sets the revisit date and resets `revisitDone`. A null `revisitOn` clears the revisit. */
export async function setRevisitDate(
  executor: SqlExecutor,
  { readingId, revisitOn }: { readingId: string; revisitOn: LocalDate | null },
  context: WriteContext,
): Promise<void> {
  await executor.runAsync('UPDATE readings SET revisit_on = ?, revisit_done = 0 WHERE id = ?', [
    revisitOn,
    readingId,
  ]);
  await recordReadingEdit(executor, readingId, context);
}

export async function markRevisitDone(
  executor: SqlExecutor,
  readingId: string,
  context: WriteContext,
): Promise<void> {
  await executor.runAsync('UPDATE readings SET revisit_done = 1 WHERE id = ?', [readingId]);
  await recordReadingEdit(executor, readingId, context);
}

/** Lists up to `limit` readings whose revisit is due on `today` or overdue, latest date first. */
export async function listDueRevisits(
  executor: SqlExecutor,
  today: LocalDate,
  limit: number,
): Promise<Reading[]> {
  const rows = await executor.getAllAsync<ReadingRow>(
    `SELECT ${READING_COLUMNS} FROM readings
     WHERE revisit_on <= ? AND revisit_done = 0 AND status = 'saved'
     ORDER BY revisit_on DESC LIMIT ?`,
    [today, limit],
  );
  return rows.map(parseReadingRow);
}
