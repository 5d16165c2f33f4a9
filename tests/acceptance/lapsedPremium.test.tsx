import { screen } from '@testing-library/react-native';

import { findReading } from '@/db/readingRepository';
import { AUTOSAVE_DEBOUNCE_MS } from '@/state/autosaveQueue';
import {
  createDeviceWithTwoReadings,
  insertComparison,
  listComparisonNotes,
} from '@tests/support/comparisonFixtures';
import { deleteOpenComparison, deleteOpenReading } from '@tests/support/journalFlow';
import { advanceTime, enterText, launchApp, pressButton } from '@tests/support/testApp';

/** Launches offline, 8 days after the cached subscription expired. */
async function launchAfterGracePeriod(path) {
  const device = await createDeviceWithTwoReadings();
  await insertComparison(device);
  device.switches.add('billingOffline');
  device.clock.time = '2027-02-16T08:41:00Z';
  await launchApp(device, path);
  return device;
}

describe('after Premium has lapsed', () => {
  it('the list offers Plans instead of a new comparison', async () => {
    await launchAfterGracePeriod('/comparisons');

    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New comparison' })).toBeNull();
  });

  it('a new comparison from a reading is blocked', async () => {
    await launchAfterGracePeriod('/readings/cross');

    await pressButton('Compare with another reading');

    expect(screen.getByText('New comparisons need Premium')).toBeOnTheScreen();
  });

  it('a saved comparison opens', async () => {
    await launchAfterGracePeriod('/comparisons');

    await pressButton(/^Should I move house\? and How is the new town\?/);

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Calmer now.');
  });

  it('the note of a comparison can be edited', async () => {
    const device = await launchAfterGracePeriod('/comparisons/saved');

    await enterText('Your note', 'Still calm.');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await listComparisonNotes(device)).toEqual(['Still calm.']);
  });

  it('a comparison can be deleted', async () => {
    const device = await launchAfterGracePeriod('/comparisons/saved');

    await deleteOpenComparison();

    expect(await listComparisonNotes(device)).toEqual([]);
  });

  it('a reading of a Premium spread opens with its interpretations', async () => {
    await launchAfterGracePeriod('/journal');

    await pressButton(/^Should I move house\?/);

    expect(
      screen.getByRole('link', { name: 'Position 5, Possible direction, Isa' }),
    ).toBeOnTheScreen();
  });

  it('a reading of a Premium spread can be edited', async () => {
    const device = await launchAfterGracePeriod('/readings/cross');

    await enterText('Your reflection', 'I moved.');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await findReading(device.executor, 'cross')).toMatchObject({ reflection: 'I moved.' });
  });

  it('a reading of a Premium spread can be deleted', async () => {
    const device = await launchAfterGracePeriod('/readings/cross');

    await deleteOpenReading();

    expect(await findReading(device.executor, 'cross')).toBeNull();
  });
});
