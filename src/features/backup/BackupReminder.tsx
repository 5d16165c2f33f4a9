import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { hasReachedUnexportedThreshold } from '@/db/unexportedReadings';
import { isBackupReminderSuppressed } from '@/domain/backupReminder';
import { commitAppState } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { useClockState, useInstallationState } from '@/state/storeHooks';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';
import { useDateFormatter } from '@/state/useDateFormatter';
import { useRetryableAction } from '@/state/useRetryableAction';

import { useLastExportDate } from './useLastExportDate';

/** Suggests an export. It is optional content, so it renders nothing when its query fails. */
export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatDate = useDateFormatter();
  const { now } = useClockState();
  const installation = useInstallationState();
  const lastExportDate = useLastExportDate();
  const { data: hasReachedThreshold } = useDatabaseQuery(
    ['unexportedThreshold', installation.lastExportedAt],
    (executor) => hasReachedUnexportedThreshold(executor, installation.lastExportedAt),
  );
  const dismissReminder = useRetryableAction(() =>
    commitAppState(runtime, 'installation', { backupReminderDismissedAt: now.toISOString() }),
  );

  if (!hasReachedThreshold || isBackupReminderSuppressed(installation, now)) return null;
  return (
    <Notice
      icon="archive-outline"
      title={t('backup.reminder.title')}
      message={
        lastExportDate === null
          ? t('backup.reminder.neverExported')
          : t('backup.reminder.outdated', { date: formatDate(lastExportDate, 'dayMonth') })
      }
      actions={[
        { label: t('backup.reminder.action'), onPress: () => router.navigate('/backup') },
        { label: t('common.notNow'), onPress: dismissReminder.run },
      ]}
    />
  );
}
