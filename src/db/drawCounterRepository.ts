import type { LocalDate } from '@/domain/localDate';

import { selectCount, type SqlExecutor } from './sqlExecutor';

export function getDigitalDrawCount(executor: SqlExecutor, localDate: LocalDate): Promise<number> {
  return selectCount(
    executor,
    'SELECT digital_draw_count AS count FROM draw_counters WHERE local_date = ?',
    [localDate],
  );
}

export async function incrementDigitalDrawCount(
  executor: SqlExecutor,
  localDate: LocalDate,
): Promise<void> {
  await executor.runAsync(
    `INSERT INTO draw_counters (local_date, digital_draw_count) VALUES (?, 1)
     ON CONFLICT (local_date) DO UPDATE SET digital_draw_count = digital_draw_count + 1`,
    [localDate],
  );
}
