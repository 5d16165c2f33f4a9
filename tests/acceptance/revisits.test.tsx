import { screen } from '@testing-library/react-native';

import { findReading } from '@/db/readingRepository';
import { deleteOpenReading } from '@tests/support/journalFlow';
import { enterText, launchApp, pressButton } from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

let device;

async function launchWithReading(overrides, path = '/', deviceOptions = {}) {
  device = await createTestDevice(deviceOptions);
  await insertReading(device.executor, {
    id: 'reading',
    question: 'What now?',
    localDate: '2026-12-12',
    ...overrides,
  });
  await launchApp(device, path);
}

function isListedOnToday() {
  expect(screen).toHavePathname('/');
  return screen.queryByRole('button', { name: /^What now/ }) !== null;
}

describe('planning a revisit', () => {
  beforeEach(async () => {
    await launchWithReading({}, '/readings/reading');
    await pressButton(/^Plan a revisit/);
  });

  it('for today lists the reading on Today', async () => {
    await enterText('Another date', '2027-01-09');
    await pressButton('Use this date');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'What now?, Cast 4 weeks ago' })).toBeOnTheScreen();
  });

  it.each([
    [/^In a week/, '2027-01-16'],
    [/^In a month/, '2027-02-09'],
    [/^In three months/, '2027-04-09'],
  ])('with %s stores %s', async (presetName, revisitOn) => {
    await pressButton(presetName);

    expect(await findReading(device.executor, 'reading')).toMatchObject({ revisitOn });
  });
});

describe('a revisit on 7 November', () => {
  // Clocks in New York go back on 7 November 2027.
  it.each([
    ['Pacific/Pago_Pago', '2027-11-06T23:59:00-11:00', false],
    ['Pacific/Pago_Pago', '2027-11-07T00:00:00-11:00', true],
    ['Pacific/Kiritimati', '2027-11-06T23:59:00+14:00', false],
    ['Pacific/Kiritimati', '2027-11-07T00:00:00+14:00', true],
    ['America/New_York', '2027-11-06T23:59:00-04:00', false],
    ['America/New_York', '2027-11-07T00:00:00-04:00', true],
  ])('in %s at %s is due: %s', async (timeZone, time, expected) => {
    await launchWithReading({ revisitOn: '2027-11-07' }, '/', { timeZone, time });

    expect(isListedOnToday()).toBe(expected);
  });
});

describe('an overdue revisit opened from Today', () => {
  beforeEach(async () => {
    await launchWithReading({ revisitOn: '2027-01-02' });
    await pressButton(/^What now/);
  });

  it('invites a follow-up', async () => {
    await pressButton('Follow up');

    expect(screen.getByLabelText(/^Follow-up of/)).toHaveProp('autoFocus', true);
  });

  it.each([
    ['marked done', ['Mark done']],
    ['marked done below its follow-up', ['Follow up', 'Mark this revisit as done']],
    ['moved', ['Move', /^In a week/]],
    ['cleared', ['Move', 'Clear the revisit']],
  ])('leaves Today once it is %s', async (_outcome, buttonNames) => {
    for (const buttonName of buttonNames) await pressButton(buttonName);

    await pressButton('Back');

    expect(isListedOnToday()).toBe(false);
  });

  it('leaves Today once its reading is deleted', async () => {
    await deleteOpenReading();

    expect(isListedOnToday()).toBe(false);
  });
});

describe('a revisit that is done', () => {
  it('is pending again with a new date', async () => {
    await launchWithReading({ revisitOn: '2027-01-02', revisitDone: true }, '/readings/reading');

    await pressButton(/Plan another$/);
    await pressButton(/^In a week/);

    expect(await findReading(device.executor, 'reading')).toMatchObject({ revisitDone: false });
  });
});

describe('a reading from this date in an earlier year', () => {
  it('shows on Today', async () => {
    await launchWithReading({ localDate: '2025-01-09' });

    expect(screen.getByRole('button', { name: 'What now?, Cast 2 years ago' })).toBeOnTheScreen();
  });
});
