import type { ActivityEvent } from '@/domain/activity';
import { EMPTY_JOURNAL_DATA, type Backup } from '@/domain/backup';
import type { Comparison } from '@/domain/comparison';
import type { DailyRune } from '@/domain/dailyRune';
import type { PracticeProgress } from '@/domain/practice';
import type { ReviewItem, ReviewSession } from '@/domain/review';
import type { RuneNote } from '@/domain/runeNote';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { TEST_LOCAL_DATE, TEST_TIMESTAMP } from './builders';

/** Builds a valid backup in which every collection is empty. */
export function buildBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    version: 1,
    exportedAt: TEST_TIMESTAMP,
    settings: DEFAULT_SETTINGS,
    ...EMPTY_JOURNAL_DATA,
    ...overrides,
  };
}

export function buildComparison(overrides: Partial<Comparison> = {}): Comparison {
  return {
    id: 'comparison-1',
    readingAId: 'reading-1',
    readingBId: 'reading-2',
    note: 'Jera closes both.',
    createdAt: TEST_TIMESTAMP,
    ...overrides,
  };
}

export function buildActivityEvent(overrides: Partial<ActivityEvent> = {}): ActivityEvent {
  return {
    id: 'event-1',
    localDate: TEST_LOCAL_DATE,
    type: 'cast',
    refId: 'reading-1',
    stepIndex: null,
    ...overrides,
  };
}

export function buildReviewItem(overrides: Partial<ReviewItem> = {}): ReviewItem {
  return {
    runeId: 'fehu',
    facet: 'name',
    addedAt: TEST_TIMESTAMP,
    lastResult: 'knew',
    lastReviewedAt: TEST_TIMESTAMP,
    intervalDays: 3,
    dueDate: '2027-01-12',
    ...overrides,
  };
}

export function buildReviewSession(overrides: Partial<ReviewSession> = {}): ReviewSession {
  return { id: 'session-1', knownCount: 4, totalCount: 6, ...overrides };
}

export function buildPracticeProgress(overrides: Partial<PracticeProgress> = {}): PracticeProgress {
  return {
    practiceId: 'rune-study',
    currentStep: 1,
    completed: false,
    stepAnswers: ['It looks like an open beak.'],
    updatedAt: TEST_TIMESTAMP,
    ...overrides,
  };
}

export function buildDailyRune(overrides: Partial<DailyRune> = {}): DailyRune {
  return { localDate: TEST_LOCAL_DATE, runeId: 'fehu', reversed: false, note: null, ...overrides };
}

export function buildRuneNote(overrides: Partial<RuneNote> = {}): RuneNote {
  return { runeId: 'fehu', text: 'What I spend.', updatedAt: TEST_TIMESTAMP, ...overrides };
}
