import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SAMPLE_JOURNAL } from '@tests/support/backupFixtures';
import { TEST_LOCAL_DATE, TEST_TIMESTAMP } from '@tests/support/builders';
import { openNodeConnection } from '@tests/support/nodeConnection';
import { readAllTables } from '@tests/support/readAllTables';
import { insertReading, openTestExecutor } from '@tests/support/testDatabase';

import { getAppState, updateAppState } from './appStateRepository';
import { eraseJournalData, truncateWriteAheadLog } from './backupErase';
import { readBackup } from './backupExport';
import { replaceJournalData } from './backupImport';
import { getOrCreateDailyRune, saveDailyNote } from './dailyRuneRepository';
import { initializeDatabase } from './database';
import { getDigitalDrawCount, incrementDigitalDrawCount } from './drawCounterRepository';

const today = TEST_LOCAL_DATE;

describe('eraseJournalData', () => {
  let executor;

  beforeEach(async () => {
    executor = await openTestExecutor();
    await replaceJournalData(executor, SAMPLE_JOURNAL, today);
  });

  it('deletes every row of the journal and of the draft', async () => {
    await insertReading(executor, { status: 'in_progress' });

    await eraseJournalData(executor, today);

    expect(Object.values(await readAllTables(executor)).flat()).toEqual([]);
  });

  it('keeps the daily rune of today without its note', async () => {
    await getOrCreateDailyRune(executor, today, () => ({ runeId: 'laguz', reversed: true }));
    await saveDailyNote(executor, { localDate: today, note: 'Private.' });

    await eraseJournalData(executor, today);

    expect((await readBackup(executor, TEST_TIMESTAMP)).dailyRunes).toEqual([
      { localDate: '2027-01-09', runeId: 'laguz', reversed: true, note: null },
    ]);
  });

  it.each([
    ['settings', { language: 'fr' }],
    ['entitlement', { premium: true }],
    ['installation', { welcomeCompleted: true }],
  ])('keeps the %s state', async (name, state) => {
    await updateAppState(executor, name, state);

    await eraseJournalData(executor, today);

    expect(await getAppState(executor, name)).toMatchObject(state);
  });

  it('keeps the draw counter', async () => {
    await incrementDigitalDrawCount(executor, today);

    await eraseJournalData(executor, today);

    expect(await getDigitalDrawCount(executor, today)).toBe(1);
  });
});

describe('truncateWriteAheadLog', () => {
  let databaseDirectory;
  let database;

  beforeEach(async () => {
    databaseDirectory = mkdtempSync(join(tmpdir(), 'kylver-'));
    database = await initializeDatabase(openNodeConnection(join(databaseDirectory, 'kylver.db')));
  });

  afterEach(async () => {
    await database.close();
    rmSync(databaseDirectory, { recursive: true });
  });

  function listFilesContaining(text) {
    return readdirSync(databaseDirectory).filter((fileName) =>
      readFileSync(join(databaseDirectory, fileName)).includes(text),
    );
  }

  it('removes the erased text from the database files', async () => {
    await database.runTransaction((executor) =>
      replaceJournalData(executor, SAMPLE_JOURNAL, today),
    );
    await database.runTransaction((executor) => eraseJournalData(executor, today));
    expect(listFilesContaining('barometer')).toEqual(['kylver.db-wal']);

    await database.runQuery(truncateWriteAheadLog);

    expect(listFilesContaining('barometer')).toEqual([]);
  });
});
