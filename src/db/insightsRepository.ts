import { getSpread } from '@/content/spreadCatalog';
import { computeChanceFrequency } from '@/domain/chanceFrequency';
import {
  getAllTimeRange,
  getPeriodRange,
  sumReadingCounts,
  type Insights,
  type InsightsPeriod,
  type RuneUsage,
  type SpreadUsage,
  type TimeBucket,
  type TimeSeries,
} from '@/domain/insights';
import type { DateRange, LocalDate } from '@/domain/localDate';
import { RUNE_IDS } from '@/domain/rune';
import type { TagUsage } from '@/domain/tag';

import { DRAFT_ID_SUBQUERY } from './draftIdSubquery';
import { countSavedReadings } from './journalRepository';
import type { SqlExecutor } from './sqlExecutor';

const RANKING_LENGTH = 5;

/** Counts the saved readings of `period` by rune, date, tag and spread. */
export async function loadInsights(
  executor: SqlExecutor,
  period: InsightsPeriod,
  today: LocalDate,
): Promise<Insights> {
  const dateRange = getPeriodRange(period, today);
  const unit = period === 'thirtyDays' ? 'day' : 'month';
  const runes = await countReadingsByRune(executor, dateRange);
  const spreads = await countReadingsBySpread(executor, dateRange);
  const buckets = await countReadingsByDate(executor, dateRange, unit);
  const topTags = await listTopTags(executor, dateRange);
  const readingCount = sumReadingCounts(spreads);
  const readingGroups = spreads.map((usage) => ({
    readingCount: usage.readingCount,
    stonesPerReading: getSpread(usage.spreadId).positionCount,
  }));

  return {
    isJournalEmpty: readingCount === 0 && (await countSavedReadings(executor)) === 0,
    readingCount,
    stoneCount: sumReadingCounts(runes),
    runes,
    chanceFrequency: computeChanceFrequency(readingGroups),
    timeSeries: { unit, dateRange: dateRange ?? getAllTimeRange(buckets, today), buckets },
    topTags,
    topSpreads: spreads.slice(0, RANKING_LENGTH),
  };
}

/**
 * Builds the condition that `idColumn` holds the id of a saved reading in `dateRange`. With a null
 * `dateRange` it looks up no reading, so each count is a single scan of an index.
 */
function buildReadingCondition(
  idColumn: 'id' | 'reading_id',
  dateRange: DateRange | null,
): { sql: string; parameters: LocalDate[] } {
  const savedCondition = `${idColumn} IS NOT ${DRAFT_ID_SUBQUERY}`;
  if (dateRange === null) return { sql: savedCondition, parameters: [] };
  return {
    sql: `${savedCondition}
      AND ${idColumn} IN (SELECT id FROM readings WHERE local_date BETWEEN ? AND ?)`,
    parameters: [dateRange.startDate, dateRange.endDate],
  };
}

async function countReadingsByRune(
  executor: SqlExecutor,
  dateRange: DateRange | null,
): Promise<RuneUsage[]> {
  const condition = buildReadingCondition('reading_id', dateRange);
  const rows = await executor.getAllAsync<RuneUsage>(
    `SELECT rune_id AS runeId, count(*) AS readingCount FROM stones
     WHERE ${condition.sql} GROUP BY rune_id`,
    condition.parameters,
  );
  return RUNE_IDS.map(
    (runeId) => rows.find((row) => row.runeId === runeId) ?? { runeId, readingCount: 0 },
  );
}

function countReadingsBySpread(
  executor: SqlExecutor,
  dateRange: DateRange | null,
): Promise<SpreadUsage[]> {
  const condition = buildReadingCondition('id', dateRange);
  return executor.getAllAsync<SpreadUsage>(
    `SELECT spread_id AS spreadId, count(*) AS readingCount FROM readings
     WHERE ${condition.sql} GROUP BY spread_id ORDER BY readingCount DESC, spread_id`,
    condition.parameters,
  );
}

function countReadingsByDate(
  executor: SqlExecutor,
  dateRange: DateRange | null,
  unit: TimeSeries['unit'],
): Promise<TimeBucket[]> {
  const condition = buildReadingCondition('id', dateRange);
  return executor.getAllAsync<TimeBucket>(
    `SELECT date(local_date, ?) AS startDate, count(*) AS readingCount FROM readings
     WHERE ${condition.sql} GROUP BY startDate ORDER BY startDate`,
    [`start of ${unit}`, ...condition.parameters],
  );
}

function listTopTags(executor: SqlExecutor, dateRange: DateRange | null): Promise<TagUsage[]> {
  const condition = buildReadingCondition('reading_id', dateRange);
  return executor.getAllAsync<TagUsage>(
    `SELECT label, readingCount FROM (
       SELECT tag_key, count(*) AS readingCount FROM reading_tags
       WHERE ${condition.sql} GROUP BY tag_key
     ) JOIN tags USING (tag_key)
     ORDER BY readingCount DESC, search_text LIMIT ?`,
    [...condition.parameters, RANKING_LENGTH],
  );
}
