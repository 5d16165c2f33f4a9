import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewItem } from '@/domain/review';

import { ReviewHero } from '../ReviewHero';
import { useScheduleText } from '../useScheduleText';

type Props = {
  items: readonly ReviewItem[];
  hasDueItems: boolean;
};

export function ReviewStatusCard({ items, hasDueItems }: Props): ReactNode {
  const { t } = useTranslation();
  const scheduleText = useScheduleText(items);

  return (
    <ReviewHero
      runeId="kenaz"
      overline={t('review.list.overline')}
      title={hasDueItems ? scheduleText : t('review.list.nothingDue')}
      message={hasDueItems ? t('review.list.instruction') : scheduleText}
    />
  );
}
