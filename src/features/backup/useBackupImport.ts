import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countJournalRecords, type Backup } from '@/domain/backup';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';

import { readBackupFile } from './backupFile';
import type { ImportFailure } from './importFailure';
import { importJournal, reloadJournal } from './journalReplacement';
import { waitForPaint } from './waitForPaint';

type ImportState =
  | { kind: 'idle' }
  | { kind: 'validating' }
  | { kind: 'rejected'; failure: ImportFailure }
  | { kind: 'confirming'; backup: Backup; fileName: string }
  | { kind: 'importing'; fraction: number }
  | { kind: 'writeFailed'; backup: Backup }
  | { kind: 'imported'; readingCount: number };

type BackupImport = {
  state: ImportState;
  /** True while the picker is open, and while it copies the file. */
  isPickingFile: boolean;
  pickFile: () => void;
  confirmImport: (backup: Backup) => void;
  cancelImport: () => void;
};

export function useBackupImport(): BackupImport {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { fileService, clock } = runtime.services;
  const [state, setState] = useState<ImportState>({ kind: 'idle' });

  async function pickAndValidateFile(): Promise<void> {
    const file = await fileService.pickFile();
    if (file === null) return;

    // Parsing blocks the JavaScript thread, so the progress screen has to be drawn first.
    setState({ kind: 'validating' });
    await waitForPaint();

    const result = await readBackupFile(file, clock.getTimeZone());
    if (result.kind === 'valid') {
      setState({ kind: 'confirming', backup: result.backup, fileName: file.fileName });
    } else {
      setState({ kind: 'rejected', failure: result });
    }
  }

  const pickFile = useRetryableAction(() =>
    pickAndValidateFile().catch(() =>
      setState({ kind: 'rejected', failure: { kind: 'unreadable' } }),
    ),
  );

  // It is separate from the write, whose failure screen says that the journal is unchanged.
  const reload = useRetryableAction(() => reloadJournal(runtime), t('backup.import.reloadFailed'));

  const confirmImport = useRetryableAction(async (backup: Backup) => {
    setState({ kind: 'importing', fraction: 0 });
    try {
      await importJournal(runtime, backup, (fraction) => setState({ kind: 'importing', fraction }));
    } catch {
      setState({ kind: 'writeFailed', backup });
      return;
    }
    reload.run();
    setState({ kind: 'imported', readingCount: countJournalRecords(backup).readingCount });
  });

  return {
    state,
    isPickingFile: pickFile.isPending,
    pickFile: pickFile.run,
    confirmImport: confirmImport.run,
    cancelImport: () => setState({ kind: 'idle' }),
  };
}
