import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type Mod,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';

/** Sets the color of Android's date and time dialogs and text selection handles, teal by default. */
export default function withAndroidAccentColor(
  config: ExpoConfig,
  colors: { light: string; dark: string },
): ExpoConfig {
  config = withAndroidColors(config, createColorMod(colors.light));
  config = withAndroidColorsNight(config, createColorMod(colors.dark));
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
}

function createColorMod(color: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value: color,
    });
    return modConfig;
  };
}
