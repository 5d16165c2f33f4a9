import type { TFunction } from 'i18next';

import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup';
import type { BackupError } from '@/domain/backupError';

const BYTES_PER_MEGABYTE = 1_000_000;

export type ImportFailure = BackupError | { kind: 'unreadable' } | { kind: 'writeFailed' };

type RecordError = Extract<BackupError, { index: number }>;

function getRecordName({ collection, index }: RecordError, t: TFunction): string {
  return t(`backup.errors.records.${collection}`, { number: index + 1 });
}

/** Returns the translated sentence that names the cause of `failure`. */
export function describeImportFailure(failure: ImportFailure, t: TFunction): string {
  switch (failure.kind) {
    case 'tooLarge':
      return t('backup.errors.messages.tooLarge', {
        megabyteCount: MAX_BACKUP_BYTE_COUNT / BYTES_PER_MEGABYTE,
      });
    case 'invalidField':
      return t('backup.errors.messages.invalidField', { field: failure.field });
    case 'invalidRecord': {
      const record = getRecordName(failure, t);
      if (failure.field === null) return t('backup.errors.messages.invalidRecord', { record });
      return t('backup.errors.messages.invalidRecordField', { record, field: failure.field });
    }
    case 'duplicateId':
      return t('backup.errors.messages.duplicateId', { record: getRecordName(failure, t) });
    case 'missingReference':
      return t('backup.errors.messages.missingReference', {
        record: getRecordName(failure, t),
        field: failure.field,
      });
    default:
      return t(`backup.errors.messages.${failure.kind}`);
  }
}
