import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { PRESSED_SCALE } from '@/theme/metrics';

const PRESSED_STYLE: ViewStyle = { opacity: 0.8, transform: [{ scale: PRESSED_SCALE }] };

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: ViewStyle;
  children: ReactNode;
};

/** The base of every control. It tracks presses in state because NativeWind drops a function `style`. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  style,
  ...pressableProps
}: Props): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={isPressed ? { ...style, ...PRESSED_STYLE } : style}
      {...pressableProps}
    />
  );
}
