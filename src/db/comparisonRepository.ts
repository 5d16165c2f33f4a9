import { createReadingPair, type Comparison, type ReadingPair } from '@/domain/comparison';
import type { Reading } from '@/domain/reading';
import type { WriteContext } from '@/domain/writeContext';

import { recordActivity } from './activityRepository';
import { buildPage, PAGE_SIZE, type Page } from './page';
import { listReadingsByIds } from './readingRepository';
import type { SqlExecutor } from './sqlExecutor';

export type ComparisonEntry = Comparison & { readings: ReadingPair };

/** The sort key of the last comparison of the previous page. */
export type ComparisonCursor = Pick<Comparison, 'createdAt' | 'id'>;

export const COMPARISON_COLUMNS =
  'id, reading_a_id AS readingAId, reading_b_id AS readingBId, note, created_at AS createdAt';

async function attachReadings(
  executor: SqlExecutor,
  comparisons: readonly Comparison[],
): Promise<ComparisonEntry[]> {
  const readings = await listReadingsByIds(
    executor,
    comparisons.flatMap(({ readingAId, readingBId }) => [readingAId, readingBId]),
  );

  function getReading(readingId: string): Reading {
    const reading = readings.find(({ id }) => id === readingId);
    if (reading === undefined) throw new Error(`readingId "${readingId}" is not a saved reading`);
    return reading;
  }

  return comparisons.map((comparison) => ({
    ...comparison,
    readings: createReadingPair(
      getReading(comparison.readingAId),
      getReading(comparison.readingBId),
    ),
  }));
}

/** Lists the comparisons, newest first. A null `cursor` gives the first page. */
export async function listComparisonPage(
  executor: SqlExecutor,
  cursor: ComparisonCursor | null,
): Promise<Page<ComparisonEntry, ComparisonCursor>> {
  const cursorClause = cursor === null ? '' : 'WHERE (created_at, id) < (?, ?)';
  const cursorValues = cursor === null ? [] : [cursor.createdAt, cursor.id];
  const comparisons = await executor.getAllAsync<Comparison>(
    `SELECT ${COMPARISON_COLUMNS} FROM comparisons ${cursorClause}
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...cursorValues, PAGE_SIZE + 1],
  );
  const entries = await attachReadings(executor, comparisons);
  return buildPage(entries, ({ createdAt, id }) => ({ createdAt, id }));
}

export async function findComparison(
  executor: SqlExecutor,
  comparisonId: string,
): Promise<ComparisonEntry | null> {
  const comparisons = await executor.getAllAsync<Comparison>(
    `SELECT ${COMPARISON_COLUMNS} FROM comparisons WHERE id = ?`,
    [comparisonId],
  );
  const [entry] = await attachReadings(executor, comparisons);
  return entry ?? null;
}

/** Inserts a comparison, records its compare event, and resolves to its id. */
export async function createComparison(
  executor: SqlExecutor,
  { readingAId, readingBId, note }: Omit<Comparison, 'id' | 'createdAt'>,
  context: WriteContext,
): Promise<string> {
  const readings = await listReadingsByIds(executor, [readingAId, readingBId]);
  if (readings.length !== 2) {
    throw new Error(
      `readingAId "${readingAId}" and readingBId "${readingBId}" are not two different saved readings`,
    );
  }

  const comparisonId = context.createId();
  await executor.runAsync(
    'INSERT INTO comparisons (id, reading_a_id, reading_b_id, note, created_at) VALUES (?, ?, ?, ?, ?)',
    [comparisonId, readingAId, readingBId, note, context.timestamp],
  );
  await recordActivity(executor, { type: 'compare', refId: comparisonId }, context);
  return comparisonId;
}

/** It does nothing when the comparison has been deleted. */
export async function saveComparisonNote(
  executor: SqlExecutor,
  { id, note }: Pick<Comparison, 'id' | 'note'>,
): Promise<void> {
  await executor.runAsync('UPDATE comparisons SET note = ? WHERE id = ?', [note, id]);
}

/** A trigger deletes the compare event. The two readings stay. */
export async function deleteComparison(executor: SqlExecutor, comparisonId: string): Promise<void> {
  await executor.runAsync('DELETE FROM comparisons WHERE id = ?', [comparisonId]);
}
