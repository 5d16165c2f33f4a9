import { buildBackup } from '@tests/support/backupBuilders';
import { buildPickedFile } from '@tests/support/pickedFile';

import { buildBackupFile, readBackupFile } from './backupFile';

function buildPickedBackup(overrides) {
  return { ...buildPickedFile(buildBackup()), ...overrides };
}

describe('buildBackupFile', () => {
  it('names the file after the local date, not after exportedAt', () => {
    const backup = buildBackup({ exportedAt: '2027-01-09T23:30:00.000Z' });

    expect(buildBackupFile(backup, '2027-01-10').fileName).toBe('kylver-backup-2027-01-10.json');
  });
});

describe('readBackupFile', () => {
  it('parses a file of exactly 100 MB', async () => {
    const result = await readBackupFile(buildPickedBackup({ byteCount: 100_000_000 }), 'UTC');

    expect(result).toEqual({ kind: 'valid', backup: buildBackup() });
  });

  it('rejects a file above 100 MB without reading it', async () => {
    const file = buildPickedBackup({ byteCount: 100_000_001 });

    expect(await readBackupFile(file, 'UTC')).toEqual({ kind: 'tooLarge', byteCount: 100_000_001 });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it.each([
    ['a valid file', {}],
    ['an oversized file', { byteCount: 100_000_001 }],
  ])('disposes of %s', async (_description, overrides) => {
    const file = buildPickedBackup(overrides);

    await readBackupFile(file, 'UTC');

    expect(file.dispose).toHaveBeenCalledTimes(1);
  });

  it('disposes of a file that fails to read', async () => {
    const file = buildPickedBackup({ readBytes: () => Promise.reject(new Error('read failed')) });

    await expect(readBackupFile(file, 'UTC')).rejects.toThrow('read failed');
    expect(file.dispose).toHaveBeenCalledTimes(1);
  });
});
