import BetterSqlite3 from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/services/sqlConnection';

/** better-sqlite3 treats `?1` as a named parameter; expo-sqlite binds it by position. */
function toBindings(sql: string, parameters: SqlValue[]): unknown {
  if (!/\?\d/.test(sql)) return parameters;
  return Object.fromEntries(parameters.map((value, index) => [index + 1, value]));
}

/**
 * Opens `filePath` with better-sqlite3 behind the interface of expo-sqlite.
 * `onStatement` runs before each statement, and fails the statement by throwing.
 */
export function openNodeConnection(
  filePath = ':memory:',
  onStatement?: (sql: string) => void,
): SqlConnection {
  const sqlite = new BetterSqlite3(filePath);
  // expo-sqlite leaves foreign keys off; better-sqlite3 turns them on.
  sqlite.pragma('foreign_keys = OFF');

  async function executeStatement<Result>(sql: string, execute: () => Result): Promise<Result> {
    onStatement?.(sql);
    try {
      return execute();
    } catch (error) {
      // Under Jest, SqliteError extends the Error of another realm, which `toThrow` rejects.
      throw new Error(String(error), { cause: error });
    }
  }

  return {
    execAsync: async (sql) => {
      await executeStatement(sql, () => sqlite.exec(sql));
    },
    runAsync: (sql, parameters) =>
      executeStatement(sql, () => sqlite.prepare(sql).run(toBindings(sql, parameters))),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      executeStatement(sql, () =>
        sqlite.prepare<unknown[], Row>(sql).all(toBindings(sql, parameters)),
      ),
    getFirstAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      executeStatement(
        sql,
        () => sqlite.prepare<unknown[], Row>(sql).get(toBindings(sql, parameters)) ?? null,
      ),
    closeAsync: async () => {
      sqlite.close();
    },
  };
}
