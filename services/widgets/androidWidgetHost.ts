import Constants from 'expo-constants';
import { ActivityAction } from 'expo-intent-launcher';
import { getWidgetInfo, requestPinWidget } from 'react-native-android-widget';

import {
  WIDGET_CATALOG,
  WIDGET_TYPES,
  type PlacedWidget,
  type WidgetType,
} from '@/lib/widgets/widgetCatalog';
import type { WidgetHost } from '@/lib/widgets/widgetHost';
import { loadWidgetAlarm } from '@/modules/device-system/widgetAlarm';
import { createAndroidIntentLauncher } from '@/services/shortcuts/androidIntentLauncher';

async function listWidgetsOfType(type: WidgetType): Promise<PlacedWidget[]> {
  const widgetInfos = await getWidgetInfo(WIDGET_CATALOG[type].providerName);
  return widgetInfos.map(({ widgetId, width, height }) => ({ widgetId, type, width, height }));
}

export function createAndroidWidgetHost(): WidgetHost {
  const alarm = loadWidgetAlarm();
  const intentLauncher = createAndroidIntentLauncher();
  return {
    readCapabilities: () => alarm.readCapabilities(),
    setAlarmInterval: (intervalMs) => alarm.setAlarmInterval(intervalMs),
    requestUpdates: () => alarm.requestUpdates(),
    listPlacedWidgets: async () => (await Promise.all(WIDGET_TYPES.map(listWidgetsOfType))).flat(),
    requestPin: (type) => requestPinWidget({ widgetName: WIDGET_CATALOG[type].providerName }),
    async openPermissionPage() {
      const action = ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM;
      const data = `package:${Constants.expoConfig?.android?.package}`;
      const result = await intentLauncher.launchFirstIntent([{ action, data }]);
      if (result === 'failed') throw new Error(`No activity started for action ${action}`);
    },
  };
}
