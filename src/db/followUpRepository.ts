import type { FollowUp } from '@/domain/reading';
import type { WriteContext } from '@/domain/writeContext';

import { recordReadingEdit } from './readingRepository';
import type { SqlExecutor } from './sqlExecutor';

export const FOLLOW_UP_COLUMNS =
  'id, reading_id AS readingId, created_at AS createdAt, local_date AS localDate, text';

/** Lists the follow-ups of the readings in `readingIds`, oldest first. */
export function listFollowUps(
  executor: SqlExecutor,
  readingIds: readonly string[],
): Promise<FollowUp[]> {
  return executor.getAllAsync<FollowUp>(
    `SELECT ${FOLLOW_UP_COLUMNS} FROM follow_ups
     WHERE reading_id IN (SELECT value FROM json_each(?)) ORDER BY created_at, rowid`,
    [JSON.stringify(readingIds)],
  );
}

/** Inserts `followUp` or updates its text. It does nothing when the reading has been deleted. */
export async function saveFollowUp(
  executor: SqlExecutor,
  followUp: FollowUp,
  context: WriteContext,
): Promise<void> {
  await executor.runAsync(
    `INSERT INTO follow_ups (id, created_at, local_date, text, reading_id)
     SELECT ?, ?, ?, ?, id FROM readings WHERE id = ?
     ON CONFLICT (id) DO UPDATE SET text = excluded.text`,
    [followUp.id, followUp.createdAt, followUp.localDate, followUp.text, followUp.readingId],
  );
  await recordReadingEdit(executor, followUp.readingId, context);
}

export async function deleteFollowUp(
  executor: SqlExecutor,
  followUp: FollowUp,
  context: WriteContext,
): Promise<void> {
  const { changes } = await executor.runAsync('DELETE FROM follow_ups WHERE id = ?', [followUp.id]);
  if (changes > 0) await recordReadingEdit(executor, followUp.readingId, context);
}
