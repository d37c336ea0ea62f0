export type HardwareControls = object;
