import type { HardwareControls } from '@/services/hardware/hardwareControls';

export function createFakeHardwareControls(_scenarios: ReadonlySet<string>): HardwareControls {
  return {};
}
