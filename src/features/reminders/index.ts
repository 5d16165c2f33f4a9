export { useReminderSync } from './useReminderSync';
export { useReminderToggle } from './useReminderToggle';
