import { screen } from '@testing-library/react-native';

import { recordActivity } from '@/db/activityRepository';
import { buildWriteContext } from '@tests/support/builders';
import {
  insertComparisonEvent,
  insertDailyRune,
  insertReviewEvent,
} from '@tests/support/historyRecords';
import { deleteOpenReading } from '@tests/support/journalFlow';
import { enterText, launchApp, pressButton, pressControl } from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('the events of a day in History', () => {
  it.each(['Cast · Three stones, Ansuz, Laguz, Jera', 'Updated a reading, What next?'])(
    'opens the reading from "%s"',
    async (rowName) => {
      await insertReading(device.executor, {
        id: 'reading-1',
        question: 'What next?',
        reflection: 'Ask.',
      });
      await launchApp(device, '/history');

      await pressButton(rowName);

      expect(screen).toHavePathname('/readings/reading-1');
    },
  );

  it('opens Review from the result of a session', async () => {
    await insertReviewEvent(device.executor);
    await launchApp(device, '/history');

    await pressButton('Review session, Knew 7 of 8');

    expect(screen).toHavePathname('/review');
  });

  it('shows a review without a result when its session is absent', async () => {
    await recordActivity(device.executor, { type: 'review', refId: 'absent' }, buildWriteContext());

    await launchApp(device, '/history');

    expect(screen.getByLabelText('Review session')).toBeOnTheScreen();
  });

  it.each([
    [0, 'Guided practice · Step 1, Getting to know a rune'],
    [null, 'Guided practice, Getting to know a rune'],
  ])('opens the practice from an event with stepIndex %p', async (stepIndex, rowName) => {
    const activity = { type: 'practice', refId: 'rune-study', stepIndex };
    await recordActivity(device.executor, activity, buildWriteContext());
    await launchApp(device, '/history');

    await pressButton(rowName);

    expect(screen).toHavePathname('/practices/rune-study');
  });

  it('opens a comparison', async () => {
    await insertComparisonEvent(device.executor);
    await launchApp(device, '/history');

    await pressButton('Compared two readings, Stay? · Go?');

    expect(screen).toHavePathname('/comparisons/comparison-1');
  });

  it('drops the events of a reading that was just deleted', async () => {
    await insertReading(device.executor);
    await launchApp(device, '/history');
    await pressButton(/^Cast · Three stones/);

    await deleteOpenReading();

    expect(screen.getByText('Nothing yet today')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-08', 'A quiet day'],
    ['2027-01-10', 'Still to come'],
  ])('describes %s without events as "%s"', async (date, expectedText) => {
    await launchApp(device, `/history?date=${date}`);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('loads with one Retry after the month and the day both failed', async () => {
    await launchApp(device, '/history');
    device.switches.add('readFailure');
    await pressButton('Previous month');
    device.switches.delete('readFailure');

    await pressButton('Retry');

    expect(screen.getByText('A quiet day')).toBeOnTheScreen();
  });
});

describe('the rune of a day in History', () => {
  beforeEach(async () => {
    await insertDailyRune(device.executor, '2027-01-05');
    await insertDailyRune(device.executor, '2027-01-06');
    await launchApp(device, '/history?date=2027-01-05');
  });

  it('opens its reference entry', async () => {
    await pressControl('link', 'Rune of the day, Laguz reversed');

    expect(screen).toHavePathname('/runes/laguz');
  });

  it('keeps a note when another day is selected before the debounce ends', async () => {
    await enterText('Note on the day', 'Rain all day');

    await pressControl('radio', /January 6/);
    await pressControl('radio', /January 5/);

    expect(screen.getByLabelText('Note on the day')).toHaveDisplayValue('Rain all day');
  });

  it('does not carry a note over to another day', async () => {
    await enterText('Note on the day', 'Rain all day');

    await pressControl('radio', /January 6/);

    expect(screen.getByLabelText('Note on the day')).toHaveDisplayValue('');
  });
});
