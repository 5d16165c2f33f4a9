import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/overlays/Dialog';
import type { TagUsage } from '@/domain/tag';

type Props = {
  tag: TagUsage;
  targetTag: TagUsage;
  onConfirm: () => void;
  onClose: () => void;
};

export function MergeTagsDialog({ tag, targetTag, onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const message = t('tags.merge.message', {
    count: tag.readingCount,
    tag: tag.label,
    targetTag: targetTag.label,
  });

  return (
    <Dialog
      title={t('tags.merge.title')}
      message={`${message} ${t('common.irreversible')}`}
      actions={[{ label: t('tags.merge.confirm'), isDestructive: true, onPress: onConfirm }]}
      onClose={onClose}
    />
  );
}
