import { screen } from '@testing-library/react-native';

import { listDailyRunes } from '@/db/dailyRuneRepository';
import {
  advanceTime,
  enterText,
  launchApp,
  pressButton,
  setAppState,
} from '@tests/support/testApp';
import { createTestDevice, setRandomSample } from '@tests/support/testDevice';

const JANUARY_RANGE = { startDate: '2027-01-01', endDate: '2027-01-31' };

async function launchWithUruzReversed(options?) {
  const device = await createTestDevice(options);
  setRandomSample(device, 1);
  await launchApp(device);
  setRandomSample(device, 4);
  return device;
}

describe('the daily rune', () => {
  it('shows on a fresh install, one tap after the welcome screen', async () => {
    const device = await createTestDevice({ isFirstLaunch: true });
    setRandomSample(device, 4);
    await launchApp(device);

    await pressButton('See today’s rune');

    expect(screen.getByRole('heading', { name: 'Raidho' })).toBeOnTheScreen();
  });

  it('keeps its rune and orientation after a restart on the same day', async () => {
    const device = await launchWithUruzReversed();

    await launchApp(device);

    expect(screen.getByRole('heading', { name: 'Uruz reversed' })).toBeOnTheScreen();
  });

  it('gets a new row when the date advances by a day', async () => {
    const device = await launchWithUruzReversed();

    device.clock.time = '2027-01-10T08:00:00Z';
    await launchApp(device);

    expect(await listDailyRunes(device.executor, JANUARY_RANGE)).toEqual([
      { localDate: '2027-01-09', runeId: 'uruz', reversed: true, note: null },
      { localDate: '2027-01-10', runeId: 'raidho', reversed: false, note: null },
    ]);
  });

  it('changes at local midnight without a restart', async () => {
    const device = await launchWithUruzReversed({ time: '2027-01-09T23:59:50+01:00' });

    device.clock.time = '2027-01-10T00:00:00+01:00';
    await advanceTime(10_000);

    expect(screen.getByRole('heading', { name: 'Raidho' })).toBeOnTheScreen();
  });

  it('follows a time-zone change on return to the foreground', async () => {
    const device = await launchWithUruzReversed({ time: '2027-01-09T20:00:00Z' });

    device.clock.timeZone = 'Asia/Tokyo';
    await setAppState('active');

    expect(screen.getByRole('heading', { name: 'Raidho' })).toBeOnTheScreen();
  });

  it('is the stored rune again on return to an earlier date', async () => {
    const device = await launchWithUruzReversed({ time: '2027-01-09T20:00:00Z' });
    device.clock.timeZone = 'Asia/Tokyo';
    await setAppState('active');

    device.clock.timeZone = 'Europe/Paris';
    await setAppState('active');

    expect(screen.getByRole('heading', { name: 'Uruz reversed' })).toBeOnTheScreen();
  });

  it('is upright when reversals are turned off', async () => {
    await launchWithUruzReversed({ settings: { reversalsEnabled: false } });

    expect(screen.getByRole('heading', { name: 'Uruz' })).toBeOnTheScreen();
  });

  it('opens its reference entry', async () => {
    await launchWithUruzReversed();

    await pressButton('Open rune');

    expect(screen).toHavePathname('/runes/uruz');
  });

  it('keeps a note that is typed across midnight with the day it was begun on', async () => {
    const device = await launchWithUruzReversed({ time: '2027-01-09T23:59:59.800+01:00' });
    await enterText('Note on the day', 'A long day');

    device.clock.time = '2027-01-10T00:00:00+01:00';
    await advanceTime(200);

    const dailyRunes = await listDailyRunes(device.executor, JANUARY_RANGE);
    expect(dailyRunes.map(({ note }) => note)).toEqual(['A long day', null]);
  });
});
