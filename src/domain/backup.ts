import type { ActivityEvent } from './activity';
import type { Comparison } from './comparison';
import type { DailyRune } from './dailyRune';
import type { Timestamp } from './localDate';
import type { PracticeProgress } from './practice';
import type { FollowUp, Reading } from './reading';
import type { ReviewItem, ReviewSession } from './review';
import type { RuneNote } from './runeNote';
import type { Settings } from './settings';

export const BACKUP_VERSION = 1;

export const MAX_BACKUP_BYTE_COUNT = 100_000_000;

/** Everything that the user wrote or did. An import leaves an absent collection unchanged. */
export type JournalData = {
  readings: Reading[];
  followUps: FollowUp[];
  reviewItems: ReviewItem[];
  practiceProgress: PracticeProgress[];
  comparisons: Comparison[];
  /** The events of one day are in the order in which they happened. */
  activity: ActivityEvent[];
  dailyRunes?: DailyRune[];
  runeNotes?: RuneNote[];
  reviewSessions?: ReviewSession[];
};

export type CollectionName = keyof JournalData;

export const EMPTY_JOURNAL_DATA: Required<JournalData> = {
  readings: [],
  followUps: [],
  reviewItems: [],
  practiceProgress: [],
  comparisons: [],
  activity: [],
  dailyRunes: [],
  runeNotes: [],
  reviewSessions: [],
};

type OptionalSettingName = 'reversalsEnabled' | 'hapticsEnabled';

/** An import leaves an absent setting unchanged. */
export type BackupSettings = Omit<Settings, OptionalSettingName> &
  Partial<Pick<Settings, OptionalSettingName>>;

export type Backup = JournalData & {
  version: typeof BACKUP_VERSION;
  exportedAt: Timestamp;
  settings: BackupSettings;
};

/** The counts that the user compares before an import. `readingCount` excludes the draft. */
export type JournalCounts = {
  readingCount: number;
  followUpCount: number;
  comparisonCount: number;
  reviewItemCount: number;
};

export function isCollectionName(value: unknown): value is CollectionName {
  return Object.keys(EMPTY_JOURNAL_DATA).some((collectionName) => collectionName === value);
}

export function countJournalRecords(data: JournalData): JournalCounts {
  return {
    readingCount: data.readings.filter((reading) => reading.status === 'saved').length,
    followUpCount: data.followUps.length,
    comparisonCount: data.comparisons.length,
    reviewItemCount: data.reviewItems.length,
  };
}
