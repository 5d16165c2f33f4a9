import { readBackup } from '@/db/backupExport';
import { buildPracticeProgressRow, buildReviewItemRow } from '@/db/backupRows';
import { insertRows } from '@/db/insertRows';
import type { SqlExecutor } from '@/db/sqlExecutor';
import type { PracticeProgress } from '@/domain/practice';
import type { ReviewItem } from '@/domain/review';

import { buildPracticeProgress, buildReviewItem } from './backupBuilders';
import { TEST_LOCAL_DATE, TEST_TIMESTAMP } from './builders';

/** By default, an item is the name of Fehu, at an interval of 0 and due on `TEST_LOCAL_DATE`. */
export function insertReviewItems(executor: SqlExecutor, overridesByItem: Partial<ReviewItem>[]) {
  const items = overridesByItem.map((overrides) =>
    buildReviewItem({ intervalDays: 0, dueDate: TEST_LOCAL_DATE, ...overrides }),
  );
  return insertRows(executor, 'review_items', items.map(buildReviewItemRow));
}

export function insertPracticeProgress(
  executor: SqlExecutor,
  overrides: Partial<PracticeProgress>,
) {
  const row = buildPracticeProgressRow(buildPracticeProgress(overrides));
  return insertRows(executor, 'practice_progress', [row]);
}

export async function listActivityEvents(executor: SqlExecutor) {
  return (await readBackup(executor, TEST_TIMESTAMP)).activity;
}

export async function listReviewSessions(executor: SqlExecutor) {
  return (await readBackup(executor, TEST_TIMESTAMP)).reviewSessions;
}
