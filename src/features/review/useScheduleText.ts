import { useTranslation } from 'react-i18next';

import type { ReviewItem } from '@/domain/review';
import { countDaysUntilDue, filterDueItems } from '@/domain/reviewSchedule';
import { useToday } from '@/state/storeHooks';

/** Returns how many of `items` are due or, when none is, when the next is. `items` is not empty. */
export function useScheduleText(items: readonly ReviewItem[]): string {
  const { t } = useTranslation();
  const today = useToday();
  const dueCount = filterDueItems(items, today).length;

  if (dueCount > 0) return t('review.dueCount', { count: dueCount });
  const dayCounts = items.map((item) => countDaysUntilDue(item, today));
  return t('review.nextReview', { count: Math.min(...dayCounts) });
}
