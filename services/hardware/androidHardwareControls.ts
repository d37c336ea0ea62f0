import type { HardwareControls } from './hardwareControls';

export function createAndroidHardwareControls(): HardwareControls {
  return {};
}
