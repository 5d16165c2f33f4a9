import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { version } from './package.json';

/** Returns the config with the plugins applied in memory. The command writes no file. */
function introspectConfig({ projectDirectory = '.', appVariant = '' } = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', projectDirectory, '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  const { _internal, ...config } = JSON.parse(output);
  const { android, ios } = _internal.modResults;
  return { config, android, ios, application: android.manifest.manifest.application[0] };
}

type Introspection = ReturnType<typeof introspectConfig>;

function getPermissionNames({ android }: Introspection, { isBlocked }: { isBlocked: boolean }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name']);
}

function findResource(resources, name: string) {
  return resources.find((resource) => resource.$.name === name);
}

function getAndroidColors({ android }: Introspection, name: string) {
  return {
    light: findResource(android.colors.resources.color, name)._,
    dark: findResource(android.colorsNight.resources.color, name)._,
  };
}

function findMissingImages({ config }: Introspection, projectDirectory: string) {
  const imagePaths = JSON.stringify(config).match(/[^"]+\.png/g);
  return imagePaths.filter(
    (imagePath) => !existsSync(path.resolve(__dirname, projectDirectory, imagePath)),
  );
}

describe('the production variant', () => {
  let production: Introspection;

  beforeAll(() => {
    production = introspectConfig();
  });

  it('has the identity of the store app', () => {
    expect(production.config).toMatchObject({
      name: 'Kylver',
      scheme: 'kylver',
      ios: { bundleIdentifier: 'app.kylver.journal' },
      android: { package: 'app.kylver.journal' },
    });
  });

  it('takes its version from package.json', () => {
    expect(production.ios.infoPlist.CFBundleShortVersionString).toBe(version);
  });

  it('has no web platform', () => {
    expect(production.config.platforms).toEqual(['ios', 'android']);
  });

  it('reads its routes from src/app', () => {
    expect(production.config.extra.router.root).toBe('src/app');
  });

  it('refers only to images that exist', () => {
    expect(findMissingImages(production, '.')).toEqual([]);
  });

  it('supports tablets', () => {
    expect(production.config.ios.supportsTablet).toBe(true);
  });

  it('declares English and French', () => {
    expect(production.ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'fr']);
    expect(production.application.$['android:localeConfig']).toBe('@xml/locales_config');
  });

  it('follows the system color scheme', () => {
    const androidStrings = production.android.strings.resources.string;

    expect(production.ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
    expect(findResource(androidStrings, 'expo_system_ui_user_interface_style')._).toBe('automatic');
  });

  it('has a splash background per color scheme', () => {
    expect(getAndroidColors(production, 'splashscreen_background')).toEqual({
      light: '#f5f2ec',
      dark: '#1c1814',
    });
  });

  it('sets the accent color of the Android theme', () => {
    const appTheme = findResource(production.android.styles.resources.style, 'AppTheme');

    expect(findResource(appTheme.item, 'colorAccent')._).toBe('@color/colorAccent');
    expect(getAndroidColors(production, 'colorAccent')).toEqual({
      light: '#7d5a1e',
      dark: '#d4b882',
    });
  });

  it('has no iOS entitlement', () => {
    expect(production.ios.entitlements).toEqual({});
  });

  it('has no iOS permission usage description', () => {
    const keys = Object.keys(production.ios.infoPlist);

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('keeps only VIBRATE of the permissions in the main Android manifest', () => {
    expect(getPermissionNames(production, { isBlocked: false })).toEqual([
      'android.permission.VIBRATE',
    ]);
  });

  it.each([
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('blocks %s, which a library declares', (permissionName) => {
    expect(getPermissionNames(production, { isBlocked: true })).toContain(permissionName);
  });

  it.each(['android.permission.POST_NOTIFICATIONS', 'android.permission.RECEIVE_BOOT_COMPLETED'])(
    'does not block %s, which the reminder needs',
    (permissionName) => {
      expect(getPermissionNames(production, { isBlocked: true })).not.toContain(permissionName);
    },
  );

  it('opts out of Android backups', () => {
    expect(production.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('lists the plugin that opts out of iCloud backups', () => {
    expect(production.config.plugins).toContain('./plugins/withIosBackupExclusion.ts');
  });

  it('disables the predictive back gesture', () => {
    expect(production.application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  it('disables over-the-air updates', () => {
    expect(production.ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(production.application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('the development variant', () => {
  let development: Introspection;

  beforeAll(() => {
    development = introspectConfig({ appVariant: 'development' });
  });

  it('has an identity of its own', () => {
    expect(development.config).toMatchObject({
      name: 'Kylver Dev',
      scheme: 'kylver-dev',
      ios: { bundleIdentifier: 'app.kylver.journal.dev' },
      android: { package: 'app.kylver.journal.dev' },
    });
  });

  it('keeps the INTERNET permission', () => {
    expect(getPermissionNames(development, { isBlocked: false })).toContain(
      'android.permission.INTERNET',
    );
  });
});

describe('an unknown APP_VARIANT', () => {
  it('fails with the accepted values', () => {
    expect(() => introspectConfig({ appVariant: 'dev' })).toThrow(
      'APP_VARIANT "dev" is not "production" or "development"',
    );
  });
});

describe('the dev project', () => {
  let devProject: Introspection;

  beforeAll(() => {
    devProject = introspectConfig({ projectDirectory: 'dev' });
  });

  it('adds the web platform', () => {
    expect(devProject.config.platforms).toEqual(['ios', 'android', 'web']);
  });

  it('resolves every image from its own directory', () => {
    expect(findMissingImages(devProject, 'dev')).toEqual([]);
  });
});
