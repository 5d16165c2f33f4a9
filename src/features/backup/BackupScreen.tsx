import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupOverview } from './BackupOverview';
import { ImportConfirmation } from './ImportConfirmation';
import { ImportError } from './ImportError';
import { ImportProgress } from './ImportProgress';
import { ImportSuccess } from './ImportSuccess';
import { useBackupImport } from './useBackupImport';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { state, isPickingFile, pickFile, confirmImport, cancelImport } = useBackupImport();

  switch (state.kind) {
    case 'idle':
      return <BackupOverview isPickingFile={isPickingFile} onPickFile={pickFile} />;
    case 'validating':
      return <ImportProgress phase="validating" />;
    case 'rejected':
      return (
        <ImportError
          failure={state.failure}
          action={{ label: t('backup.import.pickAnother'), onPress: pickFile }}
          onCancel={cancelImport}
        />
      );
    case 'confirming':
      return (
        <ImportConfirmation
          backup={state.backup}
          fileName={state.fileName}
          onConfirm={() => confirmImport(state.backup)}
          onCancel={cancelImport}
        />
      );
    case 'importing':
      return <ImportProgress phase="importing" fraction={state.fraction} />;
    case 'writeFailed':
      return (
        <ImportError
          failure={{ kind: 'writeFailed' }}
          action={{ label: t('common.retry'), onPress: () => confirmImport(state.backup) }}
          onCancel={cancelImport}
        />
      );
    case 'imported':
      return <ImportSuccess readingCount={state.readingCount} />;
  }
}
