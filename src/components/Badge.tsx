import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  label: string;
  icon?: IconName;
};

/** A pill that cannot be pressed. */
export function Badge({ label, icon }: Props): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1 rounded-full bg-surfaceMuted px-3 py-[5px]">
      {icon !== undefined && <Icon name={icon} size={15} />}
      <AppText variant="caption" color="textMuted" className="shrink">
        {label}
      </AppText>
    </View>
  );
}
