import { createComparison } from '@/db/comparisonRepository';
import { getOrCreateDailyRune } from '@/db/dailyRuneRepository';
import { saveReviewSession } from '@/db/reviewRepository';
import type { SqlExecutor } from '@/db/sqlExecutor';

import { buildReviewSession } from './backupBuilders';
import { buildWriteContext } from './builders';
import { insertReading } from './testDatabase';

/** Stores Laguz reversed as the rune of `localDate`. */
export function insertDailyRune(executor: SqlExecutor, localDate: string) {
  return getOrCreateDailyRune(executor, localDate, () => ({ runeId: 'laguz', reversed: true }));
}

/** Stores "session-1", with 7 of 8 items known, and its event on `TEST_LOCAL_DATE`. */
export function insertReviewEvent(executor: SqlExecutor) {
  const session = buildReviewSession({ id: 'session-1', knownCount: 7, totalCount: 8 });
  return saveReviewSession(executor, session, buildWriteContext());
}

/** Stores "comparison-1", of two readings from 2026, and its event on `TEST_LOCAL_DATE`. */
export async function insertComparisonEvent(executor: SqlExecutor) {
  await insertReading(executor, { id: 'spring', localDate: '2026-04-01', question: 'Stay?' });
  await insertReading(executor, { id: 'autumn', localDate: '2026-10-01', question: 'Go?' });
  await createComparison(
    executor,
    { readingAId: 'spring', readingBId: 'autumn', note: '' },
    buildWriteContext({ createId: () => 'comparison-1' }),
  );
}
