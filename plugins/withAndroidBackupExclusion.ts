import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

// Without a <device-transfer> element, a direct transfer to a new phone still copies the journal.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
</data-extraction-rules>
`;

/** Excludes app data from cloud backups. Android 12 deprecates `allowBackup` for these rules. */
export default function withAndroidBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withRulesAttribute(withRulesResource(config));
}

function withRulesResource(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, `${RESOURCE_NAME}.xml`), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);
}

function withRulesAttribute(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}
