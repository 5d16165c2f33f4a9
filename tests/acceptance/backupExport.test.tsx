import { screen } from '@testing-library/react-native';

import { getAppState } from '@/db/appStateRepository';
import { getSharedFile } from '@tests/support/backupFlow';
import { launchWithPendingSave } from '@tests/support/pendingSave';
import { launchApp, launchOnNewDevice, pressButton } from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

const SHARE_BUTTON = /^Share a backup/;
const SAVE_BUTTON = /^Save to a folder/;

function getSharedBackup(device) {
  return JSON.parse(getSharedFile(device).text);
}

async function getLastExportedAt(device) {
  return (await getAppState(device.executor, 'installation')).lastExportedAt;
}

describe('sharing a backup', () => {
  it('names the file after the local date', async () => {
    const device = await launchOnNewDevice('/backup', { time: '2027-01-09T23:30:00Z' });

    await pressButton(SHARE_BUTTON);

    expect(getSharedFile(device).fileName).toBe('kylver-backup-2027-01-10.json');
  });

  it('works for a lapsed subscriber, Premium spreads included', async () => {
    const device = await createTestDevice({ hasPremium: true });
    await insertReading(device.executor, { spreadId: 'nine-stones' });
    device.clock.time = '2027-06-01T08:00:00Z';
    await launchApp(device, '/backup');

    await pressButton(SHARE_BUTTON);

    expect(getSharedBackup(device).readings).toMatchObject([{ spreadId: 'nine-stones' }]);
  });

  it('flushes pending saves first', async () => {
    const device = await launchWithPendingSave(/^Backup/);
    device.switches.delete('writeFailure');

    await pressButton(SHARE_BUTTON);

    expect(getSharedBackup(device).dailyRunes).toMatchObject([{ note: 'A long day' }]);
  });

  it('exports the stored journal when a pending save fails', async () => {
    const device = await launchWithPendingSave(/^Backup/);

    await pressButton(SHARE_BUTTON);

    expect(getSharedBackup(device).dailyRunes).toMatchObject([{ note: null }]);
  });

  it('shows a warning when a pending save fails', async () => {
    await launchWithPendingSave(/^Backup/);

    await pressButton(SHARE_BUTTON);

    expect(screen.getByText('Your latest text is not in this backup')).toBeOnTheScreen();
  });

  it('records the time of the snapshot once the user confirms keeping the file', async () => {
    const device = await launchOnNewDevice('/backup', { time: '2027-01-09T08:00:00Z' });
    await pressButton(SHARE_BUTTON);

    device.clock.time = '2027-01-09T08:05:00Z';
    await pressButton('Yes, I kept it');

    expect(await getLastExportedAt(device)).toBe('2027-01-09T08:00:00.000Z');
  });

  it('records nothing when the user did not keep the file', async () => {
    const device = await launchOnNewDevice('/backup');
    await pressButton(SHARE_BUTTON);

    await pressButton('No');

    expect(await getLastExportedAt(device)).toBeNull();
  });

  it('can be retried after a failure', async () => {
    const device = await launchOnNewDevice('/backup');
    device.services.fileService.shareFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton(SHARE_BUTTON);

    await pressButton('Retry');

    expect(screen.getByText('Did you keep the file?')).toBeOnTheScreen();
  });
});

describe('saving a backup to a directory', () => {
  it('shows as the last export at once', async () => {
    await launchOnNewDevice('/backup');

    await pressButton(SAVE_BUTTON);

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  it('shows with its date on a later launch', async () => {
    const device = await launchOnNewDevice('/backup');
    await pressButton(SAVE_BUTTON);

    device.clock.time = '2027-02-01T08:00:00Z';
    await launchApp(device, '/backup');

    expect(screen.getByText('January 9')).toBeOnTheScreen();
  });

  it('records nothing when the user cancels', async () => {
    const device = await launchOnNewDevice('/backup');
    device.services.fileService.saveFileToDirectory.mockResolvedValue('cancelled');

    await pressButton(SAVE_BUTTON);

    expect(screen.getByText('None yet')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const device = await launchOnNewDevice('/backup');
    device.services.fileService.saveFileToDirectory.mockRejectedValue(new Error('ENOSPC'));

    await pressButton(SAVE_BUTTON);

    expect(screen.getByRole('alert')).toHaveTextContent(/^The backup could not be exported/);
  });

  it('records nothing after a failed write', async () => {
    const device = await launchOnNewDevice('/backup');
    device.services.fileService.saveFileToDirectory.mockRejectedValue(new Error('ENOSPC'));

    await pressButton(SAVE_BUTTON);

    expect(await getLastExportedAt(device)).toBeNull();
  });

  it('is not offered where the file service lacks it', async () => {
    const device = await createTestDevice();
    device.services.fileService.saveFileToDirectory = null;

    await launchApp(device, '/backup');

    expect(screen.getByRole('button', { name: SHARE_BUTTON })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: SAVE_BUTTON })).toBeNull();
  });
});

describe('temporary files', () => {
  it('are deleted at launch', async () => {
    const device = await launchOnNewDevice('/backup');

    expect(device.services.fileService.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  it('stay after sharing, for the receiving app to read', async () => {
    const { deleteTemporaryFiles } = (await launchOnNewDevice('/backup')).services.fileService;
    deleteTemporaryFiles.mockClear();

    await pressButton(SHARE_BUTTON);

    expect(deleteTemporaryFiles).not.toHaveBeenCalled();
  });
});
