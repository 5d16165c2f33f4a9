import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Dialog } from '@/components/overlays/Dialog';
import { eraseJournal } from '@/features/backup';
import { useRuntime } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';
import { useRetryableAction } from '@/state/useRetryableAction';
import { useThemeColors } from '@/theme/themeContext';

export function EraseJournalRow(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const colors = useThemeColors();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmErase = useRetryableAction(async () => {
    await eraseJournal(runtime);
    showSnackbar(runtime, { message: t('settings.erase.done') });
  }, t('settings.erase.failed'));

  return (
    <>
      <ListRow
        leading={<IconCircle icon="trash-can-outline" isDestructive />}
        title={t('settings.erase.title')}
        titleColor="error"
        subtitle={t('settings.erase.summary')}
        trailing={confirmErase.isPending && <ActivityIndicator aria-hidden color={colors.error} />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('settings.erase.question')}
          message={`${t('settings.erase.message')} ${t('common.irreversible')}`}
          actions={[
            { label: t('settings.erase.confirm'), isDestructive: true, onPress: confirmErase.run },
            { label: t('settings.erase.exportFirst'), onPress: () => router.navigate('/backup') },
          ]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
