import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { goBack } from '@/components/navigation';
import { Dialog } from '@/components/overlays/Dialog';
import {
  countReadingDependents,
  deleteReading,
  type ReadingDependents,
} from '@/db/readingRepository';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';
import { useRetryableAction } from '@/state/useRetryableAction';

type Props = {
  readingId: string;
};

export function ReadingActions({ readingId }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [dependentsToConfirm, setDependentsToConfirm] = useState<ReadingDependents | null>(null);

  const requestDelete = useRetryableAction(async () => {
    // A follow-up that is still being typed counts too.
    await runtime.autosaveQueue.flushAllSaves();
    setDependentsToConfirm(
      await runtime.database.runQuery((executor) => countReadingDependents(executor, readingId)),
    );
  }, t('reading.delete.failed'));

  const confirmDelete = useRetryableAction(async () => {
    await commitWrite(runtime, (executor) => deleteReading(executor, readingId));
    showSnackbar(runtime, { message: t('reading.delete.done') });
    goBack();
  }, t('reading.delete.failed'));

  function buildWarning({ followUpCount, comparisonCount }: ReadingDependents): string {
    const sentences: string[] = [];
    if (followUpCount > 0) sentences.push(t('reading.delete.followUps', { count: followUpCount }));
    if (comparisonCount > 0)
      sentences.push(t('reading.delete.comparisons', { count: comparisonCount }));
    return [...sentences, t('common.irreversible')].join(' ');
  }

  return (
    <View className="mt-3">
      <ListGroup>
        <ListRow
          leading={<IconCircle icon="compare-horizontal" />}
          title={t('reading.compare')}
          onPress={() => router.navigate({ pathname: '/compare', params: { readingId } })}
        />
        <ListRow
          leading={<IconCircle icon="trash-can-outline" isDestructive />}
          title={t('reading.delete.button')}
          titleColor="error"
          trailing={null}
          onPress={requestDelete.run}
        />
      </ListGroup>
      {dependentsToConfirm !== null && (
        <Dialog
          title={t('reading.delete.title')}
          message={buildWarning(dependentsToConfirm)}
          actions={[{ label: t('common.delete'), isDestructive: true, onPress: confirmDelete.run }]}
          onClose={() => setDependentsToConfirm(null)}
        />
      )}
    </View>
  );
}
