import type { ActivityEvent } from '@/domain/activity';
import { BACKUP_VERSION, type Backup, type JournalCounts } from '@/domain/backup';
import type { Comparison } from '@/domain/comparison';
import type { DailyRune } from '@/domain/dailyRune';
import type { Timestamp } from '@/domain/localDate';
import type { FollowUp, Reading } from '@/domain/reading';
import type { ReviewSession } from '@/domain/review';

import { getAppState } from './appStateRepository';
import { COMPARISON_COLUMNS } from './comparisonRepository';
import { DAILY_RUNE_COLUMNS, parseDailyRuneRow, type DailyRuneRow } from './dailyRuneRepository';
import { FOLLOW_UP_COLUMNS } from './followUpRepository';
import { countSavedReadings } from './journalRepository';
import { listPracticeProgress } from './practiceRepository';
import { parseReadingRow, READING_COLUMNS, type ReadingRow } from './readingRow';
import { listReviewItems } from './reviewRepository';
import { listRuneNotes } from './runeNoteRepository';
import { selectCount, type SqlExecutor } from './sqlExecutor';

/**
 * Reads the settings and every collection, the draft included. Records are in insertion order,
 * which an import reproduces; daily runes are in date order.
 */
export async function readBackup(
  executor: SqlExecutor,
  exportedAt: Timestamp,
): Promise<Required<Backup>> {
  return {
    version: BACKUP_VERSION,
    exportedAt,
    settings: await getAppState(executor, 'settings'),
    readings: await selectReadings(executor),
    followUps: await selectFollowUps(executor),
    reviewItems: await listReviewItems(executor),
    practiceProgress: await listPracticeProgress(executor),
    comparisons: await selectComparisons(executor),
    activity: await selectActivityEvents(executor),
    dailyRunes: await selectDailyRunes(executor),
    runeNotes: await listRuneNotes(executor),
    reviewSessions: await selectReviewSessions(executor),
  };
}

export async function countStoredRecords(executor: SqlExecutor): Promise<JournalCounts> {
  return {
    readingCount: await countSavedReadings(executor),
    followUpCount: await selectCount(executor, 'SELECT count(*) AS count FROM follow_ups', []),
    comparisonCount: await selectCount(executor, 'SELECT count(*) AS count FROM comparisons', []),
    reviewItemCount: await selectCount(executor, 'SELECT count(*) AS count FROM review_items', []),
  };
}

async function selectReadings(executor: SqlExecutor): Promise<Reading[]> {
  const rows = await executor.getAllAsync<ReadingRow>(
    `SELECT ${READING_COLUMNS} FROM readings ORDER BY rowid`,
    [],
  );
  return rows.map(parseReadingRow);
}

function selectFollowUps(executor: SqlExecutor): Promise<FollowUp[]> {
  return executor.getAllAsync(`SELECT ${FOLLOW_UP_COLUMNS} FROM follow_ups ORDER BY rowid`, []);
}

function selectComparisons(executor: SqlExecutor): Promise<Comparison[]> {
  return executor.getAllAsync(`SELECT ${COMPARISON_COLUMNS} FROM comparisons ORDER BY rowid`, []);
}

function selectActivityEvents(executor: SqlExecutor): Promise<ActivityEvent[]> {
  return executor.getAllAsync(
    `SELECT id, local_date AS localDate, type, ref_id AS refId, step_index AS stepIndex
     FROM activity_events ORDER BY rowid`,
    [],
  );
}

async function selectDailyRunes(executor: SqlExecutor): Promise<DailyRune[]> {
  const rows = await executor.getAllAsync<DailyRuneRow>(
    `SELECT ${DAILY_RUNE_COLUMNS} FROM daily_runes ORDER BY local_date`,
    [],
  );
  return rows.map(parseDailyRuneRow);
}

function selectReviewSessions(executor: SqlExecutor): Promise<ReviewSession[]> {
  return executor.getAllAsync(
    `SELECT id, known_count AS knownCount, total_count AS totalCount
     FROM review_sessions ORDER BY rowid`,
    [],
  );
}
