import { addToLocalDate, countDaysBetween, type LocalDate } from './localDate';
import type { ReviewItem, ReviewResult } from './review';
import type { WriteContext } from './writeContext';

const LONGEST_INTERVAL_DAYS = 30;

export const REVIEW_INTERVALS_DAYS = [1, 3, 7, 14, LONGEST_INTERVAL_DAYS];

function isDue(item: ReviewItem, today: LocalDate): boolean {
  return item.dueDate <= today;
}

/** Returns the items whose `dueDate` is `today` or earlier. */
export function filterDueItems(items: readonly ReviewItem[], today: LocalDate): ReviewItem[] {
  return items.filter((item) => isDue(item, today));
}

/** Returns 0 for an item that is due or overdue. */
export function countDaysUntilDue(item: ReviewItem, today: LocalDate): number {
  return Math.max(0, countDaysBetween(today, item.dueDate));
}

/**
 * Reschedules `item`. A miss resets `intervalDays` and makes the item due. A known item moves to
 * the next interval only when it is due, so early practice never postpones a review.
 */
export function applyReviewResult(
  item: ReviewItem,
  result: ReviewResult,
  { timestamp, localDate }: WriteContext,
): ReviewItem {
  const reviewedItem = { ...item, lastResult: result, lastReviewedAt: timestamp };
  if (result === 'missed') return { ...reviewedItem, intervalDays: 0, dueDate: localDate };
  if (!isDue(item, localDate)) return reviewedItem;

  const intervalDays =
    REVIEW_INTERVALS_DAYS.find((dayCount) => dayCount > item.intervalDays) ?? LONGEST_INTERVAL_DAYS;
  const dueDate = addToLocalDate(localDate, { days: intervalDays });
  return { ...reviewedItem, intervalDays, dueDate };
}
