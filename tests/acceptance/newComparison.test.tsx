import { screen } from '@testing-library/react-native';

import { deleteReading } from '@/db/readingRepository';
import {
  createDeviceWithTwoReadings,
  listComparisonNotes,
} from '@tests/support/comparisonFixtures';
import { searchJournal } from '@tests/support/journalFlow';
import { enterText, launchApp, pressButton, setAppState } from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { TIME_AFTER_GRACE_PERIOD } from '@tests/support/testDevice';

const CROSS_READING = /^Should I move house\?/;
const THREE_STONE_READING = /^How is the new town\?/;

async function launchWithTwoReadings(path, options?) {
  const device = await createDeviceWithTwoReadings(options);
  await launchApp(device, path);
  return device;
}

async function pickBothReadings() {
  await pressButton(THREE_STONE_READING);
  await pressButton(CROSS_READING);
}

async function fillComparisonForm() {
  const device = await launchWithTwoReadings('/comparisons');
  await pressButton('New comparison');
  await pickBothReadings();
  await enterText('Your note', 'A big change.');
  return device;
}

describe('picking two readings', () => {
  it('searches the journal', async () => {
    await launchWithTwoReadings('/compare');

    await searchJournal('restless');

    expect(screen.getByRole('button', { name: CROSS_READING })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: THREE_STONE_READING })).toBeNull();
  });

  it('needs only the second reading when it starts from Reading Detail', async () => {
    await launchWithTwoReadings('/readings/cross');
    await pressButton('Compare with another reading');

    await pressButton(THREE_STONE_READING);

    expect(screen.getByText('2 runes in common')).toBeOnTheScreen();
  });

  it('deselects a reading that is picked twice', async () => {
    await launchWithTwoReadings('/compare?readingId=cross');

    await pressButton(/^Should I move house\?, Chosen/);

    expect(screen.getByRole('heading', { name: 'Choose a first reading' })).toBeOnTheScreen();
  });

  it.each(['draft', 'unknown'])('ignores the readingId parameter "%s"', async (readingId) => {
    const device = await createDeviceWithTwoReadings();
    await insertReading(device.executor, { id: 'draft', status: 'in_progress' });

    await launchApp(device, `/compare?readingId=${readingId}`);

    expect(screen.getByRole('heading', { name: 'Choose a first reading' })).toBeOnTheScreen();
  });

  it('explains that one saved reading is not enough', async () => {
    const device = await createDeviceWithTwoReadings();
    await deleteReading(device.executor, 'three');

    await launchApp(device, '/compare');

    expect(screen.getByRole('heading', { name: 'It takes two readings' })).toBeOnTheScreen();
  });

  it('continues with the preselected reading after a purchase from the lock', async () => {
    await launchWithTwoReadings('/compare?readingId=cross', { hasPremium: false });

    await pressButton('See plans');
    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'Compare it with…' })).toBeOnTheScreen();
  });
});

describe('saving a comparison', () => {
  it('opens the saved comparison with its note', async () => {
    await fillComparisonForm();

    await pressButton('Save comparison');

    expect(screen).toHaveSegments(['comparisons', '[comparisonId]']);
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('A big change.');
  });

  it('adds it to the list that Back returns to', async () => {
    await fillComparisonForm();
    await pressButton('Save comparison');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Compared on January 9$/ })).toBeOnTheScreen();
  });

  it('can be retried after a failed write', async () => {
    const device = await fillComparisonForm();
    device.switches.add('writeFailure');
    await pressButton('Save comparison');
    device.switches.delete('writeFailure');

    await pressButton('Retry');

    expect(await listComparisonNotes(device)).toEqual(['A big change.']);
  });

  it('offers no Retry with an outdated note', async () => {
    const device = await fillComparisonForm();
    device.switches.add('writeFailure');
    await pressButton('Save comparison');

    await enterText('Your note', 'A big change, and a good one.');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('opens Plans instead when access has ended since the screen rendered', async () => {
    const device = await fillComparisonForm();
    device.clock.time = TIME_AFTER_GRACE_PERIOD;

    await pressButton('Save comparison');

    expect(screen).toHavePathname('/plans');
    expect(await listComparisonNotes(device)).toEqual([]);
  });
});

describe('an unsaved note', () => {
  it('asks before leaving', async () => {
    await fillComparisonForm();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  it('survives a change of readings', async () => {
    await fillComparisonForm();

    await pressButton('Choose other readings');
    await pickBothReadings();

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('A big change.');
  });

  it('survives a lapse and a new purchase', async () => {
    const device = await fillComparisonForm();
    device.clock.time = TIME_AFTER_GRACE_PERIOD;
    await setAppState('active');

    await pressButton('See plans');
    await pressButton('Continue');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('A big change.');
  });
});
