import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

/** The first statement of `application(_:didFinishLaunchingWithOptions:)` in Expo's template. */
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

// `Documents/SQLite` is the default directory of expo-sqlite. The flag covers the files in it.
const EXCLUSION_SOURCE = `    do {
      let documentsDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var databaseDirectory = documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/** Inserts `EXCLUSION_SOURCE` once. Throws if no line of `appDelegateSource` matches the anchor. */
function insertBackupExclusion(appDelegateSource: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegateSource,
    newSrc: EXCLUSION_SOURCE,
    tag: 'kylver-backup-exclusion',
    anchor: LAUNCH_ANCHOR,
    offset: 0,
    comment: '//',
  }).contents;
}

/** Excludes the database directory from iCloud backups, at each launch. */
export default function withIosBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = insertBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });
}
