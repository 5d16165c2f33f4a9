import { screen } from '@testing-library/react-native';

import { countSavedReadings } from '@/db/journalRepository';
import { PAINT_DELAY_MS } from '@tests/support/backupFlow';
import { launchWithPendingSave } from '@tests/support/pendingSave';
import { readAllTables } from '@tests/support/readAllTables';
import {
  advanceTime,
  launchApp,
  pressButton,
  selectTab,
  setAppState,
} from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

const ERASE_ROW = /^Erase my journal/;

/** Opens the confirmation for a journal with one reading and a draft, whose list is mounted. */
async function openEraseConfirmation(options?) {
  const device = await createTestDevice(options);
  await insertReading(device.executor);
  await insertReading(device.executor, { status: 'in_progress' });
  await launchApp(device, '/journal');
  await selectTab('More');
  await pressButton(/^Settings/);
  await pressButton(ERASE_ROW);
  return device;
}

async function confirmErase() {
  await pressButton('Erase everything');
  await advanceTime(PAINT_DELAY_MS);
}

async function eraseWithPendingSave() {
  const device = await launchWithPendingSave(/^Settings/);
  device.switches.delete('writeFailure');
  await pressButton(ERASE_ROW);
  await confirmErase();
  return device;
}

describe('erasing the journal', () => {
  it('empties the journal list', async () => {
    await openEraseConfirmation();

    await confirmErase();
    await pressButton('Back');
    await selectTab('Journal');

    expect(screen.getByText('No readings yet — start a cast')).toBeOnTheScreen();
  });

  it('removes the unfinished cast', async () => {
    await openEraseConfirmation();

    await confirmErase();
    await pressButton('Back');

    expect(screen.getByRole('tab', { name: /^Cast/ })).toHaveAccessibleName('Cast');
  });

  it('keeps the settings and the entitlement', async () => {
    const device = await openEraseConfirmation({ hasPremium: true, settings: { theme: 'dark' } });
    const expectedRows = (await readAllTables(device.executor)).app_state;

    await confirmErase();

    expect((await readAllTables(device.executor)).app_state).toEqual(expectedRows);
  });

  it('deletes the temporary files', async () => {
    const { deleteTemporaryFiles } = (await openEraseConfirmation()).services.fileService;
    deleteTemporaryFiles.mockClear();

    await confirmErase();

    expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  it('discards the pending saves', async () => {
    const device = await eraseWithPendingSave();

    await setAppState('background');

    expect((await readAllTables(device.executor)).daily_runes).toMatchObject([{ note: null }]);
  });

  it('clears unsaved text from a mounted field', async () => {
    await eraseWithPendingSave();

    await pressButton('Back');
    await selectTab('Today');

    expect(screen.getByLabelText('Note on the day')).toHaveDisplayValue('');
  });

  it('changes nothing when the user cancels', async () => {
    const device = await openEraseConfirmation();

    await pressButton('Cancel');

    expect(await countSavedReadings(device.executor)).toBe(1);
  });

  it('offers to export first, without erasing', async () => {
    const device = await openEraseConfirmation();

    await pressButton('Export a backup first');

    expect(screen).toHavePathname('/backup');
    expect(await countSavedReadings(device.executor)).toBe(1);
  });

  it('reports a failed write', async () => {
    const device = await openEraseConfirmation();
    device.switches.add('writeFailure');

    await confirmErase();

    expect(screen.getByRole('alert')).toHaveTextContent('Erasing your journal did not finish.');
  });

  it('keeps the journal after a failed write', async () => {
    const device = await openEraseConfirmation();
    device.switches.add('writeFailure');

    await confirmErase();

    expect(await countSavedReadings(device.executor)).toBe(1);
  });
});
