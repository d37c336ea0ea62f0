import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

import { systemClock } from '@/lib/platform/clock';
import { loadBenchmarkEngine } from '@/modules/device-system/benchmarkEngine';
import { loadDeviceModule } from '@/modules/device-system/deviceSystem';

import { createServices, type Services } from './createServices';
import { createAndroidFileExchange } from './files/androidFileExchange';
import { createAndroidHardwareControls } from './hardware/androidHardwareControls';
import { createAndroidKeepAwake } from './platform/androidKeepAwake';
import { expoPlatform } from './platform/expoPlatform';
import { createAndroidIntentLauncher } from './shortcuts/androidIntentLauncher';
import { createAndroidWidgetHost } from './widgets/androidWidgetHost';

export function createAndroidServices(): Services {
  return createServices({
    ...expoPlatform,
    benchmarkEngine: loadBenchmarkEngine(),
    clock: systemClock,
    deviceModule: loadDeviceModule(),
    files: createAndroidFileExchange(),
    hardware: createAndroidHardwareControls(),
    intents: createAndroidIntentLauncher(),
    keepAwake: createAndroidKeepAwake(),
    widgetHost: createAndroidWidgetHost(),
    playLongPressHaptic: () =>
      void performAndroidHapticsAsync(AndroidHaptics.Long_Press).catch(() => undefined),
  });
}
