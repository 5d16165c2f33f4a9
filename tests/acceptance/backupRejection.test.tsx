import { screen } from '@testing-library/react-native';

import { buildBackup } from '@tests/support/backupBuilders';
import { launchBackupWithOneReading, pickFile } from '@tests/support/backupFlow';
import { buildFollowUp, buildReading, buildReadings } from '@tests/support/builders';
import { buildPickedFile } from '@tests/support/pickedFile';
import { readAllTables } from '@tests/support/readAllTables';
import { launchOnNewDevice } from '@tests/support/testApp';

describe('a file that cannot be imported', () => {
  const reading = buildReading();

  describe.each([
    ['is empty', Buffer.from(''), 'This file is empty', 'It may not have finished copying'],
    [
      'is truncated',
      Buffer.from(JSON.stringify(buildBackup()).slice(0, 80)),
      'This file is incomplete or damaged',
      'It may have been cut short',
    ],
    [
      'is not UTF-8',
      Buffer.from([0xff, 0xfe, 0x7b]),
      'This file is not readable text',
      'A backup is UTF-8 text.',
    ],
    [
      'is other JSON',
      { contacts: [] },
      'This is not a Kylver backup',
      'starts with “kylver-backup”',
    ],
    [
      'has a newer version',
      buildBackup({ version: 2 }),
      'Kylver needs an update',
      'made by a newer version',
    ],
    [
      'lacks a top-level key',
      buildBackup({ followUps: undefined }),
      'This backup is damaged',
      '“followUps” is missing or not valid.',
    ],
    [
      'has one invalid record among 500',
      buildBackup({ readings: [...buildReadings(499), buildReading({ spreadId: 'unknown' })] }),
      'This backup has a damaged entry',
      'Reading 500: “spreadId” is missing or not valid.',
    ],
    [
      'has a record that is not an object',
      buildBackup({ comparisons: [7] }),
      'This backup has a damaged entry',
      'Comparison 1 cannot be read.',
    ],
    [
      'has a duplicate id',
      buildBackup({ readings: [reading, reading] }),
      'This backup has an entry twice',
      'Reading 2 has the same identifier as an earlier one.',
    ],
    [
      'has a missing reference',
      buildBackup({ followUps: [buildFollowUp('absent')] }),
      'Part of this backup is missing',
      'Follow-up 1 refers to something that is not in the file (“readingId”).',
    ],
  ])('because it %s', (_cause, content, title, message) => {
    it('gets its message', async () => {
      const device = await launchBackupWithOneReading();

      await pickFile(device, buildPickedFile(content));

      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
      expect(screen.getByText(message, { exact: false })).toBeOnTheScreen();
    });

    it('changes no table', async () => {
      const device = await launchBackupWithOneReading();
      const expectedTables = await readAllTables(device.executor);

      await pickFile(device, buildPickedFile(content));

      expect(await readAllTables(device.executor)).toEqual(expectedTables);
    });
  });

  it('names the size limit when it is oversized', async () => {
    const device = await launchBackupWithOneReading();

    await pickFile(device, { ...buildPickedFile(buildBackup()), byteCount: 100_000_001 });

    expect(screen.getByText(/^A backup can be up to 100 MB\./)).toBeOnTheScreen();
  });

  it('gets a message when reading it fails', async () => {
    const device = await launchBackupWithOneReading();
    const file = buildPickedFile(buildBackup());
    file.readBytes.mockRejectedValue(new Error('EIO'));

    await pickFile(device, file);

    expect(screen.getByText('This file could not be opened')).toBeOnTheScreen();
  });

  it('gets its message in French', async () => {
    const device = await launchOnNewDevice('/backup', { settings: { language: 'fr' } });

    await pickFile(device, buildPickedFile(buildBackup({ readings: [7] })), /^Importer une/);

    expect(screen.getByText(/^Tirage 1 : cette entrée est illisible\./)).toBeOnTheScreen();
  });

  it('can be followed by another file', async () => {
    const device = await launchBackupWithOneReading();
    await pickFile(device, buildPickedFile({}));

    await pickFile(device, buildPickedFile(buildBackup()), 'Choose another file');

    expect(screen.getByText('Replace your journal?')).toBeOnTheScreen();
  });
});
