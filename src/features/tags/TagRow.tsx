import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import type { TagUsage } from '@/domain/tag';

import { openTagReadings, openTagRename } from './tagNavigation';

type Props = {
  tag: TagUsage;
  onRemove: () => void;
};

export function TagRow({ tag, onRemove }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center pr-1.5">
      <View className="flex-1">
        <ListRow
          title={tag.label}
          titleVariant="cardTitle"
          subtitle={t('journal.readingCount', { count: tag.readingCount })}
          trailing={null}
          onPress={() => openTagReadings(tag.label)}
        />
      </View>
      <IconButton
        icon="pencil-outline"
        iconSize={20}
        color="accent"
        label={t('tags.rename.open', { tag: tag.label })}
        onPress={() => openTagRename(tag.label)}
      />
      <IconButton
        icon="trash-can-outline"
        iconSize={20}
        color="textMuted"
        label={t('reading.tags.remove', { tag: tag.label })}
        onPress={onRemove}
      />
    </View>
  );
}
