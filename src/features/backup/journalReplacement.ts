import { eraseJournalData, truncateWriteAheadLog } from '@/db/backupErase';
import { importBackup } from '@/db/backupImport';
import type { Backup } from '@/domain/backup';
import { reloadStoredState, type AppRuntime } from '@/state/appRuntime';
import { commitWithoutRefetch, type WriteTask } from '@/state/databaseWrites';

/**
 * Runs `task` in a transaction. It first cancels the pending saves, which could otherwise write
 * into the new journal, and schedules them again if the transaction rolls back.
 */
async function commitReplacement(runtime: AppRuntime, task: WriteTask<void>): Promise<void> {
  const { autosaveQueue } = runtime;
  const pendingSaves = autosaveQueue.store.getState();
  autosaveQueue.cancelAllSaves();
  try {
    await commitWithoutRefetch(runtime, task);
  } catch (error) {
    for (const [fieldKey, { text, save }] of pendingSaves) {
      autosaveQueue.scheduleSave(fieldKey, text, save);
    }
    throw error;
  }
}

/** Rereads the stores and discards every query result, so no screen shows the previous journal. */
export async function reloadJournal(runtime: AppRuntime): Promise<void> {
  await reloadStoredState(runtime);

  await runtime.queryClient.resetQueries();
}

/** Stores `backup`. A rejection means that nothing changed. Call `reloadJournal` afterwards. */
export async function importJournal(
  runtime: AppRuntime,
  backup: Backup,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const hasReminderPermission = await runtime.services.reminderScheduler.hasPermission();
  await commitReplacement(runtime, (executor, { localDate }) =>
    importBackup(executor, backup, { today: localDate, hasReminderPermission, onProgress }),
  );
}

/** Deletes the journal and its copies in the write-ahead log and the cache. It is idempotent. */
export async function eraseJournal(runtime: AppRuntime): Promise<void> {
  await commitReplacement(runtime, (executor, { localDate }) =>
    eraseJournalData(executor, localDate),
  );
  await reloadJournal(runtime);
  await runtime.database.runQuery(truncateWriteAheadLog);
  await runtime.services.fileService.deleteTemporaryFiles();
}
