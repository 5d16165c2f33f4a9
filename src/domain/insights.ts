import { getYearRange, listDates, listMonthStarts } from './calendar';
import type { ChanceFrequency } from './chanceFrequency';
import { getTrailingDateRange, getYear, type DateRange, type LocalDate } from './localDate';
import type { RuneId } from './rune';
import type { SpreadId } from './spread';
import type { TagUsage } from './tag';

export const INSIGHTS_PERIODS = ['thirtyDays', 'year', 'allTime'] as const;

export type InsightsPeriod = (typeof INSIGHTS_PERIODS)[number];

const DAY_COUNTS_BY_PERIOD = { thirtyDays: 30, year: 365 };

/** A period with fewer readings than this is presented as a small sample. */
const SMALL_SAMPLE_THRESHOLD = 20;

export type RuneUsage = { runeId: RuneId; readingCount: number };

export type SpreadUsage = { spreadId: SpreadId; readingCount: number };

/** The readings of the day or month that begins on `startDate`. */
export type TimeBucket = { startDate: LocalDate; readingCount: number };

export type TimeSeries = {
  unit: 'day' | 'month';
  dateRange: DateRange;
  /** Oldest first, without the buckets that have no reading. */
  buckets: TimeBucket[];
};

export type Insights = {
  /** True when there is no saved reading in any period. */
  isJournalEmpty: boolean;
  readingCount: number;
  stoneCount: number;
  /** All 24 runes, in row order. */
  runes: RuneUsage[];
  chanceFrequency: ChanceFrequency;
  timeSeries: TimeSeries;
  topTags: TagUsage[];
  topSpreads: SpreadUsage[];
};

/** Returns the dates of `period`, which end on `today`, or null when it has no limits. */
export function getPeriodRange(period: InsightsPeriod, today: LocalDate): DateRange | null {
  return period === 'allTime' ? null : getTrailingDateRange(today, DAY_COUNTS_BY_PERIOD[period]);
}

/** Returns the range from the first of `buckets` to `today`, or to the last one if that is later. */
export function getAllTimeRange(buckets: readonly TimeBucket[], today: LocalDate): DateRange {
  const lastDate = buckets.at(-1)?.startDate ?? today;
  return {
    startDate: buckets[0]?.startDate ?? today,
    endDate: lastDate > today ? lastDate : today,
  };
}

export function isSmallSample(readingCount: number): boolean {
  return readingCount < SMALL_SAMPLE_THRESHOLD;
}

export function sumReadingCounts(items: readonly { readingCount: number }[]): number {
  return items.reduce((sum, { readingCount }) => sum + readingCount, 0);
}

export function getMaxReadingCount(items: readonly { readingCount: number }[]): number {
  return Math.max(0, ...items.map(({ readingCount }) => readingCount));
}

/** Returns a bucket for every day or month of `dateRange`, including those without readings. */
export function fillBuckets({ unit, dateRange, buckets }: TimeSeries): TimeBucket[] {
  const startDates =
    unit === 'day' ? listDates(dateRange, { days: 1 }) : listMonthStarts(dateRange);
  return startDates.map(
    (startDate) =>
      buckets.find((bucket) => bucket.startDate === startDate) ?? { startDate, readingCount: 0 },
  );
}

/** Returns the 12 monthly buckets of each year that has a reading, newest year first. */
export function groupBucketsByYear(
  monthlyBuckets: TimeBucket[],
): { year: number; buckets: TimeBucket[] }[] {
  const years = new Set(monthlyBuckets.map(({ startDate }) => getYear(startDate)));
  return [...years].reverse().map((year) => ({
    year,
    buckets: fillBuckets({ unit: 'month', dateRange: getYearRange(year), buckets: monthlyBuckets }),
  }));
}
