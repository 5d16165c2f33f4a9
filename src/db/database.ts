import type { SqlConnection } from '@/services/sqlConnection';

import { MIGRATIONS } from './migrations';
import type { SqlExecutor } from './sqlExecutor';

// A negative `cache_size` is in KiB. The default of 2 MB is too small for the indexes of an import.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -16000;`;

export type DatabaseTask<Result> = (executor: SqlExecutor) => Promise<Result>;

/** Runs tasks one at a time, in call order. A task that calls these methods deadlocks. */
export type Database = {
  runQuery<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Commits when `task` resolves, and rolls back when it rejects. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
  close(): Promise<void>;
};

export class UnsupportedSchemaVersionError extends Error {
  constructor(schemaVersion: number) {
    super(`user_version ${schemaVersion} is above the supported version ${MIGRATIONS.length}`);
    this.name = 'UnsupportedSchemaVersionError';
  }
}

/** Sets the pragmas of `connection` and migrates it. On failure it closes `connection`. */
export async function initializeDatabase(connection: SqlConnection): Promise<Database> {
  const database = createQueuedDatabase(connection);
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await applyMigrations(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

// expo-sqlite runs async calls on concurrent threads, and its transaction helpers take no lock.
function createQueuedDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = queueTail.then(() => task(connection));
    // The caller receives the rejection through `result`; the queue only needs it settled.
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    runQuery: enqueueTask,
    runTransaction: (task) => enqueueTask((executor) => executeTransaction(executor, task)),
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}

async function executeTransaction<Result>(
  executor: SqlExecutor,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await executor.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(executor);
    await executor.execAsync('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as after SQLITE_FULL. `error` is the cause.
    await executor.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(database: Database): Promise<void> {
  const row = await database.runQuery((executor) =>
    executor.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []),
  );
  let schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) throw new UnsupportedSchemaVersionError(schemaVersion);

  for (const migration of MIGRATIONS.slice(schemaVersion)) {
    schemaVersion += 1;
    await database.runTransaction(async (executor) => {
      await executor.execAsync(migration);
      await executor.execAsync(`PRAGMA user_version = ${schemaVersion}`);
    });
  }
}
