import type { Stone } from '@/domain/reading';
import type { SqlValue } from '@/services/sqlConnection';

import { insertRows } from './insertRows';
import type { SqlExecutor } from './sqlExecutor';

export function buildStoneRows(
  readingId: string,
  stones: readonly Stone[],
): Record<string, SqlValue>[] {
  return stones.map((stone) => ({
    reading_id: readingId,
    position_index: stone.positionIndex,
    rune_id: stone.runeId,
    reversed: Number(stone.reversed),
    note: stone.note,
  }));
}

/** Deletes before it inserts, because row-by-row updates of a swap would violate the unique index. */
export async function replaceStoneRows(
  executor: SqlExecutor,
  readingId: string,
  stones: readonly Stone[],
): Promise<void> {
  await executor.runAsync('DELETE FROM stones WHERE reading_id = ?', [readingId]);
  await insertRows(executor, 'stones', buildStoneRows(readingId, stones));
}
