import { z } from 'zod';

import { BACKUP_VERSION, isCollectionName, type Backup } from '@/domain/backup';
import type { BackupError } from '@/domain/backupError';
import { findIntegrityError } from '@/domain/backupIntegrity';

import { createBackupSchema } from './backupSchema';

export type BackupParseResult = { kind: 'valid'; backup: Backup } | BackupError;

/** The keys that identify a backup of any version. */
const signatureSchema = z.object({ version: z.coerce.number(), readings: z.array(z.unknown()) });

/**
 * Validates the content of a backup file, and returns the backup or its first error. `timeZone`
 * gives the calendar date of a record that has only a timestamp.
 */
export function parseBackupFile(bytes: Uint8Array, timeZone: string): BackupParseResult {
  const text = decodeUtf8(bytes);
  if (text === null) return { kind: 'notUtf8' };

  const firstCharacter = /\S/.exec(text)?.[0];
  if (firstCharacter === undefined) return { kind: 'empty' };
  if (firstCharacter !== '{') return { kind: 'foreign' };

  const json = parseJson(text);
  if (json === undefined) return { kind: 'malformedJson' };
  return validateBackup(json, timeZone);
}

/** Returns null when `bytes` is not UTF-8. The decoder drops a byte order mark. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    // With `stream`, a file truncated inside a character fails as JSON, not as an encoding error.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return null;
  }
}

/** Returns undefined when `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function validateBackup(json: unknown, timeZone: string): BackupParseResult {
  const signature = signatureSchema.safeParse(json);
  if (!signature.success) return { kind: 'foreign' };
  const { version } = signature.data;
  if (version > BACKUP_VERSION) return { kind: 'newerVersion', version };

  const result = createBackupSchema(timeZone).safeParse(json);
  if (!result.success) return toBackupError(result.error.issues[0]?.path ?? []);
  return findIntegrityError(result.data) ?? { kind: 'valid', backup: result.data };
}

function toBackupError(issuePath: readonly PropertyKey[]): BackupError {
  const [collection, index, ...fieldPath] = issuePath;
  if (!isCollectionName(collection) || typeof index !== 'number') {
    return { kind: 'invalidField', field: z.core.toDotPath(issuePath) };
  }
  const field = fieldPath.length === 0 ? null : z.core.toDotPath(fieldPath);
  return { kind: 'invalidRecord', collection, index, field };
}
