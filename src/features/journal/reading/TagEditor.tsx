import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { removeReadingTag } from '@/db/tagRepository';
import type { Reading } from '@/domain/reading';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';

import { NewTagForm } from './NewTagForm';

type Props = {
  reading: Reading;
};

export function TagEditor({ reading }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isAdding, setIsAdding] = useState(false);

  const removeTag = useRetryableAction((label: string) =>
    commitWrite(runtime, (executor, context) =>
      removeReadingTag(executor, { readingId: reading.id, label }, context),
    ),
  );

  return (
    <View>
      <View className="flex-row flex-wrap gap-x-1.5">
        {reading.tags.map((tag) => (
          <Chip
            key={tag}
            variant="filled"
            label={tag}
            accessibleName={t('reading.tags.remove', { tag })}
            trailingIcon="close"
            onPress={() => removeTag.run(tag)}
          />
        ))}
        {!isAdding && (
          <Chip
            variant="dashed"
            leadingIcon="plus"
            label={t('reading.tags.chip')}
            accessibleName={t('reading.tags.open')}
            onPress={() => setIsAdding(true)}
          />
        )}
      </View>
      {isAdding && <NewTagForm reading={reading} onClose={() => setIsAdding(false)} />}
    </View>
  );
}
