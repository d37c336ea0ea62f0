import { useEffect } from 'react';

import type { CameraPermission, HardwareControls, TorchProps } from '@/services/hardware/hardwareControls';

interface FakeHardwareState {
  /** The answer to the next permission request. */
  cameraPermission: CameraPermission;
  isTorchOn: boolean;
  /** True from `startVibration` until `cancelVibration`. */
  isVibrating: boolean;
  vibrationCount: number;
  /** Null while the system controls the brightness. */
  windowBrightness: number | null;
  areSystemBarsHidden: boolean;
  appSettingsOpenCount: number;
}

function getInitialPermission(scenarios: ReadonlySet<string>): CameraPermission {
  if (scenarios.has('camera-blocked')) return 'blocked';
  return scenarios.has('camera-denied') ? 'denied' : 'granted';
}

/** Scenarios: camera-denied, camera-blocked, camera-error (it fails to open), camera-busy (it never opens). */
export function createFakeHardwareControls(
  scenarios: ReadonlySet<string>,
): HardwareControls & { state: FakeHardwareState } {
  const state: FakeHardwareState = {
    cameraPermission: getInitialPermission(scenarios),
    isTorchOn: false,
    isVibrating: false,
    vibrationCount: 0,
    windowBrightness: null,
    areSystemBarsHidden: false,
    appSettingsOpenCount: 0,
  };

  function openCamera({ onReady, onError }: TorchProps) {
    state.isTorchOn = !scenarios.has('camera-error') && !scenarios.has('camera-busy');
    if (state.isTorchOn) onReady();
    if (scenarios.has('camera-error')) onError();
    return () => void (state.isTorchOn = false);
  }

  function Torch({ onReady, onError }: TorchProps) {
    useEffect(() => openCamera({ onReady, onError }), [onReady, onError]);
    return null;
  }

  return {
    state,
    Torch,
    requestCameraPermission: async () => state.cameraPermission,
    openAppSettings: async () => void (state.appSettingsOpenCount += 1),
    startVibration() {
      state.isVibrating = true;
      state.vibrationCount += 1;
    },
    cancelVibration: () => void (state.isVibrating = false),
    setWindowBrightness: (level) => void (state.windowBrightness = level),
    restoreWindowBrightness: () => void (state.windowBrightness = null),
    setSystemBarsHidden: (isHidden) => void (state.areSystemBarsHidden = isHidden),
  };
}
