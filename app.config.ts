// Expo transpiles only this file. tsx lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { UNUSED_PERMISSIONS } from './plugins/unusedPermissions';
import { LANGUAGES } from './src/domain/language';
import { COLORS_BY_SCHEME } from './src/theme/colors';

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

type Variant = {
  name: string;
  applicationId: string;
  scheme: string;
  blockedPermissions: string[];
};

const VARIANTS_BY_NAME: Record<string, Variant> = {
  production: {
    name: 'Kylver',
    applicationId: 'app.kylver.journal',
    scheme: 'kylver',
    // Only the development variant uses the network, to load its bundle from the dev server.
    blockedPermissions: [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
  },
  development: {
    name: 'Kylver Dev',
    applicationId: 'app.kylver.journal.dev',
    scheme: 'kylver-dev',
    blockedPermissions: UNUSED_PERMISSIONS,
  },
};

function getVariant(): Variant {
  const variantName = process.env.APP_VARIANT || 'production';
  const variant = VARIANTS_BY_NAME[variantName];
  if (variant === undefined) {
    throw new Error(`APP_VARIANT "${variantName}" is not "production" or "development"`);
  }
  return variant;
}

/** `rootPath` is the relative path from the Expo project's directory to the repository root. */
export function createAppConfig(rootPath: string): ExpoConfig {
  const variant = getVariant();
  const { light, dark } = COLORS_BY_SCHEME;

  return {
    name: variant.name,
    slug: 'kylver',
    scheme: variant.scheme,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${rootPath}/assets/icon.png`,
    primaryColor: light.primary,
    ios: {
      bundleIdentifier: variant.applicationId,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: variant.applicationId,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      blockedPermissions: variant.blockedPermissions,
      predictiveBackGestureEnabled: false,
      adaptiveIcon: {
        backgroundColor: light.hero,
        backgroundImage: `${rootPath}/assets/adaptive-icon-background.png`,
        foregroundImage: `${rootPath}/assets/adaptive-icon-foreground.png`,
        monochromeImage: `${rootPath}/assets/adaptive-icon-monochrome.png`,
      },
    },
    plugins: [
      `${rootPath}/plugins/withoutPushEntitlement.ts`,
      `${rootPath}/plugins/withIosBackupExclusion.ts`,
      `${rootPath}/plugins/withAndroidBackupExclusion.ts`,
      [`${rootPath}/plugins/withAndroidAccentColor.ts`, { light: light.accent, dark: dark.accent }],
      ['expo-router', { root: 'src/app', sitemap: false }],
      ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
      [
        'expo-notifications',
        { icon: `${rootPath}/assets/notification-icon.png`, color: light.accent },
      ],
      [
        'expo-splash-screen',
        {
          // The diameter, in dp, of the circle to which Android crops the image.
          imageWidth: 192,
          image: `${rootPath}/assets/splash-light.png`,
          backgroundColor: light.background,
          dark: { image: `${rootPath}/assets/splash-dark.png`, backgroundColor: dark.background },
        },
      ],
    ],
  };
}

export default createAppConfig('.');
