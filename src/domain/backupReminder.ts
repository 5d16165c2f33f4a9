import { MS_PER_DAY, type Timestamp } from './localDate';
import type { InstallationState } from './settings';

/** The number of readings newer than the last export at which Today suggests a backup. */
export const UNEXPORTED_READING_THRESHOLD = 5;

const SUPPRESSION_PERIOD_MS = 30 * MS_PER_DAY;

function isWithinSuppressionPeriod(timestamp: Timestamp | null, now: Date): boolean {
  return timestamp !== null && now.getTime() - Date.parse(timestamp) <= SUPPRESSION_PERIOD_MS;
}

/** Returns true for `SUPPRESSION_PERIOD_MS` after an export, and after a dismissal. */
export function isBackupReminderSuppressed(installation: InstallationState, now: Date): boolean {
  return (
    isWithinSuppressionPeriod(installation.lastExportedAt, now) ||
    isWithinSuppressionPeriod(installation.backupReminderDismissedAt, now)
  );
}
