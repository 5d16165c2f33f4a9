import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getAppState } from '@/db/appStateRepository';
import { countStoredRecords, readBackup } from '@/db/backupExport';
import { importBackup } from '@/db/backupImport';
import { initializeDatabase } from '@/db/database';
import { getDigitalDrawCount } from '@/db/drawCounterRepository';
import { BACKUP_VERSION } from '@/domain/backup';
import { parseBackupFile } from '@/features/backup/parseBackupFile';
import { IMPORT_OPTIONS } from '@tests/support/backupFixtures';
import { getValidBackup, parseValidBackupWith } from '@tests/support/backupParsing';
import { openNodeConnection } from '@tests/support/nodeConnection';
import { listReadingIds, openTestExecutor } from '@tests/support/testDatabase';

const EXPORTED_AT = '2027-01-09T09:00:00.000Z';

// backup-v1.json and database-v1.sql hold the same journal. A later version may add fields to it.
const EXPECTED_BACKUP = {
  ...JSON.parse(readFixture('backup-v1.json').toString()),
  version: BACKUP_VERSION,
};

function readFixture(fileName) {
  return readFileSync(join(__dirname, 'fixtures', fileName));
}

async function importFixture(fileName) {
  const executor = await openTestExecutor();
  const backup = getValidBackup(parseBackupFile(readFixture(fileName), 'Europe/Paris'));
  await importBackup(executor, backup, IMPORT_OPTIONS);
  return executor;
}

function readSchema(executor) {
  return executor.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

describe('a version 1 backup', () => {
  it('imports with every record and setting', async () => {
    const executor = await importFixture('backup-v1.json');

    expect(await readBackup(executor, EXPORTED_AT)).toMatchObject(EXPECTED_BACKUP);
  });
});

describe('a version 1 backup without optional fields', () => {
  it('imports', async () => {
    const executor = await importFixture('backup-v1-required-fields.json');

    expect(await countStoredRecords(executor)).toEqual({
      readingCount: 2,
      followUpCount: 1,
      comparisonCount: 1,
      reviewItemCount: 1,
    });
  });

  it('exports again as a valid backup', async () => {
    const executor = await importFixture('backup-v1-required-fields.json');

    const backup = await readBackup(executor, EXPORTED_AT);

    expect(parseValidBackupWith(backup)).toEqual(backup);
  });
});

describe('a version 1 database', () => {
  let connection;

  beforeEach(async () => {
    connection = openNodeConnection();
    await connection.execAsync(readFixture('database-v1.sql').toString());
    await initializeDatabase(connection);
  });

  it('migrates to the schema of a new database', async () => {
    expect(await readSchema(connection)).toEqual(await readSchema(await openTestExecutor()));
  });

  it('keeps every record and setting', async () => {
    expect(await readBackup(connection, EXPORTED_AT)).toMatchObject(EXPECTED_BACKUP);
  });

  it.each([
    ['entitlement', { premium: true, plan: 'annual', expiresAt: '2027-06-01T00:00:00.000Z' }],
    ['installation', { welcomeCompleted: true, lastExportedAt: '2026-12-01T18:00:00.000Z' }],
  ])('keeps the %s state', async (name, expectedState) => {
    expect(await getAppState(connection, name)).toMatchObject(expectedState);
  });

  it('keeps the draw counter', async () => {
    expect(await getDigitalDrawCount(connection, '2027-01-08')).toBe(1);
  });

  it('finds a reading by tag and search query', async () => {
    const readingIds = await listReadingIds(connection, { tag: 'famille', searchQuery: 'soeur' });

    expect(readingIds).toEqual(['sample-3']);
  });
});
