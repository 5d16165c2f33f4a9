import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput } from '@/components/fields/AppTextInput';
import { FieldError } from '@/components/fields/FieldError';
import { Section } from '@/components/Section';
import { countExcessTagLength, MAX_TAG_LENGTH, validateTagLabel } from '@/domain/tag';

type Props = {
  value: string;
  onChangeText: (value: string) => void;
  onSubmit: () => void;
};

export function TagNameField({ value, onChangeText, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const error = validateTagLabel(value);
  const borderClass = error === null ? 'border-accent' : 'border-error';

  return (
    <Section title={t('tags.rename.input')}>
      <View className={`rounded-card border bg-surface px-4 py-1 ${borderClass}`}>
        <AppTextInput
          label={t('tags.rename.input')}
          value={value}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          enterKeyHint="done"
          autoCapitalize="none"
          autoFocus
        />
      </View>
      {error === 'empty' && <FieldError message={t('tags.rename.emptyName')} />}
      {error === 'tooLong' && (
        <FieldError
          message={t('reading.tags.errors.tooLong', {
            count: countExcessTagLength(value),
            maxLength: MAX_TAG_LENGTH,
          })}
        />
      )}
    </Section>
  );
}
