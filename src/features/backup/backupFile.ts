import { MAX_BACKUP_BYTE_COUNT, type Backup } from '@/domain/backup';
import type { LocalDate } from '@/domain/localDate';
import type { JsonFile, PickedFile } from '@/services/fileService';

import { parseBackupFile, type BackupParseResult } from './parseBackupFile';

export function buildBackupFile(backup: Backup, today: LocalDate): JsonFile {
  return { fileName: `kylver-backup-${today}.json`, text: JSON.stringify(backup) };
}

/** Parses `file` unless it exceeds `MAX_BACKUP_BYTE_COUNT`, and disposes of it in every case. */
export async function readBackupFile(
  file: PickedFile,
  timeZone: string,
): Promise<BackupParseResult> {
  try {
    const { byteCount } = file;
    if (byteCount > MAX_BACKUP_BYTE_COUNT) return { kind: 'tooLarge', byteCount };
    return parseBackupFile(await file.readBytes(), timeZone);
  } finally {
    file.dispose();
  }
}
