import { EMPTY_JOURNAL_DATA } from '@/domain/backup';
import type { LocalDate } from '@/domain/localDate';

import { replaceJournalData } from './backupImport';
import { saveDailyNote } from './dailyRuneRepository';
import type { SqlExecutor } from './sqlExecutor';

/** Deletes all `JournalData` but the rune of `today`, which loses its note. Call it in a transaction. */
export async function eraseJournalData(executor: SqlExecutor, today: LocalDate): Promise<void> {
  await replaceJournalData(executor, EMPTY_JOURNAL_DATA, today);
  await saveDailyNote(executor, { localDate: today, note: null });
}

/**
 * Removes the copies of deleted text that stay in the database files until a checkpoint, despite
 * `secure_delete`. Call it after the erasing transaction: it fails inside a transaction.
 */
export function truncateWriteAheadLog(executor: SqlExecutor): Promise<void> {
  return executor.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}
