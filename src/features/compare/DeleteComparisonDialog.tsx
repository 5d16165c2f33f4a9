import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/overlays/Dialog';
import { deleteComparison } from '@/db/comparisonRepository';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';
import { useRetryableAction } from '@/state/useRetryableAction';

type Props = {
  comparisonId: string;
  onClose: () => void;
  onDeleted?: () => void;
};

export function DeleteComparisonDialog({ comparisonId, onClose, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();

  const confirmDelete = useRetryableAction(async () => {
    await commitWrite(runtime, (executor) => deleteComparison(executor, comparisonId));
    showSnackbar(runtime, { message: t('compare.delete.done') });
    onDeleted?.();
  }, t('compare.delete.failed'));

  return (
    <Dialog
      title={t('compare.delete.title')}
      message={t('compare.delete.message')}
      actions={[{ label: t('common.delete'), isDestructive: true, onPress: confirmDelete.run }]}
      onClose={onClose}
    />
  );
}
