import { AndroidConfig, withAndroidManifest, withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { NORMAL_INTERVAL_MS } from '@/lib/widgets/refreshSchedule';
import { MIN_WIDGET_SIZE, WIDGET_CATALOG, WIDGET_TYPES } from '@/lib/widgets/widgetCatalog';

const ALARM_RECEIVER_NAME = 'app.coregauge.devicesystem.WidgetAlarmReceiver';

/** After each of these broadcasts the alarm is gone or has become possible. */
const RESCHEDULE_ACTIONS = [
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
];

const LIBRARY_PARAMS: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
    './node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  ],
  widgets: WIDGET_TYPES.map((type) => ({
    name: WIDGET_CATALOG[type].providerName,
    label: WIDGET_CATALOG[type].title,
    description: WIDGET_CATALOG[type].description,
    previewImage: `./assets/widgets/${type}.png`,
    minWidth: `${MIN_WIDGET_SIZE.width}dp`,
    minHeight: `${MIN_WIDGET_SIZE.height}dp`,
    targetCellWidth: 4,
    targetCellHeight: 1,
    resizeMode: 'horizontal|vertical',
    // The library's default is 0, which means never.
    updatePeriodMillis: NORMAL_INTERVAL_MS,
  })),
};

export function addAlarmReceiver(manifest: AndroidConfig.Manifest.AndroidManifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  application.receiver = [
    ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== ALARM_RECEIVER_NAME),
    {
      // System broadcasts reach a receiver that is not exported.
      $: { 'android:name': ALARM_RECEIVER_NAME, 'android:exported': 'false' },
      'intent-filter': [{ action: RESCHEDULE_ACTIONS.map((name) => ({ $: { 'android:name': name } })) }],
    },
  ];
}

const withAlarmReceiver: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    addAlarmReceiver(manifestConfig.modResults);
    return manifestConfig;
  });

const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [['react-native-android-widget', LIBRARY_PARAMS], withAlarmReceiver]);

export default withWidgets;
