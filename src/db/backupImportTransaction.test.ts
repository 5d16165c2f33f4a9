import { DEFAULT_SETTINGS } from '@/domain/settings';
import { generateJournal } from '@dev/sampleData/generateJournal';
import { buildBackup } from '@tests/support/backupBuilders';
import { IMPORT_OPTIONS, SAMPLE_JOURNAL } from '@tests/support/backupFixtures';
import { TEST_LOCAL_DATE } from '@tests/support/builders';
import { openNodeConnection } from '@tests/support/nodeConnection';
import { readAllTables } from '@tests/support/readAllTables';

import { importBackup } from './backupImport';
import { initializeDatabase } from './database';

const today = TEST_LOCAL_DATE;

describe('importBackup in a transaction', () => {
  const onStatement = jest.fn();
  let database;

  beforeEach(async () => {
    onStatement.mockReset();
    database = await initializeDatabase(openNodeConnection(':memory:', onStatement));
  });

  function runImport(backup) {
    onStatement.mockClear();
    return database.runTransaction((transaction) =>
      importBackup(transaction, backup, IMPORT_OPTIONS),
    );
  }

  async function countImportStatements(backup) {
    await runImport(backup);
    return onStatement.mock.calls.length;
  }

  function injectFailure(failingStatementIndex) {
    let statementIndex = -1;
    onStatement.mockImplementation(() => {
      statementIndex += 1;
      if (statementIndex === failingStatementIndex) throw new Error('injected failure');
    });
  }

  it('imports 2,000 readings in at most 100 statements', async () => {
    const backup = buildBackup(generateJournal({ readingCount: 2000, seed: 1, today }));

    expect(await countImportStatements(backup)).toBeLessThanOrEqual(100);
  });

  it('leaves every table unchanged when any one statement fails', async () => {
    const backup = buildBackup({
      ...SAMPLE_JOURNAL,
      settings: { ...DEFAULT_SETTINGS, theme: 'dark' },
    });
    const statementCount = await countImportStatements(backup);
    await runImport(buildBackup(generateJournal({ readingCount: 60, seed: 1, today })));
    const expectedTables = await database.runQuery(readAllTables);

    expect(statementCount).toBeGreaterThan(20);
    for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
      injectFailure(statementIndex);
      await expect(runImport(backup)).rejects.toThrow('injected failure');
      expect(await database.runQuery(readAllTables)).toEqual(expectedTables);
    }
  });
});
