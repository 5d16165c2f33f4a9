import type { ReactNode } from 'react';

import type { ColorRole } from '@/theme/colors';

import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = ButtonAction & {
  icon: IconName;
  iconSize?: number;
  color?: ColorRole;
  isDisabled?: boolean;
};

export function IconButton({
  label,
  onPress,
  icon,
  iconSize = 24,
  color = 'text',
  isDisabled = false,
}: Props): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={`h-11 w-11 items-center justify-center rounded-full ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}
