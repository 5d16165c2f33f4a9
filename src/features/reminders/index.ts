export function useReminderSync(): null {
  return null;
}
