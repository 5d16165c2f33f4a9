import { useLocales } from 'expo-localization';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { resolveLanguage } from '@/domain/language';
import type { Settings } from '@/domain/settings';
import { createI18n } from '@/i18n/i18n';
import { LocaleTagContext, resolveLocaleTag } from '@/i18n/useLocaleTag';
import { COLORS_BY_SCHEME } from '@/theme/colors';
import { ColorSchemeContext } from '@/theme/themeContext';
import { ThemeVariables } from '@/theme/ThemeVariables';

type Props = {
  settings: Settings;
  children: ReactNode;
};

/** Applies the theme and language of `settings`. "system" follows the device while the app runs. */
export function AppearanceProvider({ settings, children }: Props): ReactNode {
  const deviceLocales = useLocales();
  const language = resolveLanguage(
    settings.language,
    deviceLocales.map(({ languageCode }) => languageCode),
  );
  const i18n = useMemo(() => createI18n(language), [language]);

  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.theme === 'system' ? systemColorScheme : settings.theme;
  const isDark = colorScheme === 'dark';
  const { background } = COLORS_BY_SCHEME[colorScheme];
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );

  // Native views, such as pickers and the share sheet, follow the app's color scheme.
  useEffect(() => nativeColorScheme.set(settings.theme), [settings.theme]);

  useEffect(() => {
    // The root view shows only behind transitions, so a failure to color it is harmless.
    setBackgroundColorAsync(background).catch(() => undefined);
  }, [background]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleTagContext value={resolveLocaleTag(language, deviceLocales)}>
        <ColorSchemeContext value={colorScheme}>
          <ThemeProvider value={navigationTheme}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <ThemeVariables>{children}</ThemeVariables>
          </ThemeProvider>
        </ColorSchemeContext>
      </LocaleTagContext>
    </I18nextProvider>
  );
}
