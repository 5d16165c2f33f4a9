import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { countSavedReadings } from '@/db/journalRepository';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { AUTOSAVE_DEBOUNCE_MS } from '@/state/autosaveQueue';
import { buildBackup, buildDailyRune } from '@tests/support/backupBuilders';
import {
  getSharedFile,
  importFile,
  launchBackupWithOneReading,
  pickFile,
} from '@tests/support/backupFlow';
import { buildReading, buildReadings } from '@tests/support/builders';
import { launchWithPendingSave } from '@tests/support/pendingSave';
import { buildPickedFile } from '@tests/support/pickedFile';
import { readAllTables } from '@tests/support/readAllTables';
import {
  advanceTime,
  launchApp,
  launchOnNewDevice,
  pressButton,
  setAppState,
} from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

describe('importing a backup', () => {
  it('restores every exported reading after a reinstall', async () => {
    const previousDevice = await createTestDevice();
    await insertReading(previousDevice.executor, { question: 'Où aller ? 🌿', tags: ['Été'] });
    await insertReading(previousDevice.executor, { question: 'What next?', reflection: 'A\nB' });
    await launchApp(previousDevice, '/backup');
    await pressButton(/^Share a backup/);
    const exportedFile = getSharedFile(previousDevice);
    const device = await launchOnNewDevice('/backup');

    await importFile(device, Buffer.from(exportedFile.text));
    await pressButton('Open the journal');

    const { readings, stones, reading_tags } = await readAllTables(previousDevice.executor);
    expect(await readAllTables(device.executor)).toMatchObject({ readings, stones, reading_tags });
    expect(screen.getByText('Où aller ? 🌿')).toBeOnTheScreen();
    expect(screen.getByText('What next?')).toBeOnTheScreen();
  });

  it('shows the counts on both sides before it replaces anything', async () => {
    const device = await launchBackupWithOneReading();

    await pickFile(device, buildPickedFile(buildBackup({ readings: buildReadings(3) })));

    expect(screen.getByLabelText('Readings: 1 on this phone, 3 in the backup')).toBeOnTheScreen();
  });

  it('offers to export the current journal first', async () => {
    const device = await launchBackupWithOneReading();
    await pickFile(device, buildPickedFile(buildBackup()));

    await pressButton(/^Share a backup/);

    expect(getSharedFile(device).text).toContain('What is already here?');
    expect(screen.getByRole('button', { name: 'Replace my journal' })).toBeEnabled();
  });

  it('changes nothing when the user cancels the confirmation', async () => {
    const device = await launchBackupWithOneReading();
    await pickFile(device, buildPickedFile(buildBackup()));

    await pressButton('Cancel');

    expect(screen.getByText('Last export')).toBeOnTheScreen();
    expect(await countSavedReadings(device.executor)).toBe(1);
  });

  it('stays on the overview when the user cancels the picker', async () => {
    await launchBackupWithOneReading();

    await pressButton(/^Import a backup/);

    expect(screen.getByText('Last export')).toBeOnTheScreen();
  });

  it('applies the imported settings without a restart', async () => {
    const device = await launchBackupWithOneReading();

    await importFile(device, buildBackup({ settings: { ...DEFAULT_SETTINGS, language: 'fr' } }));

    expect(screen.getByText('Votre journal est restauré')).toBeOnTheScreen();
  });

  it('loads the imported draft without a restart', async () => {
    const device = await launchBackupWithOneReading();

    await importFile(device, buildBackup({ readings: [buildReading({ status: 'in_progress' })] }));
    await pressButton('Back');

    expect(screen.getByText('Unfinished cast')).toBeOnTheScreen();
  });

  it('discards pending saves, so that they cannot overwrite imported text', async () => {
    const device = await launchWithPendingSave(/^Backup/);
    device.switches.delete('writeFailure');

    await importFile(device, buildBackup({ dailyRunes: [buildDailyRune({ note: 'Imported' })] }));
    await setAppState('background');

    expect((await readAllTables(device.executor)).daily_runes).toMatchObject([
      { note: 'Imported' },
    ]);
  });
});

describe('the progress of an import', () => {
  async function startSlowImport() {
    const device = await launchBackupWithOneReading();
    await pickFile(device, buildPickedFile(buildBackup({ readings: buildReadings(2) })));
    // The import's only read follows its inserts.
    device.switches.add('slowReads');
    await pressButton('Replace my journal');
  }

  it('is rendered before the file is read and parsed', async () => {
    const device = await launchBackupWithOneReading();
    const file = buildPickedFile(buildBackup());
    device.services.fileService.pickFile.mockResolvedValue(file);

    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: /^Import a backup/ })),
    );

    expect(screen.getByText('Checking your backup')).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('shows the percentage of the readings that is inserted', async () => {
    await startSlowImport();

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  });

  it('prevents leaving', async () => {
    await startSlowImport();

    act(() => router.back());
    await advanceTime();

    expect(screen).toHavePathname('/backup');
  });
});

describe('an import whose write fails', () => {
  async function importWithWriteFailure() {
    const device = await launchBackupWithOneReading();
    device.switches.add('writeFailure');
    await importFile(device, buildBackup({ readings: buildReadings(3) }));
    device.switches.delete('writeFailure');
    return device;
  }

  it('reports the failure', async () => {
    await importWithWriteFailure();

    expect(screen.getByText('The backup could not be imported')).toBeOnTheScreen();
  });

  it('keeps the journal', async () => {
    const device = await importWithWriteFailure();

    expect(await countSavedReadings(device.executor)).toBe(1);
  });

  it('can be retried without picking the file again', async () => {
    await importWithWriteFailure();

    await pressButton('Retry');

    expect(screen.getByText('It now holds 3 readings.')).toBeOnTheScreen();
  });

  it('keeps the pending saves', async () => {
    const device = await launchWithPendingSave(/^Backup/);
    await importFile(device, buildBackup());

    device.switches.delete('writeFailure');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect((await readAllTables(device.executor)).daily_runes).toMatchObject([
      { note: 'A long day' },
    ]);
  });
});
