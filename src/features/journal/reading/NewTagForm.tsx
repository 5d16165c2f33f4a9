import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { AppTextInput } from '@/components/fields/AppTextInput';
import { FieldError } from '@/components/fields/FieldError';
import { IconButton } from '@/components/IconButton';
import { LeaveGuard } from '@/components/overlays/LeaveGuard';
import { addReadingTag } from '@/db/tagRepository';
import type { Reading } from '@/domain/reading';
import {
  countExcessTagLength,
  MAX_TAG_LENGTH,
  MAX_TAGS_PER_READING,
  suggestTags,
  validateNewTag,
} from '@/domain/tag';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';
import { useTags } from '@/state/useTags';

type Props = {
  reading: Reading;
  onClose: () => void;
};

export function NewTagForm({ reading, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { data: journalTags = [] } = useTags();
  const [input, setInput] = useState('');
  const error = validateNewTag(input, reading.tags);

  const addTag = useRetryableAction(async (label: string) => {
    if (validateNewTag(label, reading.tags) !== null) return;
    await commitWrite(runtime, (executor, context) =>
      addReadingTag(executor, { readingId: reading.id, label }, context),
    );
    onClose();
  });

  return (
    <View className="gap-1 py-1.5">
      <View className="flex-row items-center rounded-full border border-accent pl-4">
        <AppTextInput
          label={t('reading.tags.input')}
          placeholder={t('reading.tags.chip')}
          value={input}
          onChangeText={setInput}
          onSubmitEditing={() => addTag.run(input)}
          submitBehavior="submit"
          enterKeyHint="done"
          autoCapitalize="none"
          autoFocus
          className="min-w-0 flex-1"
        />
        <Button
          variant="text"
          label={t('common.add')}
          isDisabled={error !== null}
          onPress={() => addTag.run(input)}
        />
        <IconButton
          icon="close"
          iconSize={20}
          color="textMuted"
          label={t('common.cancel')}
          onPress={onClose}
        />
      </View>
      {error !== null && error !== 'empty' && (
        <FieldError
          message={t(`reading.tags.errors.${error}`, {
            count: countExcessTagLength(input),
            maxLength: MAX_TAG_LENGTH,
            maxTagCount: MAX_TAGS_PER_READING,
          })}
        />
      )}
      <View className="flex-row flex-wrap gap-x-1.5">
        {suggestTags(input, journalTags, reading.tags).map((tag) => (
          <Chip
            key={tag}
            label={tag}
            accessibleName={t('reading.tags.addSuggestion', { tag })}
            onPress={() => addTag.run(tag)}
          />
        ))}
      </View>
      {input.trim() !== '' && <LeaveGuard message={t('reading.tags.leave')} />}
    </View>
  );
}
