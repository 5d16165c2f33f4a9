import type { LocalDate } from '@/domain/localDate';
import type { JournalFilter, Reading } from '@/domain/reading';
import type { RuneId } from '@/domain/rune';

import { DRAFT_ID_SUBQUERY } from './draftIdSubquery';
import { buildJournalQuery, type JournalCursor } from './journalQuery';
import { buildPage, PAGE_SIZE, type Page } from './page';
import { parseReadingRow, READING_COLUMNS, type ReadingRow } from './readingRow';
import { selectCount, type SqlExecutor } from './sqlExecutor';

export type JournalEntry = Reading & { followUpCount: number };

/** Lists the saved readings that match `filter`, newest first. A null `cursor` gives the first page. */
export async function listJournalPage(
  executor: SqlExecutor,
  filter: JournalFilter,
  cursor: JournalCursor | null,
  pageSize: number = PAGE_SIZE,
): Promise<Page<JournalEntry, JournalCursor>> {
  const query = buildJournalQuery(filter, cursor);
  const rows = await executor.getAllAsync<ReadingRow & { followUpCount: number }>(
    `SELECT ${READING_COLUMNS},
       (SELECT count(*) FROM follow_ups WHERE reading_id = readings.id) AS followUpCount
     ${query.sql} LIMIT ?`,
    [...query.parameters, pageSize + 1],
  );
  const entries = rows.map(({ followUpCount, ...row }) => ({
    ...parseReadingRow(row),
    followUpCount,
  }));
  return buildPage(
    entries,
    ({ localDate, createdAt, id }) => ({ localDate, createdAt, id }),
    pageSize,
  );
}

// The two counts subtract the draft, because a filter on `status` would read every counted row.

export function countSavedReadings(executor: SqlExecutor): Promise<number> {
  return selectCount(
    executor,
    `SELECT (SELECT count(*) FROM readings)
       - (SELECT count(*) FROM readings WHERE status = 'in_progress') AS count`,
    [],
  );
}

export function countSavedReadingsWithRune(executor: SqlExecutor, runeId: RuneId): Promise<number> {
  return selectCount(
    executor,
    `SELECT (SELECT count(*) FROM stones WHERE rune_id = ?1) - (
       SELECT count(*) FROM stones
       WHERE rune_id = ?1 AND reading_id = ${DRAFT_ID_SUBQUERY}
     ) AS count`,
    [runeId],
  );
}

/** Finds the latest reading with the month and day of `today` in an earlier year. */
export async function findAnniversaryReading(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<Reading | null> {
  const row = await executor.getFirstAsync<ReadingRow>(
    `SELECT ${READING_COLUMNS} FROM readings
     WHERE substr(local_date, 6) = substr(?1, 6) AND local_date < ?1 AND status = 'saved'
     ORDER BY local_date DESC, created_at DESC LIMIT 1`,
    [today],
  );
  return row === null ? null : parseReadingRow(row);
}
