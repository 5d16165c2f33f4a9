import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewItem } from '@/domain/review';
import { filterDueItems } from '@/domain/reviewSchedule';
import { useToday } from '@/state/storeHooks';

import { ReviewHero } from '../ReviewHero';
import { useScheduleText } from '../useScheduleText';

type Props = {
  items: readonly ReviewItem[];
};

export function ReviewStatusCard({ items }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const scheduleText = useScheduleText(items);
  const hasDueItems = filterDueItems(items, today).length > 0;

  return (
    <ReviewHero
      runeId="ansuz"
      overline={t('review.list.overline')}
      title={hasDueItems ? scheduleText : t('review.list.nothingDue')}
      message={hasDueItems ? t('review.list.instruction') : scheduleText}
    />
  );
}
