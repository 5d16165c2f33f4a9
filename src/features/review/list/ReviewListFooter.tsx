import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { goToTab } from '@/components/navigation';
import type { ReviewItem } from '@/domain/review';
import { filterDueItems } from '@/domain/reviewSchedule';
import { useToday } from '@/state/storeHooks';

type Props = {
  items: readonly ReviewItem[];
  onAddAett: () => void;
};

function openFullSession(): void {
  router.navigate({ pathname: '/review/session', params: { scope: 'all' } });
}

export function ReviewListFooter({ items, onAddAett }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const dueCount = filterDueItems(items, today).length;

  if (items.length === 0) {
    return (
      <>
        <Button label={t('review.aett.add')} onPress={onAddAett} />
        <Button
          variant="tonal"
          label={t('review.empty.openLibrary')}
          onPress={() => goToTab('/library')}
        />
      </>
    );
  }
  if (dueCount === 0) {
    return <Button label={t('review.list.practiseEarly')} onPress={openFullSession} />;
  }
  return (
    <>
      <Button label={t('review.list.start')} onPress={() => router.navigate('/review/session')} />
      {dueCount < items.length && (
        <Button
          variant="text"
          label={t('review.list.practiseAll')}
          onPress={openFullSession}
          className="-mb-2 -mt-1"
        />
      )}
    </>
  );
}
