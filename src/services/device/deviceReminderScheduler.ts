import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { DailyReminder, ReminderScheduler } from '../reminderScheduler';

/** Scheduling with the identifier of a pending notification replaces that notification. */
const NOTIFICATION_ID = 'daily-reminder';
const ANDROID_CHANNEL_ID = 'reminders';

/** Without a handler, expo-notifications discards a reminder that fires while the app is open. */
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

export function createDeviceReminderScheduler(): ReminderScheduler {
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  return {
    hasPermission,
    requestPermission,
    scheduleReminder,
    cancelReminder: () => Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),
    openSystemSettings: () => Linking.openSettings(),
    subscribeToTaps,
  };
}

async function hasPermission(): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted && !(await isAndroidChannelBlocked());
}

async function requestPermission(channelName: string): Promise<boolean> {
  // Android 13 shows the prompt only once a channel exists.
  await upsertAndroidChannel(channelName);
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return hasPermission();
}

async function scheduleReminder(reminder: DailyReminder): Promise<void> {
  await upsertAndroidChannel(reminder.channelName);
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title: reminder.title, body: reminder.body },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour: reminder.hour,
      minute: reminder.minute,
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: () => void): () => void {
  function handleTap(): void {
    // The native module retains the last response, which a later subscription would replay.
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  if (Notifications.getLastNotificationResponse()) handleTap();
  return () => subscription.remove();
}

/** Creates the channel, or renames it. Android keeps the importance that the user has set. */
async function upsertAndroidChannel(channelName: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** A user can turn the channel off while the app's permission stays granted. */
async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
