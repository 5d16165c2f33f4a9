import type { SqlConnection, SqlValue } from '@/services/sqlConnection';

/** Runs statements immediately. It is valid only inside the `Database` callback that received it. */
export type SqlExecutor = Omit<SqlConnection, 'closeAsync'>;

export type SqlFragment = {
  sql: string;
  parameters: SqlValue[];
};

/** Runs a query whose single row has a `count` column. Resolves to 0 when there is no row. */
export async function selectCount(
  executor: SqlExecutor,
  sql: string,
  parameters: SqlValue[],
): Promise<number> {
  const row = await executor.getFirstAsync<{ count: number }>(sql, parameters);
  return row?.count ?? 0;
}
