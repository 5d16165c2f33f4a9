import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '@/theme/themeContext';

import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'min-h-[52px] bg-primary px-6', color: 'onPrimary' },
  tonal: { className: 'min-h-[52px] bg-accentContainer px-6', color: 'text' },
  onHero: { className: 'min-h-11 bg-onHero px-7', color: 'hero' },
  text: { className: 'min-h-11 min-w-11 px-3', color: 'accent' },
  destructive: { className: 'min-h-11 min-w-11 px-3', color: 'error' },
} satisfies Record<string, { className: string; color: TextColor }>;

export type ButtonAction = {
  label: string;
  onPress: () => void;
};

type Props = ButtonAction & {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` as the accessible name, where several buttons have the same `label`. */
  accessibleName?: string;
  isDisabled?: boolean;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibleName = label,
  isDisabled = false,
  isBusy = false,
  className = '',
}: Props): ReactNode {
  const colors = useThemeColors();
  const { className: variantClass, color } = VARIANTS[variant];
  const disabledClass = isDisabled ? 'opacity-40' : '';

  return (
    <Touchable
      label={accessibleName}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${variantClass} ${disabledClass} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon !== undefined && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
