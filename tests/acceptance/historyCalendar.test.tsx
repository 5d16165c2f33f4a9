import { screen } from '@testing-library/react-native';
import { useCalendars, Weekday } from 'expo-localization';

import { insertDailyRune } from '@tests/support/historyRecords';
import { launchApp, pressButton, pressControl, setAppState } from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice, setRandomSample } from '@tests/support/testDevice';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: jest.fn(),
}));

let device;

beforeEach(async () => {
  device = await createTestDevice();
  jest.mocked(useCalendars).mockReturnValue([{ firstWeekday: Weekday.MONDAY }]);
});

describe('the History calendar', () => {
  it('opens on today', async () => {
    await launchApp(device, '/history');

    expect(screen.getByRole('radio', { name: /^Saturday, January 9, Today/ })).toBeChecked();
  });

  it('opens on the date parameter', async () => {
    await launchApp(device, '/history?date=2024-02-29');

    expect(screen.getByRole('radio', { name: 'Thursday, February 29, 2024' })).toBeChecked();
  });

  it.each(['2027-02-30', 'yesterday'])('rejects the date parameter %p', async (date) => {
    await launchApp(device, `/history?date=${date}`);

    expect(screen.getByRole('heading', { name: 'This page is not here' })).toBeOnTheScreen();
  });

  it.each([
    [Weekday.SUNDAY, 'SMTWTFS'],
    [Weekday.MONDAY, 'MTWTFSS'],
    [Weekday.SATURDAY, 'SSMTWTF'],
    [null, 'MTWTFSS'],
  ])('orders the weekdays for firstWeekday %p as %s', async (firstWeekday, expectedInitials) => {
    jest.mocked(useCalendars).mockReturnValue([{ firstWeekday }]);

    await launchApp(device, '/history');

    const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
    expect(initials.map(({ props }) => props.children).join('')).toBe(expectedInitials);
  });

  it('labels a day with its rune and activity', async () => {
    await insertDailyRune(device.executor, '2027-01-05');
    await insertReading(device.executor, { localDate: '2027-01-05' });

    await launchApp(device, '/history');

    expect(
      screen.getByLabelText('Tuesday, January 5, Laguz reversed, 1 activity'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Previous month', 'Sunday, November 1, 2026'],
    ['Next month', 'Saturday, January 9'],
  ])('goes from December with "%s" to %s', async (buttonName, expectedHeading) => {
    await launchApp(device, '/history?date=2026-12-31');

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('does not step past the current month', async () => {
    await launchApp(device, '/history');

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('reaches a month five years back in three taps', async () => {
    await insertReading(device.executor, { localDate: '2022-01-20' });
    await launchApp(device, '/history');

    await pressButton('January 2027, Choose a month');
    await pressControl('radio', '2022');
    await pressControl('radio', 'January 2022, 1 activity');

    expect(screen.getByLabelText('Thursday, January 20, 2022, 1 activity')).toBeOnTheScreen();
  });

  it('pages to earlier years', async () => {
    await launchApp(device, '/history');
    await pressButton('January 2027, Choose a month');

    await pressButton('Earlier years');

    expect(screen.getByRole('radio', { name: '2012' })).toBeOnTheScreen();
  });

  it('shows the rune of a day that begins while it is open', async () => {
    await launchApp(device, '/history');
    setRandomSample(device, 0);

    device.clock.time = '2027-01-10T08:00:00Z';
    await setAppState('active');

    expect(screen.getByLabelText('Sunday, January 10, Today, Fehu')).toBeOnTheScreen();
  });

  it('returns to today in one tap', async () => {
    await launchApp(device, '/history?date=2022-03-01');

    await pressButton('Show today');

    expect(screen.getByRole('heading', { name: 'Saturday, January 9' })).toBeOnTheScreen();
  });
});
