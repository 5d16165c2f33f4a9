import { screen } from '@testing-library/react-native';

import { buildStones } from '@tests/support/builders';
import { insertInsightsJournal } from '@tests/support/insightsJournal';
import { deleteOpenReading } from '@tests/support/journalFlow';
import { launchApp, pressButton, pressControl } from '@tests/support/testApp';
import { insertReading, insertReadings } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('Insights', () => {
  beforeEach(async () => {
    await insertInsightsJournal(device.executor);
    await launchApp(device, '/insights');
  });

  async function deleteLaguzReading() {
    await pressControl('link', 'Laguz, 1 reading');
    await pressButton(/^Fehu, Laguz, Jera/);
    await deleteOpenReading();
  }

  it.each([
    ['30 days', '3 readings · 7 stones'],
    ['A year', '5 readings · 9 stones'],
    ['All time', '7 readings · 13 stones'],
  ])('totals "%s" as %s', async (periodName, expectedText) => {
    await pressControl('radio', periodName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the journal of a rune', async () => {
    await pressControl('link', 'Fehu, 3 readings');

    expect(screen).toHavePathname('/runes/fehu/journal');
  });

  it.each([
    ['family, 3 readings', '/readings?tag=family'],
    ['Three stones, 2 readings', '/readings?spreadId=three-stones'],
  ])('opens the readings of "%s"', async (rowName, expectedPath) => {
    await pressButton(rowName);

    expect(screen).toHavePathnameWithParams(expectedPath);
  });

  it('says what chance alone would give', () => {
    expect(screen.getByText(/a rune would usually come up 0 to 2 times/)).toBeOnTheScreen();
  });

  it('says that there are few readings', () => {
    expect(screen.getByText('Only 5 readings to count')).toBeOnTheScreen();
  });

  it.each([
    ['30 days', 'December 11, 2026: 1 reading, January 9: 2 readings'],
    ['A year', 'January 2026: 1 reading, December 2026: 2 readings, January 2027: 2 readings'],
    ['All time', 'March 2009: 1 reading'],
  ])('describes the chart of "%s" to a screen reader', async (periodName, expectedName) => {
    await pressControl('radio', periodName);

    expect(screen.getByRole('img', { name: expectedName })).toBeOnTheScreen();
  });

  it('does not recount while another screen covers it', async () => {
    await deleteLaguzReading();

    expect(
      screen.getByText('5 readings · 9 stones', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('recounts when it is visible again', async () => {
    await deleteLaguzReading();

    await pressButton('Back');

    expect(screen.getByText('4 readings · 6 stones')).toBeOnTheScreen();
  });
});

describe('Insights by journal size', () => {
  it('invites a first cast when the journal is empty', async () => {
    await launchApp(device, '/insights');

    await pressButton('Start a cast');

    expect(screen).toHavePathname('/cast');
  });

  it('offers all time when the period has no readings', async () => {
    await insertReading(device.executor, { localDate: '2020-05-01' });
    await launchApp(device, '/insights');

    await pressButton('Show all time');

    expect(screen.getByText('1 reading · 3 stones')).toBeOnTheScreen();
  });

  it('does not round the average of a single stone to zero', async () => {
    await insertReading(device.executor, { spreadId: 'single', stones: buildStones('isa') });

    await launchApp(device, '/insights');

    expect(screen.getByText('0.04')).toBeOnTheScreen();
  });

  it('has no notice about few readings with 20 of them', async () => {
    await insertReadings(device.executor, 20);

    await launchApp(device, '/insights');

    expect(screen.getByText('20 readings · 60 stones')).toBeOnTheScreen();
    expect(screen.queryByText(/readings to count/)).toBeNull();
  });
});
