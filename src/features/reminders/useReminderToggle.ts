import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { commitAppState } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { useAppStateListener } from '@/state/useAppStateListener';
import { useRetryableAction } from '@/state/useRetryableAction';

type ReminderToggle = {
  /** True when the last attempt to turn the reminder on lacked permission. */
  isPermissionDenied: boolean;
  enableReminder: () => void;
  disableReminder: () => void;
  openSystemSettings: () => void;
};

/** Changes `reminderOn`, which needs permission to become true. `useReminderSync` schedules it. */
export function useReminderToggle(): ReminderToggle {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { reminderScheduler } = runtime.services;
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const enableIfPermitted = useRetryableAction(async (checkPermission: () => Promise<boolean>) => {
    const isGranted = await checkPermission();
    setIsPermissionDenied(!isGranted);
    if (isGranted) await commitAppState(runtime, 'settings', { reminderOn: true });
  }, t('reminders.updateFailed'));

  const disableReminder = useRetryableAction(
    () => commitAppState(runtime, 'settings', { reminderOn: false }),
    t('reminders.updateFailed'),
  );

  const openSystemSettings = useRetryableAction(
    () => reminderScheduler.openSystemSettings(),
    t('reminders.openSettingsFailed'),
  );

  // Completes the denied attempt when the user returns from granting permission.
  useAppStateListener((status) => {
    if (status === 'active' && isPermissionDenied) {
      enableIfPermitted.run(() => reminderScheduler.hasPermission());
    }
  });

  return {
    isPermissionDenied,
    enableReminder: () =>
      enableIfPermitted.run(() => reminderScheduler.requestPermission(t('reminders.title'))),
    disableReminder: disableReminder.run,
    openSystemSettings: openSystemSettings.run,
  };
}
