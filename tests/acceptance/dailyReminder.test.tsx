import { screen } from '@testing-library/react-native';

import { getAppState } from '@/db/appStateRepository';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { SIMULATED_LATENCY_MS, simulateLatency } from '@dev/devSwitches';
import { buildBackup } from '@tests/support/backupBuilders';
import { importFile } from '@tests/support/backupFlow';
import {
  advanceTime,
  enterText,
  launchApp,
  launchOnNewDevice,
  pressButton,
  pressControl,
  setAppState,
} from '@tests/support/testApp';
import { createTestDevice } from '@tests/support/testDevice';

async function launchWithSettings(settings, path = '/settings') {
  const device = await launchOnNewDevice(path, { settings });
  return { device, scheduler: device.services.reminderScheduler };
}

function toggleReminder() {
  return pressControl('switch', 'Daily reminder');
}

function getReminderSwitch() {
  return screen.getByRole('switch', { name: 'Daily reminder' });
}

describe('the daily reminder', () => {
  it('is scheduled with generic text when it is turned on', async () => {
    const { scheduler } = await launchWithSettings({ reminderOn: false });

    await toggleReminder();

    expect(scheduler.getScheduledReminder()).toEqual({
      hour: 8,
      minute: 0,
      title: 'Today’s rune is ready',
      body: 'Take a quiet moment with it.',
      channelName: 'Daily reminder',
    });
  });

  it('is scheduled at launch when it is on', async () => {
    const { scheduler } = await launchWithSettings({ reminderOn: true });

    expect(scheduler.getScheduledReminder()).toMatchObject({ hour: 8, minute: 0 });
  });

  it('is cancelled when it is turned off', async () => {
    const { scheduler } = await launchWithSettings({ reminderOn: true });

    await toggleReminder();

    expect(scheduler.getScheduledReminder()).toBeNull();
  });

  it('is cancelled when it is turned off during a slow scheduling call', async () => {
    const { scheduler } = await launchWithSettings({ reminderOn: false });
    const { scheduleReminder } = scheduler;
    scheduler.scheduleReminder = (reminder) =>
      simulateLatency().then(() => scheduleReminder(reminder));
    await toggleReminder();

    await toggleReminder();
    await advanceTime(SIMULATED_LATENCY_MS);

    expect(scheduler.getScheduledReminder()).toBeNull();
  });

  it('follows a change of time', async () => {
    const { scheduler } = await launchWithSettings({ reminderOn: true });

    await enterText('Time', '21:05');

    expect(scheduler.getScheduledReminder()).toMatchObject({ hour: 21, minute: 5 });
  });

  it('follows a change of language', async () => {
    const { scheduler } = await launchWithSettings({ reminderOn: true });

    await pressControl('radio', 'Français');

    expect(scheduler.getScheduledReminder().title).toBe('La rune du jour vous attend');
  });

  it.each([
    ['on return to the foreground', () => setAppState('active')],
    ['within a minute in the foreground', () => advanceTime(60_000)],
  ])('is rescheduled after a time-zone change %s', async (_timing, waitForSync) => {
    const { device, scheduler } = await launchWithSettings({ reminderOn: true });
    const scheduleReminder = jest.spyOn(scheduler, 'scheduleReminder');

    device.clock.timeZone = 'Asia/Tokyo';
    await waitForSync();

    expect(scheduleReminder).toHaveBeenCalledWith(expect.objectContaining({ hour: 8, minute: 0 }));
  });

  it('can be retried when scheduling fails', async () => {
    const { scheduler } = await launchWithSettings({ reminderOn: false });
    jest.spyOn(scheduler, 'scheduleReminder').mockRejectedValueOnce(new Error('native failure'));
    await toggleReminder();

    await pressButton('Retry');

    expect(scheduler.getScheduledReminder()).toMatchObject({ hour: 8, minute: 0 });
  });
});

describe('notification permission', () => {
  async function toggleReminderWithoutPermission() {
    const { device } = await launchWithSettings({ reminderOn: false });
    device.switches.add('notificationsDenied');
    await toggleReminder();
  }

  it('is not requested at launch', async () => {
    const device = await createTestDevice();
    const requestPermission = jest.spyOn(device.services.reminderScheduler, 'requestPermission');

    await launchApp(device, '/settings');

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('is requested when the reminder is turned on', async () => {
    const { scheduler } = await launchWithSettings({ reminderOn: false });
    const requestPermission = jest.spyOn(scheduler, 'requestPermission');

    await toggleReminder();

    expect(requestPermission).toHaveBeenCalledWith('Daily reminder');
  });

  it('leaves the switch off when it is denied', async () => {
    await toggleReminderWithoutPermission();

    expect(getReminderSwitch()).not.toBeChecked();
  });

  it('links to the system settings when it is denied', async () => {
    await toggleReminderWithoutPermission();

    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });

  it('turns the reminder on when the user returns from granting it', async () => {
    await toggleReminderWithoutPermission();

    await pressButton('Open phone settings');
    await setAppState('active');

    expect(getReminderSwitch()).toBeChecked();
    expect(screen.queryByRole('button', { name: 'Open phone settings' })).toBeNull();
  });

  it('turns the reminder off when it is revoked', async () => {
    const { device, scheduler } = await launchWithSettings({ reminderOn: true });

    device.switches.add('notificationsDenied');
    await setAppState('active');

    expect(getReminderSwitch()).not.toBeChecked();
    expect(scheduler.getScheduledReminder()).toBeNull();
  });

  it('shows an explanation when it is revoked', async () => {
    const { device } = await launchWithSettings({ reminderOn: true });

    device.switches.add('notificationsDenied');
    await setAppState('active');

    expect(screen.getByRole('alert')).toHaveTextContent(/notifications are no longer allowed/);
  });
});

describe('an imported reminder', () => {
  const backup = buildBackup({
    settings: { ...DEFAULT_SETTINGS, reminderOn: true, reminderTime: '19:30' },
  });

  it('is scheduled at its time', async () => {
    const { device, scheduler } = await launchWithSettings({ reminderOn: false }, '/backup');

    await importFile(device, backup);

    expect(scheduler.getScheduledReminder()).toMatchObject({ hour: 19, minute: 30 });
  });

  it('is off where permission is missing', async () => {
    const { device, scheduler } = await launchWithSettings({ reminderOn: false }, '/backup');
    device.switches.add('notificationsDenied');

    await importFile(device, backup);

    expect(await getAppState(device.executor, 'settings')).toMatchObject({
      reminderOn: false,
      reminderTime: '19:30',
    });
    expect(scheduler.getScheduledReminder()).toBeNull();
  });

  it('cancels the current reminder when it is off', async () => {
    const { device, scheduler } = await launchWithSettings({ reminderOn: true }, '/backup');

    await importFile(device, buildBackup());

    expect(scheduler.getScheduledReminder()).toBeNull();
  });
});
