import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

// A build-type manifest outranks the main one and every library's. Debug builds keep INTERNET for Metro.
export const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <application>
    <meta-data android:name="com.google.mlkit.vision.DEPENDENCIES" tools:node="remove" />
  </application>
</manifest>
`;

const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];
const EXCLUSIONS = BACKUP_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');

// From Android 12, allowBackup="false" does not stop device-to-device transfer.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const CONTENT_BY_PATH = {
  'app/src/release/AndroidManifest.xml': RELEASE_MANIFEST,
  'app/src/main/res/xml/data_extraction_rules.xml': DATA_EXTRACTION_RULES,
};

const withPrivacyFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const [relativePath, content] of Object.entries(CONTENT_BY_PATH)) {
        const path = join(modConfig.modRequest.platformProjectRoot, relativePath);
        await mkdir(dirname(path), { recursive: true });
        await writeFile(path, content);
      }
      return modConfig;
    },
  ]);

/** Removes network access from release builds, and excludes app data from backup and device transfer. */
const withPrivacy: ConfigPlugin = (config) =>
  withAndroidManifest(withPrivacyFiles(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });

export default withPrivacy;
