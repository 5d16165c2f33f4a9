import type { ReviewFacet, ReviewItem, ReviewSession } from '@/domain/review';
import type { ReviewAnswer } from '@/domain/reviewQueue';
import { applyReviewResult } from '@/domain/reviewSchedule';
import type { RuneId } from '@/domain/rune';
import type { WriteContext } from '@/domain/writeContext';

import { recordActivity } from './activityRepository';
import type { SqlExecutor } from './sqlExecutor';

const REVIEW_ITEM_COLUMNS = `
  rune_id AS runeId, facet, added_at AS addedAt, last_result AS lastResult,
  last_reviewed_at AS lastReviewedAt, interval_days AS intervalDays, due_date AS dueDate`;

/** Lists all items (at most 48), in the order in which they were added. */
export function listReviewItems(executor: SqlExecutor): Promise<ReviewItem[]> {
  return executor.getAllAsync<ReviewItem>(
    `SELECT ${REVIEW_ITEM_COLUMNS} FROM review_items ORDER BY rowid`,
    [],
  );
}

/** Adds `facets` of each rune in `runeIds`, due at once. An existing item keeps its schedule. */
export async function addReviewItems(
  executor: SqlExecutor,
  { runeIds, facets }: { runeIds: readonly RuneId[]; facets: readonly ReviewFacet[] },
  context: WriteContext,
): Promise<void> {
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  await executor.runAsync(
    `INSERT INTO review_items (rune_id, facet, added_at, interval_days, due_date)
     SELECT runes.value, facets.value, ?, 0, ?
     FROM json_each(?) AS runes CROSS JOIN json_each(?) AS facets WHERE true
     ON CONFLICT DO NOTHING`,
    [context.timestamp, context.localDate, JSON.stringify(runeIds), JSON.stringify(facets)],
  );
}

/** Makes `facets` the only listed facets of `runeId`. An empty `facets` removes the rune. */
export async function setReviewFacets(
  executor: SqlExecutor,
  { runeId, facets }: { runeId: RuneId; facets: readonly ReviewFacet[] },
  context: WriteContext,
): Promise<void> {
  await executor.runAsync(
    'DELETE FROM review_items WHERE rune_id = ? AND facet NOT IN (SELECT value FROM json_each(?))',
    [runeId, JSON.stringify(facets)],
  );
  await addReviewItems(executor, { runeIds: [runeId], facets }, context);
}

export async function deleteAllReviewItems(executor: SqlExecutor): Promise<void> {
  await executor.runAsync('DELETE FROM review_items', []);
}

/** Reschedules the answered item. It does nothing when the item has been removed. */
export async function saveReviewAnswer(
  executor: SqlExecutor,
  { runeId, facet, result }: ReviewAnswer,
  context: WriteContext,
): Promise<void> {
  const storedItem = await executor.getFirstAsync<ReviewItem>(
    `SELECT ${REVIEW_ITEM_COLUMNS} FROM review_items WHERE rune_id = ? AND facet = ?`,
    [runeId, facet],
  );
  if (storedItem === null) return;

  const item = applyReviewResult(storedItem, result, context);
  await executor.runAsync(
    `UPDATE review_items SET last_result = ?, last_reviewed_at = ?, interval_days = ?, due_date = ?
     WHERE rune_id = ? AND facet = ?`,
    [item.lastResult, item.lastReviewedAt, item.intervalDays, item.dueDate, runeId, facet],
  );
}

/** Stores the counts of `session`. Only its first save records an event, even across midnight. */
export async function saveReviewSession(
  executor: SqlExecutor,
  session: ReviewSession,
  context: WriteContext,
): Promise<void> {
  const parameters = [session.knownCount, session.totalCount, session.id];
  const { changes } = await executor.runAsync(
    'UPDATE review_sessions SET known_count = ?, total_count = ? WHERE id = ?',
    parameters,
  );
  if (changes > 0) return;

  await executor.runAsync(
    'INSERT INTO review_sessions (known_count, total_count, id) VALUES (?, ?, ?)',
    parameters,
  );
  await recordActivity(executor, { type: 'review', refId: session.id }, context);
}
