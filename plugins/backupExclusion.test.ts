import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileModsAsync, XML, type ConfigPlugin } from 'expo/config-plugins';

import withAndroidBackupExclusion from './withAndroidBackupExclusion';
import withIosBackupExclusion from './withIosBackupExclusion';

/** The native project template that `expo prebuild` extracts. */
const TEMPLATE_PATH = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');

let projectRoot: string;

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'kylver-template-'));
  execFileSync('tar', ['-xzf', TEMPLATE_PATH, '-C', projectRoot, '--strip-components=1']);
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

function applyPlugin(plugin: ConfigPlugin) {
  return compileModsAsync(plugin({ name: 'HelloWorld', slug: 'hello-world' }), { projectRoot });
}

describe('withIosBackupExclusion', () => {
  const getAppDelegatePath = () => path.join(projectRoot, 'ios/HelloWorld/AppDelegate.swift');
  const readAppDelegate = () => readFileSync(getAppDelegatePath(), 'utf8');

  it('excludes Documents/SQLite at launch, before React Native starts', async () => {
    await applyPlugin(withIosBackupExclusion);

    expect(readAppDelegate()).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  it('targets the default directory of the installed expo-sqlite', () => {
    const packageDirectory = path.dirname(require.resolve('expo-sqlite/package.json'));

    expect(readFileSync(path.join(packageDirectory, 'ios/SQLiteModule.swift'), 'utf8')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });

  it('inserts its code once when applied twice', async () => {
    await applyPlugin(withIosBackupExclusion);
    await applyPlugin(withIosBackupExclusion);

    expect(readAppDelegate().match(/isExcludedFromBackup = true/g)).toHaveLength(1);
  });

  it('rejects an AppDelegate without the anchor', async () => {
    writeFileSync(getAppDelegatePath(), readAppDelegate().replace('let delegate', 'let renamed'));

    await expect(applyPlugin(withIosBackupExclusion)).rejects.toThrow(
      /Failed to match .*let delegate = ReactNativeDelegate/,
    );
  });
});

describe('withAndroidBackupExclusion', () => {
  it('excludes the app directories from cloud backups', async () => {
    await applyPlugin(withAndroidBackupExclusion);

    const rules = await XML.readXMLAsync({
      path: path.join(projectRoot, 'android/app/src/main/res/xml/data_extraction_rules.xml'),
    });
    expect(rules['data-extraction-rules']['cloud-backup'][0].exclude).toEqual([
      { $: { domain: 'root', path: '.' } },
      { $: { domain: 'file', path: '.' } },
      { $: { domain: 'database', path: '.' } },
      { $: { domain: 'sharedpref', path: '.' } },
      { $: { domain: 'external', path: '.' } },
    ]);
  });
});
