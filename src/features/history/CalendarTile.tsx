import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';

type Props = {
  /** The accessible name. */
  label: string;
  isSelected: boolean;
  /** Outlines the day, month or year that contains today. */
  isCurrent: boolean;
  hasActivity?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  className: string;
  children: ReactNode;
};

function getBackgroundClass(isSelected: boolean, hasActivity: boolean): string {
  if (isSelected) return 'bg-primary';
  return hasActivity ? 'bg-accentContainer' : 'bg-surface';
}

/** A selectable day, month or year on a surface card. */
export function CalendarTile({
  label,
  isSelected,
  isCurrent,
  hasActivity = false,
  isDisabled = false,
  onPress,
  className,
  children,
}: Props): ReactNode {
  const backgroundClass = getBackgroundClass(isSelected, hasActivity);
  const borderClass = isCurrent && !isSelected ? 'border-accent' : 'border-transparent';
  const dotClass = isSelected ? 'bg-onPrimary' : 'bg-accent';

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`p-0.5 ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <View
        className={`min-h-11 grow items-center justify-center rounded-xl border py-1 ${backgroundClass} ${borderClass}`}
      >
        {children}
        {hasActivity && (
          <View className={`absolute right-1 top-1.5 h-1 w-1 rounded-full ${dotClass}`} />
        )}
      </View>
    </Touchable>
  );
}
