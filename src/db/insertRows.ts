import type { SqlValue } from '@/services/sqlConnection';

import type { SqlExecutor } from './sqlExecutor';

// With up to 65 columns, a statement stays under SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 500;

/**
 * Inserts `rows` with multi-row statements. Every row has the same keys in the same order, and
 * they are the column names. `tableName` and the keys are interpolated: pass literals only.
 */
export async function insertRows(
  executor: SqlExecutor,
  tableName: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  const columnNames = Object.keys(rows[0] ?? {});
  const rowPlaceholder = `(${columnNames.map(() => '?').join(', ')})`;

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    await executor.runAsync(
      `INSERT INTO ${tableName} (${columnNames.join(', ')})
       VALUES ${batch.map(() => rowPlaceholder).join(', ')}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}
