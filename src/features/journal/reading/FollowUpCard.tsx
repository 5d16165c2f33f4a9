import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { AutosaveInput } from '@/components/fields/AutosaveInput';
import { IconButton } from '@/components/IconButton';
import { Dialog } from '@/components/overlays/Dialog';
import { deleteFollowUp, saveFollowUp } from '@/db/followUpRepository';
import type { FollowUp } from '@/domain/reading';
import { toOptionalText } from '@/domain/text';
import { commitWithoutRefetch, commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { useAutosave } from '@/state/useAutosave';
import { useDateFormatter } from '@/state/useDateFormatter';
import { useRetryableAction } from '@/state/useRetryableAction';

type Props = {
  followUp: FollowUp;
  autoFocus: boolean;
  onDeleted?: () => void;
};

export function FollowUpCard({ followUp, autoFocus, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatDate = useDateFormatter();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const date = formatDate(followUp.localDate, 'weekdayDayMonth');
  const fieldKey = `followUp:${followUp.id}`;

  const autosave = useAutosave({
    fieldKey,
    savedText: toOptionalText(followUp.text),
    saveText: (text) =>
      commitWithoutRefetch(runtime, (executor, context) =>
        text === null
          ? deleteFollowUp(executor, followUp, context)
          : saveFollowUp(executor, { ...followUp, text }, context),
      ),
  });

  const removeFollowUp = useRetryableAction(async () => {
    // A pending save would insert the row again.
    runtime.autosaveQueue.cancelSave(fieldKey);
    await commitWrite(runtime, (executor, context) => deleteFollowUp(executor, followUp, context));
    onDeleted?.();
  });

  function requestDelete(): void {
    if (toOptionalText(autosave.text) === null) removeFollowUp.run();
    else setIsConfirmingDelete(true);
  }

  return (
    <Card className="pt-1">
      <View className="-mr-3 flex-row items-center">
        <AppText variant="overline" color="accent" className="flex-1">
          {date}
        </AppText>
        <IconButton
          icon="trash-can-outline"
          iconSize={20}
          color="textMuted"
          label={t('reading.followUps.delete', { date })}
          onPress={requestDelete}
        />
      </View>
      <AutosaveInput
        autosave={autosave}
        label={t('reading.followUps.label', { date })}
        placeholder={t('reading.followUps.placeholder')}
        autoFocus={autoFocus}
      />
      {isConfirmingDelete && (
        <Dialog
          title={t('reading.followUps.deleteTitle')}
          message={t('common.irreversible')}
          actions={[
            { label: t('common.delete'), isDestructive: true, onPress: removeFollowUp.run },
          ]}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Card>
  );
}
