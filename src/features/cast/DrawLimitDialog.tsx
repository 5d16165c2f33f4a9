import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/overlays/Dialog';
import { FREE_DAILY_DRAW_LIMIT } from '@/domain/cast';

type Props = {
  onClose: () => void;
};

export function DrawLimitDialog({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('cast.limit.title')}
      message={t('cast.limit.message', { limit: FREE_DAILY_DRAW_LIMIT })}
      cancelLabel={t('common.notNow')}
      actions={[{ label: t('common.seePlans'), onPress: () => router.navigate('/plans') }]}
      onClose={onClose}
    />
  );
}
