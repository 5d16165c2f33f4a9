import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/overlays/Dialog';
import { deleteAllReviewItems } from '@/db/reviewRepository';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';

export function ClearListButton(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearList = useRetryableAction(() => commitWrite(runtime, deleteAllReviewItems));

  return (
    <>
      <Button
        variant="destructive"
        label={t('review.clear.button')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('review.clear.title')}
          message={t('review.clear.message')}
          actions={[
            { label: t('review.clear.confirm'), isDestructive: true, onPress: clearList.run },
          ]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
