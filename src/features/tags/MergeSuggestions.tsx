import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';

type Props = {
  labels: readonly string[];
  onSelect: (label: string) => void;
};

export function MergeSuggestions({ labels, onSelect }: Props): ReactNode {
  const { t } = useTranslation();

  if (labels.length === 0) return null;
  return (
    <View className="mt-2 gap-1">
      <AppText role="heading" variant="overline" color="accent">
        {t('tags.merge.suggestions')}
      </AppText>
      <View className="flex-row flex-wrap gap-x-1.5">
        {labels.map((label) => (
          <Chip
            key={label}
            label={label}
            accessibleName={t('tags.merge.suggestion', { tag: label })}
            onPress={() => onSelect(label)}
          />
        ))}
      </View>
    </View>
  );
}
