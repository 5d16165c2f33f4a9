import type { JournalFilter, Reading } from '@/domain/reading';
import { getTagKey } from '@/domain/tag';
import { parseSearchTerms } from '@/domain/text';
import type { SqlValue } from '@/services/sqlConnection';

import { buildSearchCondition } from './searchCondition';
import type { SqlFragment } from './sqlExecutor';

/** The sort key of the last reading of the previous page. */
export type JournalCursor = Pick<Reading, 'localDate' | 'createdAt' | 'id'>;

/** The tables to read, and the indexed columns that give their rows in journal order. */
type JournalSource = {
  tables: string;
  sortColumns: [localDate: string, createdAt: string, id: string];
};

const HAS_RUNE = 'EXISTS (SELECT 1 FROM stones WHERE rune_id = ? AND reading_id = readings.id)';

function getJournalSource(hasTag: boolean, hasSearchTerms: boolean): JournalSource {
  const filterTables: string[] = [];
  if (hasTag) filterTables.push('reading_tags');
  if (hasSearchTerms) filterTables.push('search_texts');

  const [firstTable] = filterTables;
  if (firstTable === undefined) {
    return {
      tables: 'readings',
      sortColumns: ['readings.local_date', 'readings.created_at', 'readings.id'],
    };
  }
  // CROSS JOIN fixes the order of the loops, so `readings` is read only for a matching row.
  const filterJoin = filterTables.join(' NATURAL CROSS JOIN ');
  return {
    tables: `${filterJoin} CROSS JOIN readings ON readings.id = ${firstTable}.reading_id`,
    sortColumns: [
      `${firstTable}.local_date`,
      `${firstTable}.created_at`,
      `${firstTable}.reading_id`,
    ],
  };
}

/** Builds the FROM, WHERE and ORDER BY clauses for the readings that match `filter` after `cursor`. */
export function buildJournalQuery(
  filter: JournalFilter,
  cursor: JournalCursor | null,
): SqlFragment {
  const terms = parseSearchTerms(filter.searchQuery);
  const { tables, sortColumns } = getJournalSource(filter.tag !== null, terms.length > 0);
  const [dateColumn] = sortColumns;
  const conditions = [`readings.status = 'saved'`];
  const parameters: SqlValue[] = [];

  function addCondition(condition: string, ...values: SqlValue[]): void {
    conditions.push(condition);
    parameters.push(...values);
  }

  if (filter.tag !== null) addCondition('reading_tags.tag_key = ?', getTagKey(filter.tag));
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
  if (terms.length > 0) {
    const searchCondition = buildSearchCondition(terms);
    addCondition(searchCondition.sql, ...searchCondition.parameters);
  }

  const sortOrder = sortColumns.map((column) => `${column} DESC`).join(', ');
  return {
    sql: `FROM ${tables} WHERE ${conditions.join(' AND ')} ORDER BY ${sortOrder}`,
    parameters,
  };
}
