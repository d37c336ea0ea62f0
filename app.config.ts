// Lets the config plugins be TypeScript and import from lib/.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BRAND_COLOR = '#2563EB';

const config: ExpoConfig = {
  name: 'CoreGauge',
  slug: 'coregauge',
  scheme: 'coregauge',
  version,
  platforms: ['android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  android: {
    package: 'app.coregauge',
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-camera', { recordAudioAndroid: false, barcodeScannerEnabled: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon.png',
        imageWidth: 112,
        backgroundColor: '#F6F8FA',
        dark: { image: './assets/icon.png', backgroundColor: '#09090B' },
      },
    ],
    './plugins/withGradleMemory.ts',
    './plugins/withOptionalHardware.ts',
    './plugins/withPrivacy.ts',
    './plugins/withShortcutQueries.ts',
    './plugins/withWidgets.ts',
  ],
};

export default config;
