import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { AppTextInput } from './AppTextInput';

type Props = {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
};

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-full bg-surfaceMuted pl-4 pr-1">
      <Icon name="magnify" />
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-w-0 flex-1"
      />
      {value !== '' && (
        <IconButton
          icon="close"
          iconSize={20}
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
