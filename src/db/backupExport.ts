import type { ActivityEvent } from '@/domain/activity';
import { BACKUP_VERSION, type Backup, type JournalCounts } from '@/domain/backup';
import type { Comparison } from '@/domain/comparison';
import type { DailyRune } from '@/domain/dailyRune';
import type { Timestamp } from '@/domain/localDate';
import type { PracticeProgress } from '@/domain/practice';
import type { FollowUp, Reading } from '@/domain/reading';
import type { ReviewItem, ReviewSession } from '@/domain/review';

import { getAppState } from './appStateRepository';
import { DAILY_RUNE_COLUMNS, parseDailyRuneRow, type DailyRuneRow } from './dailyRuneRepository';
import { FOLLOW_UP_COLUMNS } from './followUpRepository';
import { countSavedReadings } from './journalRepository';
import { parseReadingRow, READING_COLUMNS, type ReadingRow } from './readingRow';
import { listRuneNotes } from './runeNoteRepository';
import { selectCount, type SqlExecutor } from './sqlExecutor';

type PracticeProgressRow = Omit<PracticeProgress, 'completed' | 'stepAnswers'> & {
  completed: number;
  stepAnswersJson: string;
};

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
    reviewItems: await selectReviewItems(executor),
    practiceProgress: await selectPracticeProgress(executor),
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

function selectReviewItems(executor: SqlExecutor): Promise<ReviewItem[]> {
  return executor.getAllAsync(
    `SELECT rune_id AS runeId, facet, added_at AS addedAt, last_result AS lastResult,
       last_reviewed_at AS lastReviewedAt, interval_days AS intervalDays, due_date AS dueDate
     FROM review_items ORDER BY rowid`,
    [],
  );
}

async function selectPracticeProgress(executor: SqlExecutor): Promise<PracticeProgress[]> {
  const rows = await executor.getAllAsync<PracticeProgressRow>(
    `SELECT practice_id AS practiceId, current_step AS currentStep, completed,
       updated_at AS updatedAt, step_answers_json AS stepAnswersJson
     FROM practice_progress ORDER BY rowid`,
    [],
  );
  return rows.map(({ stepAnswersJson, ...row }) => ({
    ...row,
    completed: row.completed === 1,
    stepAnswers: JSON.parse(stepAnswersJson),
  }));
}

function selectComparisons(executor: SqlExecutor): Promise<Comparison[]> {
  return executor.getAllAsync(
    `SELECT id, reading_a_id AS readingAId, reading_b_id AS readingBId, note,
       created_at AS createdAt
     FROM comparisons ORDER BY rowid`,
    [],
  );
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
