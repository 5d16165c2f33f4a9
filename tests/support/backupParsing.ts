import type { Backup } from '@/domain/backup';
import { parseBackupFile, type BackupParseResult } from '@/features/backup/parseBackupFile';

import { buildBackup } from './backupBuilders';

/**
 * Parses the JSON of an empty backup with `overrides`, in the Europe/Paris time zone.
 * JSON omits a key whose value is undefined.
 */
export function parseBackupWith(overrides: Record<string, unknown>): BackupParseResult {
  const text = JSON.stringify({ ...buildBackup(), ...overrides });
  return parseBackupFile(Buffer.from(text), 'Europe/Paris');
}

/** Returns the backup of a valid `result`, and throws for any other. */
export function getValidBackup(result: BackupParseResult): Backup {
  if (result.kind !== 'valid') throw new Error(`result is not valid: ${JSON.stringify(result)}`);
  return result.backup;
}

export function parseValidBackupWith(overrides: Record<string, unknown>): Backup {
  return getValidBackup(parseBackupWith(overrides));
}
