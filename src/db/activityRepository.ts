import type { ActivityType } from '@/domain/activity';
import type { WriteContext } from '@/domain/writeContext';

import type { SqlExecutor } from './sqlExecutor';

type NewActivity = {
  type: ActivityType;
  refId: string;
  stepIndex?: number;
};

/** Records an event on `context.localDate`, unless that day already has the same event. */
export async function recordActivity(
  executor: SqlExecutor,
  { type, refId, stepIndex }: NewActivity,
  context: WriteContext,
): Promise<void> {
  await executor.runAsync(
    `INSERT INTO activity_events (id, local_date, type, ref_id, step_index)
     SELECT ?1, ?2, ?3, ?4, ?5
     WHERE NOT EXISTS (
       SELECT 1 FROM activity_events
       WHERE local_date = ?2 AND type = ?3 AND ref_id = ?4 AND step_index IS ?5
     )`,
    [context.createId(), context.localDate, type, refId, stepIndex ?? null],
  );
}
