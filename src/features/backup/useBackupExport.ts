import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readBackup } from '@/db/backupExport';
import type { Timestamp } from '@/domain/localDate';
import type { JsonFile } from '@/services/fileService';
import { readClock } from '@/state/clockState';
import { commitAppState, refetchStaleQueries } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';
import { useRetryableAction, type RetryableAction } from '@/state/useRetryableAction';

import { buildBackupFile } from './backupFile';

type BackupExport = {
  share: RetryableAction<[]>;
  /** Null where the share sheet already offers a directory. */
  saveToDirectory: RetryableAction<[]> | null;
  /** True when a pending save failed before the last export, which therefore lacks its text. */
  hasOmittedText: boolean;
  /** True after sharing, because only the user knows whether the file was kept. */
  isAwaitingConfirmation: boolean;
  confirmShare: () => void;
  dismissConfirmation: () => void;
};

export function useBackupExport(): BackupExport {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { fileService, clock } = runtime.services;
  const [hasOmittedText, setHasOmittedText] = useState(false);
  const [unconfirmedExportedAt, setUnconfirmedExportedAt] = useState<Timestamp | null>(null);

  async function createExport(): Promise<{ file: JsonFile; exportedAt: Timestamp }> {
    // A failed save does not block the export, because an unwritable database can still be read.
    setHasOmittedText(!(await runtime.autosaveQueue.flushAllSaves()));
    refetchStaleQueries(runtime);

    const { now, today } = readClock(clock);
    const exportedAt = now.toISOString();
    const backup = await runtime.database.runQuery((executor) => readBackup(executor, exportedAt));
    return { file: buildBackupFile(backup, today), exportedAt };
  }

  const recordExport = useRetryableAction(async (exportedAt: Timestamp, message: string) => {
    await commitAppState(runtime, 'installation', { lastExportedAt: exportedAt });
    setUnconfirmedExportedAt(null);
    showSnackbar(runtime, { message });
  }, t('backup.export.recordFailed'));

  const share = useRetryableAction(async () => {
    const { file, exportedAt } = await createExport();
    await fileService.shareFile(file);
    setUnconfirmedExportedAt(exportedAt);
  }, t('backup.export.failed'));

  const saveToDirectory = useRetryableAction(async () => {
    const { file, exportedAt } = await createExport();
    const outcome = await fileService.saveFileToDirectory?.(file);
    if (outcome === 'saved') recordExport.run(exportedAt, t('backup.export.saved'));
  }, t('backup.export.failed'));

  function confirmShare(): void {
    if (unconfirmedExportedAt === null) return;
    recordExport.run(unconfirmedExportedAt, t('backup.export.confirmed'));
  }

  return {
    share,
    saveToDirectory: fileService.saveFileToDirectory === null ? null : saveToDirectory,
    hasOmittedText,
    isAwaitingConfirmation: unconfirmedExportedAt !== null,
    confirmShare,
    dismissConfirmation: () => setUnconfirmedExportedAt(null),
  };
}
