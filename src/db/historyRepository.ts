import type { ActivityEvent } from '@/domain/activity';
import { getMonthRange } from '@/domain/calendar';
import type { DailyEventCount, HistoryDay, HistoryEvent, HistoryMonth } from '@/domain/history';
import type { DateRange, LocalDate } from '@/domain/localDate';
import { isPracticeId } from '@/domain/practice';
import type { Reading } from '@/domain/reading';

import { listDailyRunes } from './dailyRuneRepository';
import { DRAFT_ID_SUBQUERY } from './draftIdSubquery';
import { listReadingsByIds } from './readingRepository';
import type { SqlExecutor } from './sqlExecutor';

/** An event with the columns of its review session or comparison, which are otherwise null. */
type EventRow = Omit<ActivityEvent, 'localDate'> & {
  knownCount: number | null;
  totalCount: number | null;
  readingAId: string | null;
  readingBId: string | null;
};

/** Counts the events by day, omitting days without events. An imported draft can have events; they do not count. */
export function listDailyEventCounts(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<DailyEventCount[]> {
  return executor.getAllAsync<DailyEventCount>(
    `SELECT local_date AS localDate, count(*) AS eventCount FROM activity_events
     WHERE local_date BETWEEN ? AND ? AND ref_id IS NOT ${DRAFT_ID_SUBQUERY}
     GROUP BY local_date ORDER BY local_date`,
    [startDate, endDate],
  );
}

/** Loads the month that contains `localDate`. */
export async function loadHistoryMonth(
  executor: SqlExecutor,
  localDate: LocalDate,
): Promise<HistoryMonth> {
  const monthRange = getMonthRange(localDate);
  return {
    dailyRunes: await listDailyRunes(executor, monthRange),
    eventCounts: await listDailyEventCounts(executor, monthRange),
  };
}

export async function loadHistoryDay(
  executor: SqlExecutor,
  localDate: LocalDate,
): Promise<HistoryDay> {
  const [dailyRune] = await listDailyRunes(executor, { startDate: localDate, endDate: localDate });
  const rows = await listEventRows(executor, localDate);
  const readings = await listReadingsByIds(executor, rows.flatMap(getReadingIds));
  const events = rows.map((row) => parseEventRow(row, readings)).filter((event) => event !== null);
  return { localDate, dailyRune: dailyRune ?? null, events };
}

function listEventRows(executor: SqlExecutor, localDate: LocalDate): Promise<EventRow[]> {
  return executor.getAllAsync<EventRow>(
    `SELECT activity_events.id, type, ref_id AS refId, step_index AS stepIndex,
       known_count AS knownCount, total_count AS totalCount,
       reading_a_id AS readingAId, reading_b_id AS readingBId
     FROM activity_events
     LEFT JOIN review_sessions ON type = 'review' AND review_sessions.id = ref_id
     LEFT JOIN comparisons ON type = 'compare' AND comparisons.id = ref_id
     WHERE local_date = ? ORDER BY activity_events.rowid`,
    [localDate],
  );
}

function getReadingIds({ type, refId, readingAId, readingBId }: EventRow): string[] {
  if (type === 'cast' || type === 'journal_edit') return [refId];
  return [readingAId, readingBId].filter((readingId) => readingId !== null);
}

/** Returns null when `refId` is not the id of a saved reading or a practice, as `type` requires. */
function parseEventRow(row: EventRow, savedReadings: readonly Reading[]): HistoryEvent | null {
  const { id, type, refId, stepIndex, knownCount, totalCount } = row;
  const readings = getReadingIds(row).flatMap((readingId) =>
    savedReadings.filter((reading) => reading.id === readingId),
  );

  switch (type) {
    case 'cast':
    case 'journal_edit': {
      const [reading] = readings;
      return reading === undefined ? null : { id, type, reading };
    }
    case 'review': {
      const hasSession = knownCount !== null && totalCount !== null;
      return { id, type, session: hasSession ? { id: refId, knownCount, totalCount } : null };
    }
    case 'practice':
      return isPracticeId(refId) ? { id, type, practiceId: refId, stepIndex } : null;
    case 'compare':
      return { id, type, comparisonId: refId, readings };
  }
}
