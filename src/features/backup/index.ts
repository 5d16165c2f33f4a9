export { BackupReminder } from './BackupReminder';
export { eraseJournal } from './journalReplacement';
export { useTemporaryFileCleanup } from './useTemporaryFileCleanup';
