import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  isDestructive?: boolean;
};

export function IconCircle({ icon, isDestructive = false }: Props): ReactNode {
  const backgroundClass = isDestructive ? 'bg-errorContainer' : 'bg-accentContainer';
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-full ${backgroundClass}`}>
      <Icon name={icon} size={20} color={isDestructive ? 'error' : 'accent'} />
    </View>
  );
}
