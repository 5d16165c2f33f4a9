import { openNodeConnection } from '@tests/support/nodeConnection';

import { initializeDatabase } from './database';
import { getDigitalDrawCount, incrementDigitalDrawCount } from './drawCounterRepository';

const incrementCount = (executor) => incrementDigitalDrawCount(executor, '2027-01-09');
const getCount = (executor) => getDigitalDrawCount(executor, '2027-01-09');

async function incrementCountThenThrow(executor) {
  await incrementCount(executor);
  throw new Error('injected failure');
}

describe('initializeDatabase', () => {
  it.each(['foreign_keys', 'secure_delete', 'user_version'])('sets %s to 1', async (pragma) => {
    const connection = openNodeConnection();

    await initializeDatabase(connection);

    expect(await connection.getFirstAsync(`PRAGMA ${pragma}`, [])).toEqual({ [pragma]: 1 });
  });

  it('keeps the rows of a database that is already migrated', async () => {
    const connection = openNodeConnection();
    await initializeDatabase(connection);
    await incrementCount(connection);

    await initializeDatabase(connection);

    expect(await getCount(connection)).toBe(1);
  });

  it('rejects a database from a newer release', async () => {
    const connection = openNodeConnection();
    await connection.execAsync('PRAGMA user_version = 99');

    await expect(initializeDatabase(connection)).rejects.toThrow(
      'user_version 99 is above the supported version 1',
    );
  });

  it('rolls back a migration that fails', async () => {
    const connection = { ...openNodeConnection(), closeAsync: async () => undefined };
    await connection.execAsync('CREATE TABLE app_state (conflicting_column)');

    await expect(initializeDatabase(connection)).rejects.toThrow('table app_state already exists');

    expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([
      { name: 'app_state' },
    ]);
  });
});

describe('runTransaction', () => {
  it('hides its writes from a concurrent query when it rolls back', async () => {
    const database = await initializeDatabase(openNodeConnection());

    const [, query] = await Promise.allSettled([
      database.runTransaction(incrementCountThenThrow),
      database.runQuery(getCount),
    ]);

    expect(query).toEqual({ status: 'fulfilled', value: 0 });
  });

  it('commits the transactions that overlap with one that fails', async () => {
    const database = await initializeDatabase(openNodeConnection());

    await Promise.allSettled(
      [incrementCount, incrementCountThenThrow, incrementCount].map(database.runTransaction),
    );

    expect(await database.runQuery(getCount)).toBe(2);
  });

  it('rejects with the original error when SQLite has already rolled back', async () => {
    const database = await initializeDatabase(openNodeConnection());

    const transaction = database.runTransaction(async (executor) => {
      await executor.execAsync('ROLLBACK');
      throw new Error('database or disk is full');
    });

    await expect(transaction).rejects.toThrow('database or disk is full');
  });
});
