import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS_BY_SCHEME } from './colors';
import { useAppColorScheme } from './themeContext';

const VARIABLES_BY_SCHEME = {
  light: vars(COLORS_BY_SCHEME.light),
  dark: vars(COLORS_BY_SCHEME.dark),
};

type Props = {
  children: ReactNode;
};

/** Defines the CSS variables of the color classes. It wraps the app and the content of each modal. */
export function ThemeVariables({ children }: Props): ReactNode {
  const colorScheme = useAppColorScheme();
  return (
    <View className="flex-1" style={VARIABLES_BY_SCHEME[colorScheme]}>
      {children}
    </View>
  );
}
