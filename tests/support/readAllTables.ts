import type { SqlExecutor } from '@/db/sqlExecutor';

/** Resolves to the rows of every table, by table name. */
export async function readAllTables(executor: SqlExecutor): Promise<Record<string, unknown[]>> {
  const tables = await executor.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`,
    [],
  );
  const rowsByTableName: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    rowsByTableName[name] = await executor.getAllAsync(`SELECT * FROM ${name}`, []);
  }
  return rowsByTableName;
}
