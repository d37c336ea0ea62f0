import { startActivityAsync } from 'expo-intent-launcher';
import { getWidgetInfo, requestPinWidget, type WidgetInfo } from 'react-native-android-widget';

import { createAndroidWidgetHost } from './androidWidgetHost';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.coregauge' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('react-native-android-widget', () => ({ getWidgetInfo: jest.fn(), requestPinWidget: jest.fn() }));
jest.mock('@/modules/device-system/widgetAlarm', () => ({ loadWidgetAlarm: () => ({}) }));
jest.mock('@/modules/device-system/intentQuery', () => ({
  loadIntentQueryModule: () => ({ startActivityWithoutResult: mockStartActivityWithoutResult }),
}));

const mockStartActivityWithoutResult = jest.fn();

test('a placed widget gets the type of its provider', async () => {
  const info = { widgetId: 7, width: 276, height: 102 } as WidgetInfo;
  jest
    .mocked(getWidgetInfo)
    .mockImplementation(async (name) => (name === 'TemperaturesWidget' ? [info] : []));
  expect(await createAndroidWidgetHost().listPlacedWidgets()).toEqual([
    { widgetId: 7, type: 'temps', width: 276, height: 102 },
  ]);
});

test('a pin request names the provider', async () => {
  await createAndroidWidgetHost().requestPin('battery');
  expect(requestPinWidget).toHaveBeenCalledWith({ widgetName: 'BatteryWidget' });
});

test('the permission page is opened for this package', async () => {
  await createAndroidWidgetHost().openPermissionPage();
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.coregauge',
  });
});

test('the permission page opens while the result of a shortcut is pending', async () => {
  const pendingError = Object.assign(new Error('Injected fault'), { code: 'E_ACTIVITY_ALREADY_STARTED' });
  jest.mocked(startActivityAsync).mockRejectedValueOnce(pendingError);
  await createAndroidWidgetHost().openPermissionPage();
  expect(mockStartActivityWithoutResult).toHaveBeenCalledWith({
    action: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    data: 'package:app.coregauge',
  });
});

test('a missing permission page rejects', async () => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('ActivityNotFoundException'));
  await expect(createAndroidWidgetHost().openPermissionPage()).rejects.toThrow('No activity started');
});
