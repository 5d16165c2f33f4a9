import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { useThemeColors } from '@/theme/themeContext';

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Replaces the chevron with a spinner. */
  isBusy: boolean;
  onPress: () => void;
};

export function FileActionRow({ icon, isBusy, ...rowProps }: Props): ReactNode {
  const { accent } = useThemeColors();
  return (
    <ListRow
      leading={<IconCircle icon={icon} />}
      trailing={isBusy ? <ActivityIndicator aria-hidden color={accent} /> : undefined}
      {...rowProps}
    />
  );
}
