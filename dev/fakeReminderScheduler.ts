import type { DailyReminder, ReminderScheduler } from '@/services/reminderScheduler';

import type { DevSwitches } from './devSwitches';

export type FakeReminderScheduler = ReminderScheduler & {
  getScheduledReminder(): DailyReminder | null;
  simulateTap(): void;
};

/** Keeps the reminder in memory. Permission is granted unless `notificationsDenied` is on. */
export function createFakeReminderScheduler(switches: DevSwitches): FakeReminderScheduler {
  const tapListeners = new Set<() => void>();
  let scheduledReminder: DailyReminder | null = null;

  async function hasPermission(): Promise<boolean> {
    return !switches.has('notificationsDenied');
  }

  return {
    hasPermission,
    requestPermission: hasPermission,
    async scheduleReminder(reminder) {
      scheduledReminder = reminder;
    },
    async cancelReminder() {
      scheduledReminder = null;
    },
    /** Simulates a user who grants permission in the system settings. */
    async openSystemSettings() {
      switches.delete('notificationsDenied');
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    getScheduledReminder: () => scheduledReminder,
    simulateTap: () => tapListeners.forEach((listener) => listener()),
  };
}
