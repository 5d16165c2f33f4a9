import { createContext, useContext } from 'react';

import { COLORS_BY_SCHEME, type ColorScheme, type ThemeColors } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns the color values for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return COLORS_BY_SCHEME[useAppColorScheme()];
}
