import type { ActivityEvent } from '@/domain/activity';
import type { Comparison } from '@/domain/comparison';
import type { DailyRune } from '@/domain/dailyRune';
import type { PracticeProgress } from '@/domain/practice';
import type { FollowUp, Reading } from '@/domain/reading';
import type { ReviewItem, ReviewSession } from '@/domain/review';
import type { RuneNote } from '@/domain/runeNote';
import { getTagKey } from '@/domain/tag';
import { normalizeForSearch } from '@/domain/text';
import type { SqlValue } from '@/services/sqlConnection';

import { buildSearchColumns } from './searchText';

type TableRow = Record<string, SqlValue>;

export function buildReadingRow(reading: Reading): TableRow {
  return {
    id: reading.id,
    created_at: reading.createdAt,
    updated_at: reading.updatedAt,
    local_date: reading.localDate,
    spread_id: reading.spreadId,
    mode: reading.mode,
    status: reading.status,
    revisit_on: reading.revisitOn,
    revisit_done: Number(reading.revisitDone),
    question: reading.question,
    reflection: reading.reflection,
  };
}

/** `followUps` are those of `reading`. */
export function buildSearchTextRow(reading: Reading, followUps: readonly FollowUp[]): TableRow {
  return {
    local_date: reading.localDate,
    created_at: reading.createdAt,
    reading_id: reading.id,
    ...buildSearchColumns([
      reading.question,
      reading.reflection,
      ...reading.stones.map((stone) => stone.note),
      ...followUps.map((followUp) => followUp.text),
    ]),
  };
}

/** Returns one row for each distinct tag of `readings`, with its first spelling. */
export function buildTagRows(readings: readonly Reading[]): TableRow[] {
  const rowsByTagKey = new Map<string, TableRow>();
  for (const label of new Set(readings.flatMap((reading) => reading.tags))) {
    const tagKey = getTagKey(label);
    if (rowsByTagKey.has(tagKey)) continue;
    rowsByTagKey.set(tagKey, { tag_key: tagKey, label, search_text: normalizeForSearch(label) });
  }
  return [...rowsByTagKey.values()];
}

export function buildReadingTagRows(reading: Reading): TableRow[] {
  return reading.tags.map((label, sortIndex) => ({
    reading_id: reading.id,
    tag_key: getTagKey(label),
    sort_index: sortIndex,
    local_date: reading.localDate,
    created_at: reading.createdAt,
  }));
}

export function buildFollowUpRow(followUp: FollowUp): TableRow {
  return {
    id: followUp.id,
    reading_id: followUp.readingId,
    created_at: followUp.createdAt,
    local_date: followUp.localDate,
    text: followUp.text,
  };
}

export function buildComparisonRow(comparison: Comparison): TableRow {
  return {
    id: comparison.id,
    reading_a_id: comparison.readingAId,
    reading_b_id: comparison.readingBId,
    created_at: comparison.createdAt,
    note: comparison.note,
  };
}

export function buildReviewItemRow(item: ReviewItem): TableRow {
  return {
    rune_id: item.runeId,
    facet: item.facet,
    added_at: item.addedAt,
    last_result: item.lastResult,
    last_reviewed_at: item.lastReviewedAt,
    interval_days: item.intervalDays,
    due_date: item.dueDate,
  };
}

export function buildReviewSessionRow(session: ReviewSession): TableRow {
  return { id: session.id, known_count: session.knownCount, total_count: session.totalCount };
}

export function buildPracticeProgressRow(progress: PracticeProgress): TableRow {
  return {
    practice_id: progress.practiceId,
    current_step: progress.currentStep,
    completed: Number(progress.completed),
    updated_at: progress.updatedAt,
    step_answers_json: JSON.stringify(progress.stepAnswers),
  };
}

export function buildActivityEventRow(event: ActivityEvent): TableRow {
  return {
    id: event.id,
    local_date: event.localDate,
    type: event.type,
    ref_id: event.refId,
    step_index: event.stepIndex,
  };
}

export function buildDailyRuneRow(dailyRune: DailyRune): TableRow {
  return {
    local_date: dailyRune.localDate,
    rune_id: dailyRune.runeId,
    reversed: Number(dailyRune.reversed),
    note: dailyRune.note,
  };
}

export function buildRuneNoteRow(note: RuneNote): TableRow {
  return { rune_id: note.runeId, updated_at: note.updatedAt, text: note.text };
}
