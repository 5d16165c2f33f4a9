import type { LocalDate } from '@/domain/localDate';
import type { Reading, Stone } from '@/domain/reading';
import type { WriteContext } from '@/domain/writeContext';

import { recordActivity } from './activityRepository';
import { parseReadingRow, READING_COLUMNS, type ReadingRow } from './readingRow';
import { refreshSearchText } from './searchText';
import { selectCount, type SqlExecutor } from './sqlExecutor';
import { replaceStoneRows } from './stoneRows';

/** Resolves to the saved readings among `readingIds`, in no particular order. */
export async function listReadingsByIds(
  executor: SqlExecutor,
  readingIds: readonly string[],
): Promise<Reading[]> {
  const rows = await executor.getAllAsync<ReadingRow>(
    `SELECT ${READING_COLUMNS} FROM readings
     WHERE id IN (SELECT value FROM json_each(?)) AND status = 'saved'`,
    [JSON.stringify(readingIds)],
  );
  return rows.map(parseReadingRow);
}

/** Resolves to null when `readingId` is unknown or is the draft. */
export async function findReading(
  executor: SqlExecutor,
  readingId: string,
): Promise<Reading | null> {
  const [reading] = await listReadingsByIds(executor, [readingId]);
  return reading ?? null;
}

/** Ends every edit of a saved reading: updates `updated_at`, the search text and the history. */
export async function recordReadingEdit(
  executor: SqlExecutor,
  readingId: string,
  context: WriteContext,
): Promise<void> {
  const { changes } = await executor.runAsync('UPDATE readings SET updated_at = ? WHERE id = ?', [
    context.timestamp,
    readingId,
  ]);
  // A field flushes its text when it unmounts, which can follow the deletion of its reading.
  if (changes === 0) return;
  await refreshSearchText(executor, readingId);
  await recordActivity(executor, { type: 'journal_edit', refId: readingId }, context);
}

export async function saveQuestion(
  executor: SqlExecutor,
  { readingId, question }: { readingId: string; question: string | null },
  context: WriteContext,
): Promise<void> {
  await executor.runAsync('UPDATE readings SET question = ? WHERE id = ?', [question, readingId]);
  await recordReadingEdit(executor, readingId, context);
}

export async function saveReflection(
  executor: SqlExecutor,
  { readingId, reflection }: { readingId: string; reflection: string | null },
  context: WriteContext,
): Promise<void> {
  await executor.runAsync('UPDATE readings SET reflection = ? WHERE id = ?', [
    reflection,
    readingId,
  ]);
  await recordReadingEdit(executor, readingId, context);
}

export async function saveStoneNote(
  executor: SqlExecutor,
  {
    readingId,
    positionIndex,
    note,
  }: { readingId: string; positionIndex: number; note: string | null },
  context: WriteContext,
): Promise<void> {
  await executor.runAsync(
    'UPDATE stones SET note = ? WHERE reading_id = ? AND position_index = ?',
    [note, readingId, positionIndex],
  );
  await recordReadingEdit(executor, readingId, context);
}

async function assertPhysicalReading(executor: SqlExecutor, readingId: string): Promise<void> {
  const reading = await findReading(executor, readingId);
  if (reading?.mode !== 'physical') {
    throw new Error(`readingId "${readingId}" is not a saved reading with mode "physical"`);
  }
}

export async function replacePhysicalStones(
  executor: SqlExecutor,
  { readingId, stones }: { readingId: string; stones: readonly Stone[] },
  context: WriteContext,
): Promise<void> {
  await assertPhysicalReading(executor, readingId);
  await replaceStoneRows(executor, readingId, stones);
  await recordReadingEdit(executor, readingId, context);
}

/** Moves a physical reading and its cast event to `localDate`. */
export async function setPhysicalReadingDate(
  executor: SqlExecutor,
  { readingId, localDate }: { readingId: string; localDate: LocalDate },
  context: WriteContext,
): Promise<void> {
  await assertPhysicalReading(executor, readingId);
  await executor.runAsync('UPDATE readings SET local_date = ? WHERE id = ?', [
    localDate,
    readingId,
  ]);
  await executor.runAsync(
    `UPDATE activity_events SET local_date = ? WHERE ref_id = ? AND type = 'cast'`,
    [localDate, readingId],
  );
  await recordReadingEdit(executor, readingId, context);
}

export type ReadingDependents = {
  followUpCount: number;
  comparisonCount: number;
};

/** Counts the user's records that `deleteReading` also deletes. */
export async function countReadingDependents(
  executor: SqlExecutor,
  readingId: string,
): Promise<ReadingDependents> {
  return {
    followUpCount: await selectCount(
      executor,
      'SELECT count(*) AS count FROM follow_ups WHERE reading_id = ?',
      [readingId],
    ),
    comparisonCount: await selectCount(
      executor,
      'SELECT count(*) AS count FROM comparisons WHERE reading_a_id = ?1 OR reading_b_id = ?1',
      [readingId],
    ),
  };
}

/** The schema cascades to the stones, tags, follow-ups, comparisons and events of the reading. */
export async function deleteReading(executor: SqlExecutor, readingId: string): Promise<void> {
  await executor.runAsync('DELETE FROM readings WHERE id = ?', [readingId]);
}
