import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

type Props = {
  itemCount: number;
  dueCount: number;
};

function openFullSession(): void {
  router.navigate({ pathname: '/review/session', params: { scope: 'all' } });
}

export function StartButtons({ itemCount, dueCount }: Props): ReactNode {
  const { t } = useTranslation();

  if (dueCount === 0) {
    return <Button label={t('review.list.practiseEarly')} onPress={openFullSession} />;
  }
  return (
    <>
      <Button label={t('review.list.start')} onPress={() => router.navigate('/review/session')} />
      {dueCount < itemCount && (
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
