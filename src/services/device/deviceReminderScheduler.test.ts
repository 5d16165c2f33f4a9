import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { ReminderScheduler } from '../reminderScheduler';
import { createDeviceReminderScheduler } from './deviceReminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

const REMINDER = {
  hour: 8,
  minute: 30,
  title: 'Your daily rune',
  body: 'Take a quiet moment.',
  channelName: 'Daily reminder',
};
const TAP_RESPONSE = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };

let scheduler: ReminderScheduler;

beforeEach(() => {
  jest.resetAllMocks();
  scheduler = createDeviceReminderScheduler();
});

afterEach(() => jest.restoreAllMocks());

function setPermission(status: 'granted' | 'denied') {
  notifications.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])('reads the status "%s" as %s without a prompt', async (status, expected) => {
    setPermission(status);

    await expect(scheduler.hasPermission()).resolves.toBe(expected);
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])('resolves a prompt answered with "%s" to %s', async (answer, expected) => {
    // A new installation on Android 13 reports "denied" before its first prompt.
    setPermission('denied');
    notifications.requestPermissionsAsync.mockImplementation(async () => setPermission(answer));

    await expect(scheduler.requestPermission('Daily reminder')).resolves.toBe(expected);
  });

  it('schedules a daily notification with the time and text of the reminder', async () => {
    await scheduler.scheduleReminder(REMINDER);

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'daily-reminder',
      content: { title: 'Your daily rune', body: 'Take a quiet moment.' },
      trigger: { type: 'daily', hour: 8, minute: 30, channelId: 'reminders' },
    });
  });

  it('reuses the identifier when the time changes', async () => {
    await scheduler.scheduleReminder(REMINDER);
    await scheduler.scheduleReminder({ ...REMINDER, hour: 21 });

    const { calls } = notifications.scheduleNotificationAsync.mock;
    expect(calls.map(([request]) => request.identifier)).toEqual([
      'daily-reminder',
      'daily-reminder',
    ]);
  });

  it('cancels the reminder by its identifier', async () => {
    await scheduler.cancelReminder();

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
  });
});

describe('the notification channel', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    setPermission('granted');
  });

  it('is created before the permission prompt', async () => {
    await scheduler.requestPermission('Daily reminder');

    const [channelCallOrder] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptCallOrder] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallOrder).toBeLessThan(promptCallOrder);
  });

  it('takes the channelName of the scheduled reminder', async () => {
    await scheduler.scheduleReminder({ ...REMINDER, channelName: 'Rappel quotidien' });

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Rappel quotidien',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  });

  it.each([
    ['DEFAULT', true],
    ['NONE', false],
  ])('with importance %s makes hasPermission %s', async (importanceName, expected) => {
    const importance = Notifications.AndroidImportance[importanceName];
    notifications.getNotificationChannelAsync.mockResolvedValue({ importance });

    await expect(scheduler.hasPermission()).resolves.toBe(expected);
  });

  it('is not used on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await scheduler.requestPermission('Daily reminder');
    await scheduler.scheduleReminder(REMINDER);

    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
    expect(notifications.getNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('the foreground handler', () => {
  it('shows the reminder without a sound', async () => {
    const [handler] = notifications.setNotificationHandler.mock.lastCall;

    await expect(handler.handleNotification()).resolves.toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: false,
    });
  });
});

describe('openSystemSettings', () => {
  it('opens the system settings of the app', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await scheduler.openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('subscribeToTaps', () => {
  const nativeListeners = new Set<() => void>();
  const listener = jest.fn();

  beforeEach(() => {
    nativeListeners.clear();
    notifications.addNotificationResponseReceivedListener.mockImplementation((nativeListener) => {
      nativeListeners.add(nativeListener);
      return { remove: () => nativeListeners.delete(nativeListener) };
    });
    notifications.getLastNotificationResponse.mockReturnValue(null);
    notifications.clearLastNotificationResponse.mockImplementation(() => {
      notifications.getLastNotificationResponse.mockReturnValue(null);
    });
  });

  function tapNotification() {
    notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
    nativeListeners.forEach((nativeListener) => nativeListener());
  }

  it('reports each tap', () => {
    scheduler.subscribeToTaps(listener);

    tapNotification();
    tapNotification();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('reports the tap that launched the app', () => {
    tapNotification();

    scheduler.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not replay a reported tap to a later subscription', () => {
    scheduler.subscribeToTaps(jest.fn());
    tapNotification();

    scheduler.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports no tap after unsubscribing', () => {
    const unsubscribe = scheduler.subscribeToTaps(listener);

    unsubscribe();
    tapNotification();

    expect(listener).not.toHaveBeenCalled();
  });
});
