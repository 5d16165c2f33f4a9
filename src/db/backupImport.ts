import type { Backup, JournalData } from '@/domain/backup';
import type { DailyRune } from '@/domain/dailyRune';
import type { LocalDate } from '@/domain/localDate';
import type { FollowUp } from '@/domain/reading';
import type { SqlValue } from '@/services/sqlConnection';

import { getAppState, updateAppState } from './appStateRepository';
import {
  buildActivityEventRow,
  buildComparisonRow,
  buildDailyRuneRow,
  buildFollowUpRow,
  buildPracticeProgressRow,
  buildReadingRow,
  buildReadingTagRows,
  buildReviewItemRow,
  buildReviewSessionRow,
  buildRuneNoteRow,
  buildSearchTextRow,
  buildTagRows,
} from './backupRows';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './sqlExecutor';
import { buildStoneRows } from './stoneRows';

const READINGS_PER_BATCH = 500;

/** Receives the fraction of the readings that is inserted, above 0 and up to 1. */
type ProgressListener = (fraction: number) => void;

type ImportOptions = {
  today: LocalDate;
  hasReminderPermission: boolean;
  onProgress?: ProgressListener;
};

/** Replaces the journal and the settings with those of `backup`. Call it in a transaction. */
export async function importBackup(
  executor: SqlExecutor,
  backup: Backup,
  { today, hasReminderPermission, onProgress }: ImportOptions,
): Promise<void> {
  await replaceJournalData(executor, backup, today, onProgress);

  const { settings } = backup;
  const storedSettings = await getAppState(executor, 'settings');
  await updateAppState(executor, 'settings', {
    ...settings,
    reminderOn: settings.reminderOn && hasReminderPermission,
    reversalsEnabled: settings.reversalsEnabled ?? storedSettings.reversalsEnabled,
    hapticsEnabled: settings.hapticsEnabled ?? storedSettings.hapticsEnabled,
  });
}

/**
 * Replaces each stored collection that `data` has. The daily rune of `today` stays unless `data`
 * has one for that date. `app_state` and `draw_counters` do not change. Call it in a transaction.
 */
export async function replaceJournalData(
  executor: SqlExecutor,
  data: JournalData,
  today: LocalDate,
  onProgress?: ProgressListener,
): Promise<void> {
  const { reviewItems, practiceProgress, reviewSessions, runeNotes, dailyRunes } = data;
  await replaceRows(executor, 'review_items', reviewItems.map(buildReviewItemRow));
  await replaceRows(executor, 'practice_progress', practiceProgress.map(buildPracticeProgressRow));
  if (reviewSessions !== undefined) {
    await replaceRows(executor, 'review_sessions', reviewSessions.map(buildReviewSessionRow));
  }
  if (runeNotes !== undefined) {
    await replaceRows(executor, 'rune_notes', runeNotes.map(buildRuneNoteRow));
  }
  if (dailyRunes !== undefined) await replaceDailyRunes(executor, dailyRunes, today);

  await executor.execAsync('DELETE FROM activity_events');
  // The schema cascades to the stones, tags, follow-ups and comparisons.
  await executor.execAsync('DELETE FROM readings');
  await insertRows(executor, 'activity_events', data.activity.map(buildActivityEventRow));
  await insertReadings(executor, data, onProgress);
  await insertRows(executor, 'follow_ups', data.followUps.map(buildFollowUpRow));
  await insertRows(executor, 'comparisons', data.comparisons.map(buildComparisonRow));
}

/** `tableName` is interpolated: pass a literal only. */
async function replaceRows(
  executor: SqlExecutor,
  tableName: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  await executor.execAsync(`DELETE FROM ${tableName}`);
  await insertRows(executor, tableName, rows);
}

async function replaceDailyRunes(
  executor: SqlExecutor,
  dailyRunes: readonly DailyRune[],
  today: LocalDate,
): Promise<void> {
  const retainedDate = dailyRunes.some(({ localDate }) => localDate === today) ? null : today;
  await executor.runAsync('DELETE FROM daily_runes WHERE local_date IS NOT ?', [retainedDate]);
  await insertRows(executor, 'daily_runes', dailyRunes.map(buildDailyRuneRow));
}

async function insertReadings(
  executor: SqlExecutor,
  { readings, followUps }: JournalData,
  onProgress?: ProgressListener,
): Promise<void> {
  const followUpsByReadingId = groupFollowUpsByReadingId(followUps);
  await insertRows(executor, 'tags', buildTagRows(readings));

  for (let startIndex = 0; startIndex < readings.length; startIndex += READINGS_PER_BATCH) {
    const batch = readings.slice(startIndex, startIndex + READINGS_PER_BATCH);
    const searchTextRows = batch.map((reading) =>
      buildSearchTextRow(reading, followUpsByReadingId.get(reading.id) ?? []),
    );
    const stoneRows = batch.flatMap((reading) => buildStoneRows(reading.id, reading.stones));
    await insertRows(executor, 'readings', batch.map(buildReadingRow));
    await insertRows(executor, 'search_texts', searchTextRows);
    await insertRows(executor, 'stones', stoneRows);
    await insertRows(executor, 'reading_tags', batch.flatMap(buildReadingTagRows));
    onProgress?.((startIndex + batch.length) / readings.length);
  }
}

function groupFollowUpsByReadingId(followUps: readonly FollowUp[]): Map<string, FollowUp[]> {
  const followUpsByReadingId = new Map<string, FollowUp[]>();
  for (const followUp of followUps) {
    const group = followUpsByReadingId.get(followUp.readingId) ?? [];
    group.push(followUp);
    followUpsByReadingId.set(followUp.readingId, group);
  }
  return followUpsByReadingId;
}
