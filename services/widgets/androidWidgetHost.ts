import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { getWidgetInfo, requestPinWidget } from 'react-native-android-widget';

import {
  WIDGET_CATALOG,
  WIDGET_TYPES,
  type PlacedWidget,
  type WidgetType,
} from '@/lib/widgets/widgetCatalog';
import { loadWidgetAlarm } from '@/modules/device-system/widgetAlarm';

import type { WidgetHost } from './widgetHost';

async function listWidgetsOfType(type: WidgetType): Promise<PlacedWidget[]> {
  const widgetInfos = await getWidgetInfo(WIDGET_CATALOG[type].providerName);
  return widgetInfos.map(({ widgetId, width, height }) => ({ widgetId, type, width, height }));
}

export function createAndroidWidgetHost(): WidgetHost {
  const alarm = loadWidgetAlarm();
  return {
    readCapabilities: () => alarm.readCapabilities(),
    setAlarmInterval: (intervalMs) => alarm.setAlarmInterval(intervalMs),
    requestUpdates: () => alarm.requestUpdates(),
    listPlacedWidgets: async () => (await Promise.all(WIDGET_TYPES.map(listWidgetsOfType))).flat(),
    requestPin: (type) => requestPinWidget({ widgetName: WIDGET_CATALOG[type].providerName }),
    async openPermissionPage() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    },
  };
}
