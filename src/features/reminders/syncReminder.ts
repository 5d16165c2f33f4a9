import type { TFunction } from 'i18next';

import type { DailyReminder } from '@/services/reminderScheduler';
import type { AppRuntime } from '@/state/appRuntime';
import { commitAppState } from '@/state/databaseWrites';
import { showSnackbar } from '@/state/snackbar';

function buildReminder(reminderTime: string, t: TFunction): DailyReminder {
  const [hour, minute] = reminderTime.split(':');
  return {
    hour: Number(hour),
    minute: Number(minute),
    title: t('reminders.notification.title'),
    body: t('reminders.notification.body'),
    channelName: t('reminders.title'),
  };
}

/** Makes the scheduled reminder match the settings. Without permission, it clears `reminderOn`. */
export async function syncReminder(runtime: AppRuntime, t: TFunction): Promise<void> {
  const { reminderScheduler } = runtime.services;
  const { reminderOn, reminderTime } = runtime.appStateStore.getState().settings;

  if (!reminderOn) return reminderScheduler.cancelReminder();
  if (await reminderScheduler.hasPermission()) {
    return reminderScheduler.scheduleReminder(buildReminder(reminderTime, t));
  }

  await reminderScheduler.cancelReminder();
  await commitAppState(runtime, 'settings', { reminderOn: false });
  showSnackbar(runtime, { message: t('reminders.permissionWithdrawn') });
}
