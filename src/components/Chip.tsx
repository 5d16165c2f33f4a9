import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  outlined: 'border-border',
  selected: 'border-accent bg-accentContainer',
  filled: 'border-surfaceMuted bg-surfaceMuted',
  dashed: 'border-dashed border-textMuted',
};

type Props = ButtonAction & {
  variant?: keyof typeof VARIANT_CLASSES;
  accessibleName?: string;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
};

/** A 36-point pill inside a 44-point target. Rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  variant = 'outlined',
  accessibleName = label,
  leadingIcon,
  trailingIcon,
}: Props): ReactNode {
  return (
    <Touchable label={accessibleName} onPress={onPress} className="min-w-11 max-w-full py-1">
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1 rounded-full border py-1 pl-3 ${trailingIcon === undefined ? 'pr-3' : 'pr-1.5'} ${VARIANT_CLASSES[variant]}`}
      >
        {leadingIcon !== undefined && <Icon name={leadingIcon} size={16} />}
        <AppText variant="caption" className="shrink">
          {label}
        </AppText>
        {trailingIcon !== undefined && <Icon name={trailingIcon} size={16} />}
      </View>
    </Touchable>
  );
}
