import { recordActivity } from '@/db/activityRepository';
import { getOrCreateDailyRune } from '@/db/dailyRuneRepository';
import { insertRows } from '@/db/insertRows';
import type { SqlExecutor } from '@/db/sqlExecutor';

import { buildWriteContext, TEST_TIMESTAMP } from './builders';
import { insertReading } from './testDatabase';

/** Stores Laguz reversed as the rune of `localDate`. */
export function insertDailyRune(executor: SqlExecutor, localDate: string) {
  return getOrCreateDailyRune(executor, localDate, () => ({ runeId: 'laguz', reversed: true }));
}

/** Stores "session-1", with 7 of 8 items known, and its event on `TEST_LOCAL_DATE`. */
export async function insertReviewEvent(executor: SqlExecutor) {
  await insertRows(executor, 'review_sessions', [
    { id: 'session-1', known_count: 7, total_count: 8 },
  ]);
  await recordActivity(executor, { type: 'review', refId: 'session-1' }, buildWriteContext());
}

/** Stores "comparison-1", of two readings from 2026, and its event on `TEST_LOCAL_DATE`. */
export async function insertComparisonEvent(executor: SqlExecutor) {
  await insertReading(executor, { id: 'spring', localDate: '2026-04-01', question: 'Stay?' });
  await insertReading(executor, { id: 'autumn', localDate: '2026-10-01', question: 'Go?' });
  await insertRows(executor, 'comparisons', [
    {
      id: 'comparison-1',
      reading_a_id: 'spring',
      reading_b_id: 'autumn',
      created_at: TEST_TIMESTAMP,
      note: '',
    },
  ]);
  await recordActivity(executor, { type: 'compare', refId: 'comparison-1' }, buildWriteContext());
}
