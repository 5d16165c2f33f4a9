import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';

type Props = {
  label: string;
  /** Called after the pending saves are stored, so that it reads the latest text. */
  onShare: () => Promise<void>;
};

export function SharePdfButton({ label, onShare }: Props): ReactNode {
  const { t } = useTranslation();
  const { autosaveQueue } = useRuntime();

  const { run, isPending } = useRetryableAction(async () => {
    const isSaved = await autosaveQueue.flushAllSaves();
    if (!isSaved) throw new Error('flushAllSaves failed, so the document would omit pending text');
    await onShare();
  }, t('pdf.failed'));
  useAnnouncement(isPending ? t('pdf.preparing') : null);

  return (
    <IconButton
      icon="export-variant"
      iconSize={22}
      label={label}
      isBusy={isPending}
      onPress={run}
    />
  );
}
