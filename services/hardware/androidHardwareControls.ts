import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Camera } from 'expo-camera';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { Linking, Vibration } from 'react-native';

import { CameraTorch } from './CameraTorch';
import type { HardwareControls } from './hardwareControls';

export function createAndroidHardwareControls(): HardwareControls {
  return {
    Torch: CameraTorch,

    async requestCameraPermission() {
      // A request can pause the Activity even when the permission is held.
      if ((await Camera.getCameraPermissionsAsync()).granted) return 'granted';
      const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'denied' : 'blocked';
    },

    openAppSettings: () => Linking.openSettings(),
    startVibration: (patternMs) => Vibration.vibrate(patternMs),
    cancelVibration: () => Vibration.cancel(),

    // Both calls reject when there is no Activity, and then there is no window to adjust.
    setWindowBrightness: (level) => void setBrightnessAsync(level).catch(() => undefined),
    restoreWindowBrightness: () => void restoreSystemBrightnessAsync().catch(() => undefined),

    // Not <NavigationBar hidden />: it stores `hidden` as its default, so unmounting does not restore the bar.
    setSystemBarsHidden(isHidden) {
      StatusBar.setHidden(isHidden);
      NavigationBar.setHidden(isHidden);
    },
  };
}
