import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';
import { useThemeColors } from '@/theme/themeContext';

type Props = {
  label: string;
  /** Called after the pending saves are stored, so that it reads the latest text. */
  onShare: () => Promise<void>;
};

export function SharePdfButton({ label, onShare }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { autosaveQueue } = useRuntime();

  const { run, isPending } = useRetryableAction(async () => {
    const isSaved = await autosaveQueue.flushAllSaves();
    if (!isSaved) throw new Error('flushAllSaves failed, so the document would omit pending text');
    await onShare();
  }, t('pdf.failed'));
  useAnnouncement(isPending ? t('pdf.preparing') : null);

  return (
    <Touchable
      label={label}
      onPress={run}
      disabled={isPending}
      aria-busy={isPending}
      className="h-11 w-11 items-center justify-center"
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="export-variant" color="text" />
      )}
    </Touchable>
  );
}
