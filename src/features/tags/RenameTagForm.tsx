import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { LeaveGuard } from '@/components/overlays/LeaveGuard';
import { useGuardedExit } from '@/components/overlays/useGuardedExit';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { renameTag } from '@/db/tagRepository';
import { suggestTags, type TagUsage } from '@/domain/tag';
import { getTagRenameOutcome } from '@/domain/tagRename';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';
import { useRetryableAction } from '@/state/useRetryableAction';

import { MergeSuggestions } from './MergeSuggestions';
import { MergeTagsDialog } from './MergeTagsDialog';
import { TagHeroCard } from './TagHeroCard';
import { TagNameField } from './TagNameField';

type Props = {
  tag: TagUsage;
  journalTags: readonly TagUsage[];
};

export function RenameTagForm({ tag, journalTags }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [input, setInput] = useState(tag.label);
  const [isConfirmingMerge, setIsConfirmingMerge] = useState(false);
  const { isExiting, exitScreen } = useGuardedExit();
  const outcome = getTagRenameOutcome(tag.label, input, journalTags);
  const isMerge = outcome.kind === 'merge';
  const hasNewName = outcome.kind !== 'unchanged' && outcome.kind !== 'empty';

  const saveName = useRetryableAction(async () => {
    await commitWrite(runtime, (executor) =>
      renameTag(executor, { label: tag.label, newLabel: input }),
    );
    showSnackbar(runtime, { message: isMerge ? t('tags.merge.done') : t('tags.rename.done') });
    exitScreen();
  });

  function submitName(): void {
    Keyboard.dismiss();
    if (outcome.kind === 'rename') saveName.run();
    if (isMerge) setIsConfirmingMerge(true);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('tags.rename.title')} />}
      footerAvoidsKeyboard
      footer={
        <Button
          label={isMerge ? t('tags.merge.submit') : t('tags.rename.submit')}
          isDisabled={outcome.kind !== 'rename' && !isMerge}
          isBusy={saveName.isPending || isExiting}
          onPress={submitName}
        />
      }
    >
      <TagHeroCard
        icon="tag-outline"
        overline={t('journal.readingCount', { count: tag.readingCount })}
        title={tag.label}
      />
      <TagNameField value={input} onChangeText={setInput} onSubmit={submitName} />
      {isMerge ? (
        <Notice
          icon="call-merge"
          title={t('tags.merge.noticeTitle', { tag: outcome.targetTag.label })}
          message={t('tags.merge.noticeMessage')}
        />
      ) : (
        <MergeSuggestions
          labels={suggestTags(hasNewName ? input : '', journalTags, [tag.label])}
          onSelect={setInput}
        />
      )}
      {isMerge && isConfirmingMerge && (
        <MergeTagsDialog
          tag={tag}
          targetTag={outcome.targetTag}
          onConfirm={saveName.run}
          onClose={() => setIsConfirmingMerge(false)}
        />
      )}
      {hasNewName && !isExiting && <LeaveGuard message={t('tags.rename.leave')} />}
    </Screen>
  );
}
