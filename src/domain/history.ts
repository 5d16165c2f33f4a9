import type { DailyRune } from './dailyRune';
import type { LocalDate } from './localDate';
import type { PracticeId } from './practice';
import type { Reading } from './reading';
import type { ReviewSession } from './review';

export type DailyEventCount = {
  localDate: LocalDate;
  eventCount: number;
};

/** Each list omits the days for which it has nothing. */
export type HistoryMonth = {
  dailyRunes: DailyRune[];
  eventCounts: DailyEventCount[];
};

/** An activity event with the records that its `refId` refers to. */
export type HistoryEvent = { id: string } & (
  | { type: 'cast' | 'journal_edit'; reading: Reading }
  | { type: 'review'; session: ReviewSession | null }
  | { type: 'practice'; practiceId: PracticeId; stepIndex: number | null }
  | { type: 'compare'; comparisonId: string; readings: Reading[] }
);

export type HistoryDay = {
  localDate: LocalDate;
  /** Null when the app was not opened on `localDate`. */
  dailyRune: DailyRune | null;
  /** In the order in which they were recorded. */
  events: HistoryEvent[];
};
