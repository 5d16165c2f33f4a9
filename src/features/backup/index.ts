export function BackupReminder(): null {
  return null;
}

export function useTemporaryFileCleanup(): null {
  return null;
}
