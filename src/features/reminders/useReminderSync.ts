import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { goToTab } from '@/components/navigation';
import { useLanguage } from '@/i18n/useLanguage';
import { useRuntime, useServices } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';
import { useInstallationState, useSettings } from '@/state/storeHooks';
import { useAppStateListener } from '@/state/useAppStateListener';

import { syncReminder } from './syncReminder';

/** Keeps the scheduled reminder current, and opens Today when it is tapped. Call it once. */
export function useReminderSync(): void {
  useReminderSchedule();
  useReminderTaps();
}

function useReminderSchedule(): void {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const language = useLanguage();
  const { reminderOn, reminderTime } = useSettings();
  const timeZone = useStore(runtime.clockStore, (clock) => clock.timeZone);
  const queueTailRef = useRef(Promise.resolve());

  // Syncs run in sequence, so that a slow scheduling call cannot finish after a later cancellation.
  function enqueueSync(): void {
    queueTailRef.current = queueTailRef.current
      .then(() => syncReminder(runtime, t))
      .catch(() => {
        showSnackbar(runtime, {
          message: t('reminders.updateFailed'),
          action: { label: t('common.retry'), onPress: enqueueSync },
        });
      });
  }

  const handleInputChange = useEffectEvent(enqueueSync);
  useEffect(() => handleInputChange(), [reminderOn, reminderTime, language, timeZone]);

  // Permission can change in the background, and Android's alarm ignores a change of the clock.
  useAppStateListener((status) => {
    if (status === 'active') enqueueSync();
  });
}

function useReminderTaps(): void {
  const { reminderScheduler } = useServices();
  const { welcomeCompleted } = useInstallationState();

  useEffect(() => {
    // Subscribing reports the launching tap at once, and the welcome screen has no navigator.
    if (!welcomeCompleted) return undefined;
    return reminderScheduler.subscribeToTaps(() => goToTab('/'));
  }, [reminderScheduler, welcomeCompleted]);
}
