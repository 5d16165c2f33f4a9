import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Dialog } from '@/components/overlays/Dialog';
import { deletePracticeProgress, startPractice } from '@/db/practiceRepository';
import { PRACTICE_STEP_COUNT, type PracticeId } from '@/domain/practice';
import { commitWrite, type WriteTask } from '@/state/databaseWrites';
import { usePremiumAccess } from '@/state/premiumAccess';
import { useRuntime } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';
import { usePremiumAction } from '@/state/usePremiumAction';
import { useRetryableAction } from '@/state/useRetryableAction';

import { getAnswerFieldKey } from './practiceSteps';

type Props = {
  practiceId: PracticeId;
  onRestarted: () => void;
};

/** "Start again" and "Delete my answers", each with its confirmation. */
export function PracticeActions({ practiceId, onRestarted }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const hasPremium = usePremiumAccess();
  const [actionToConfirm, setActionToConfirm] = useState<'restart' | 'delete' | null>(null);

  /** Typed text is kept if `eraseAnswers` fails, and no pending save restores it afterwards. */
  async function commitErasure(eraseAnswers: WriteTask<void>): Promise<void> {
    await runtime.autosaveQueue.flushAllSaves();
    await commitWrite(runtime, eraseAnswers);
    for (let stepIndex = 0; stepIndex < PRACTICE_STEP_COUNT; stepIndex += 1) {
      runtime.autosaveQueue.cancelSave(getAnswerFieldKey(practiceId, stepIndex));
    }
  }

  const restartPractice = usePremiumAction(async () => {
    await commitErasure((executor, context) => startPractice(executor, practiceId, context));
    onRestarted();
  });

  const deleteAnswers = useRetryableAction(async () => {
    await commitErasure((executor) => deletePracticeProgress(executor, practiceId));
    showSnackbar(runtime, { message: t('practice.delete.done') });
  }, t('practice.delete.failed'));

  const dialogActions = {
    restart: { label: t('practice.restart.confirm'), onPress: restartPractice.run },
    delete: { label: t('common.delete'), onPress: deleteAnswers.run },
  };

  return (
    <View className="mt-3">
      <ListGroup>
        {hasPremium && (
          <ListRow
            leading={<IconCircle icon="restart" />}
            title={t('practice.restart.button')}
            trailing={null}
            onPress={() => setActionToConfirm('restart')}
          />
        )}
        <ListRow
          leading={<IconCircle icon="trash-can-outline" isDestructive />}
          title={t('practice.delete.button')}
          titleColor="error"
          trailing={null}
          onPress={() => setActionToConfirm('delete')}
        />
      </ListGroup>
      {actionToConfirm !== null && (
        <Dialog
          title={t(`practice.${actionToConfirm}.title`)}
          message={`${t(`practice.${actionToConfirm}.message`)} ${t('common.irreversible')}`}
          actions={[{ ...dialogActions[actionToConfirm], isDestructive: true }]}
          onClose={() => setActionToConfirm(null)}
        />
      )}
    </View>
  );
}
