import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { filterDueItems } from '@/domain/reviewSchedule';
import { useToday } from '@/state/storeHooks';

import { useReviewItems } from './useReviewItems';

export function DueReviewBanner(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { data: items = [] } = useReviewItems();
  const dueCount = filterDueItems(items, today).length;

  if (dueCount === 0) return null;
  return (
    <Banner
      icon="cards-outline"
      title={t('review.dueCount', { count: dueCount })}
      subtitle={t('review.banner.subtitle')}
      action={{
        label: t('review.banner.action'),
        onPress: () => router.navigate('/review/session'),
      }}
    />
  );
}
