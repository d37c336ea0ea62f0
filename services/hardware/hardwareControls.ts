import type { ComponentType } from 'react';

/** `blocked`: Android no longer shows its dialog, so only the app's settings page can grant it. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface TorchProps {
  /** The camera has opened and the torch command was sent. */
  onReady: () => void;
  onError: () => void;
}

export interface HardwareControls {
  /** Keeps the torch on while mounted. Requires the camera permission; cover it with an opaque view. */
  Torch: ComponentType<TorchProps>;
  /** Shows Android's dialog if necessary, which sends the app to the background meanwhile. */
  requestCameraPermission(): Promise<CameraPermission>;
  openAppSettings(): Promise<void>;
  /** `patternMs` alternates pauses and pulses, starting with a pause. It plays once. */
  startVibration(patternMs: number[]): void;
  cancelVibration(): void;
  /** Overrides the brightness of the app's window only; `level` is above 0 and at most 1. */
  setWindowBrightness(level: number): void;
  restoreWindowBrightness(): void;
  setSystemBarsHidden(isHidden: boolean): void;
}
