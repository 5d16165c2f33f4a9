import { UNEXPORTED_READING_THRESHOLD } from '@/domain/backupReminder';
import type { Timestamp } from '@/domain/localDate';

import { selectCount, type SqlExecutor } from './sqlExecutor';

/**
 * Resolves to whether `UNEXPORTED_READING_THRESHOLD` saved readings are newer than
 * `lastExportedAt`. It stops counting there, so its cost does not depend on the journal's size.
 */
export async function hasReachedUnexportedThreshold(
  executor: SqlExecutor,
  lastExportedAt: Timestamp | null,
): Promise<boolean> {
  const readingCount = await selectCount(
    executor,
    `SELECT count(*) AS count
     FROM (SELECT 1 FROM readings WHERE created_at > ? AND status = 'saved' LIMIT ${UNEXPORTED_READING_THRESHOLD})`,
    // The empty string sorts before every timestamp.
    [lastExportedAt ?? ''],
  );
  return readingCount === UNEXPORTED_READING_THRESHOLD;
}
