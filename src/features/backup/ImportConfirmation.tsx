import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { QueryView } from '@/components/states/QueryView';
import { useAnnouncement } from '@/components/useAnnouncement';
import { countStoredRecords } from '@/db/backupExport';
import { countJournalRecords, type Backup } from '@/domain/backup';
import { toLocalDate } from '@/domain/localDate';
import { useClockState } from '@/state/storeHooks';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';
import { useDateFormatter } from '@/state/useDateFormatter';

import { CountComparison } from './CountComparison';
import { ExportSection } from './ExportSection';

type Props = {
  backup: Backup;
  fileName: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ImportConfirmation({ backup, fileName, onConfirm, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { timeZone } = useClockState();
  const storedCountsQuery = useDatabaseQuery(['storedRecordCounts'], countStoredRecords);
  const exportDate = toLocalDate(new Date(backup.exportedAt), timeZone);
  useAnnouncement(t('backup.import.confirmation.title'));

  return (
    <Screen
      header={<ScreenHeader title={t('backup.title')} />}
      footer={
        <View className="flex-row flex-wrap items-center justify-center gap-x-2">
          <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
          <Button
            label={t('backup.import.confirmation.confirm')}
            isDisabled={!storedCountsQuery.isSuccess}
            onPress={onConfirm}
            className="grow"
          />
        </View>
      }
    >
      <View className="items-start gap-1">
        <AppText variant="overline" color="accent">
          {t('backup.import.confirmation.exportDate', {
            date: formatDate(exportDate, 'dayMonthYear'),
          })}
        </AppText>
        <AppText role="heading" variant="headline">
          {t('backup.import.confirmation.title')}
        </AppText>
        <AppText color="textMuted" className="mb-1.5">
          {t('backup.import.confirmation.message')} {t('common.irreversible')}
        </AppText>
        <Badge icon="file-outline" label={fileName} />
      </View>
      <QueryView query={storedCountsQuery} skeletonHeights={[246]}>
        {(storedCounts) => (
          <CountComparison
            storedCounts={storedCounts}
            incomingCounts={countJournalRecords(backup)}
          />
        )}
      </QueryView>
      <ExportSection title={t('backup.import.confirmation.exportFirst')} />
    </Screen>
  );
}
