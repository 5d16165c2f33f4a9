import type { DateRange, LocalDate, Timestamp } from './localDate';
import type { OrientedRune, RuneId } from './rune';
import type { SpreadId } from './spread';
import type { WriteContext } from './writeContext';

export const MAX_QUESTION_LENGTH = 500;

const LONG_QUESTION_LENGTH = 120;

export const CAST_MODES = ['digital', 'physical'] as const;

export type CastMode = (typeof CAST_MODES)[number];

export const READING_STATUSES = ['in_progress', 'saved'] as const;

export type Stone = OrientedRune & {
  positionIndex: number;
  note: string | null;
};

export type Reading = {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** The day that the reading belongs to, in every time zone. */
  localDate: LocalDate;
  spreadId: SpreadId;
  mode: CastMode;
  status: (typeof READING_STATUSES)[number];
  question: string | null;
  /** Sorted by `positionIndex`. A saved reading has one for each position of its spread. */
  stones: Stone[];
  reflection: string | null;
  /** Tag labels, in the order in which they were added. */
  tags: string[];
  revisitOn: LocalDate | null;
  revisitDone: boolean;
};

export type FollowUp = {
  id: string;
  readingId: string;
  createdAt: Timestamp;
  localDate: LocalDate;
  text: string;
};

/** The criteria combine with AND. A null criterion matches every reading. */
export type JournalFilter = {
  searchQuery: string;
  tag: string | null;
  spreadId: SpreadId | null;
  runeId: RuneId | null;
  dateRange: DateRange | null;
};

export const EMPTY_JOURNAL_FILTER: JournalFilter = {
  searchQuery: '',
  tag: null,
  spreadId: null,
  runeId: null,
  dateRange: null,
};

/** Returns true when the revisit is not done and `revisitOn` is `today` or earlier. */
export function isRevisitDue(reading: Reading, today: LocalDate): boolean {
  return reading.revisitOn !== null && !reading.revisitDone && reading.revisitOn <= today;
}

export function findStone(stones: readonly Stone[], positionIndex: number): Stone | undefined {
  return stones.find((stone) => stone.positionIndex === positionIndex);
}

/** Returns true when `question` is too long to set in a heading size. */
export function isLongQuestion(question: string): boolean {
  return question.length > LONG_QUESTION_LENGTH;
}

export function createFollowUp(readingId: string, context: WriteContext): FollowUp {
  return {
    id: context.createId(),
    readingId,
    createdAt: context.timestamp,
    localDate: context.localDate,
    text: '',
  };
}
