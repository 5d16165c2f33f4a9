import type { JournalFilter, Reading } from '@/domain/reading';
import { getTagKey } from '@/domain/tag';
import { parseSearchTerms } from '@/domain/text';
import type { SqlValue } from '@/services/sqlConnection';

import { buildContainsPattern } from './searchText';

/** The sort key of the last reading of the previous page. */
export type JournalCursor = Pick<Reading, 'localDate' | 'createdAt' | 'id'>;

type SqlFragment = {
  sql: string;
  parameters: SqlValue[];
};

/** The tables to read, and the indexed columns that give their rows in journal order. */
type JournalSource = {
  tables: string;
  sortColumns: [localDate: string, createdAt: string, id: string];
};

const ALL_READINGS: JournalSource = {
  tables: 'readings',
  sortColumns: ['readings.local_date', 'readings.created_at', 'readings.id'],
};

// CROSS JOIN makes SQLite scan reading_tags first, in the order of its index.
const TAGGED_READINGS: JournalSource = {
  tables: 'reading_tags AS tagged CROSS JOIN readings ON readings.id = tagged.reading_id',
  sortColumns: ['tagged.local_date', 'tagged.created_at', 'tagged.reading_id'],
};

const HAS_RUNE = 'EXISTS (SELECT 1 FROM stones WHERE rune_id = ? AND reading_id = readings.id)';

const MATCHES_TERM = `(
  readings.search_text GLOB ?
  OR readings.id IN (
    SELECT reading_id FROM reading_tags
    WHERE tag_key IN (SELECT tag_key FROM tags WHERE tags.search_text GLOB ?)
  )
)`;

/** Builds the FROM, WHERE and ORDER BY clauses for the readings that match `filter` after `cursor`. */
export function buildJournalQuery(
  filter: JournalFilter,
  cursor: JournalCursor | null,
): SqlFragment {
  const { tables, sortColumns } = filter.tag === null ? ALL_READINGS : TAGGED_READINGS;
  const [dateColumn] = sortColumns;
  const conditions = [`readings.status = 'saved'`];
  const parameters: SqlValue[] = [];

  function addCondition(condition: string, ...values: SqlValue[]): void {
    conditions.push(condition);
    parameters.push(...values);
  }

  if (filter.tag !== null) addCondition('tagged.tag_key = ?', getTagKey(filter.tag));
  if (filter.spreadId !== null) addCondition('readings.spread_id = ?', filter.spreadId);
  if (filter.runeId !== null) addCondition(HAS_RUNE, filter.runeId);
  if (filter.dateRange !== null) {
    addCondition(
      `${dateColumn} BETWEEN ? AND ?`,
      filter.dateRange.startDate,
      filter.dateRange.endDate,
    );
  }
  if (cursor !== null) {
    addCondition(
      `(${sortColumns.join(', ')}) < (?, ?, ?)`,
      cursor.localDate,
      cursor.createdAt,
      cursor.id,
    );
  }
  for (const pattern of parseSearchTerms(filter.searchQuery).map(buildContainsPattern)) {
    addCondition(MATCHES_TERM, pattern, pattern);
  }

  const sortOrder = sortColumns.map((column) => `${column} DESC`).join(', ');
  return {
    sql: `FROM ${tables} WHERE ${conditions.join(' AND ')} ORDER BY ${sortOrder}`,
    parameters,
  };
}
