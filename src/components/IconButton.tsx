import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { useThemeColors } from '@/theme/themeContext';

import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = ButtonAction & {
  icon: IconName;
  iconSize?: number;
  color?: ColorRole;
  isDisabled?: boolean;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
};

export function IconButton({
  label,
  onPress,
  icon,
  iconSize = 24,
  color = 'text',
  isDisabled = false,
  isBusy = false,
}: Props): ReactNode {
  const colors = useThemeColors();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={`h-11 w-11 items-center justify-center rounded-full ${isDisabled ? 'opacity-30' : ''}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={icon} size={iconSize} color={color} />
      )}
    </Touchable>
  );
}
