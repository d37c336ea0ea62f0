import { z } from 'zod';

// Values exactly as Android reports them, sentinels and vendor units included. A missing field is unreadable.
const rawNumber = z.number().nullish();
const rawString = z.string().nullish();
const rawBoolean = z.boolean().nullish();

/** Extras of ACTION_BATTERY_CHANGED and BatteryManager properties. */
export const rawBatterySchema = z.object({
  present: rawBoolean,
  level: rawNumber,
  scale: rawNumber,
  status: rawNumber,
  health: rawNumber,
  plugged: rawNumber,
  voltage: rawNumber,
  temperature: rawNumber,
  technology: rawString,
  cycleCount: rawNumber,
  chargeCounter: rawNumber,
  currentNow: rawNumber,
  powerSaveMode: rawBoolean,
});

export const rawMemorySchema = z.object({
  totalBytes: rawNumber,
  availableBytes: rawNumber,
  lowMemory: rawBoolean,
});

export const rawVolumeSchema = z.object({
  totalBytes: z.number(),
  availableBytes: z.number(),
  isRemovable: z.boolean(),
});

export const rawTrafficSchema = z.object({
  rxBytes: rawNumber,
  txBytes: rawNumber,
  hasActiveNetwork: rawBoolean,
  /** NetworkCapabilities.TRANSPORT_* values of the active network. */
  transports: z.array(z.number()).nullish(),
});

export const rawInterfaceSchema = z.object({
  name: z.string(),
  isVpn: z.boolean(),
  rxBytes: z.number(),
  txBytes: z.number(),
});

export const rawDisplaySchema = z.object({
  widthPx: rawNumber,
  heightPx: rawNumber,
  densityDpi: rawNumber,
  refreshHz: rawNumber,
  modes: z.array(z.object({ widthPx: z.int(), heightPx: z.int(), refreshHz: z.number() })).nullish(),
  /** Display.HdrCapabilities.HDR_TYPE_* values. */
  hdrTypes: z.array(z.number()).nullish(),
});

export const rawBuildSchema = z.object({
  manufacturer: rawString,
  model: rawString,
  osVersion: rawString,
  apiLevel: rawNumber,
  securityPatch: rawString,
  kernelVersion: rawString,
  buildId: rawString,
  socManufacturer: rawString,
  socModel: rawString,
  hardware: rawString,
  abi: rawString,
  processorCount: rawNumber,
});

export type RawBattery = z.infer<typeof rawBatterySchema>;
export type RawMemory = z.infer<typeof rawMemorySchema>;
export type RawVolume = z.infer<typeof rawVolumeSchema>;
export type RawTraffic = z.infer<typeof rawTrafficSchema>;
export type RawInterface = z.infer<typeof rawInterfaceSchema>;
export type RawDisplay = z.infer<typeof rawDisplaySchema>;
export type RawBuild = z.infer<typeof rawBuildSchema>;

/** The native module `DeviceSystem`. Any method can reject or never settle; `SystemSource` handles both. */
export interface DeviceModule {
  /** One entry per path, null when unreadable. Set `keepOpen` for files that are read on every tick. */
  readFiles(paths: readonly string[], keepOpen: boolean): Promise<(string | null)[]>;
  readBattery(): Promise<RawBattery | null>;
  readMemory(): Promise<RawMemory | null>;
  readVolumes(): Promise<RawVolume[] | null>;
  readTraffic(): Promise<RawTraffic | null>;
  /** Counters of each connected network's interface. Null below Android 12. */
  readInterfaces(): Promise<RawInterface[] | null>;
  readDisplay(): Promise<RawDisplay | null>;
  readBuild(): Promise<RawBuild | null>;
  /** A PowerManager.THERMAL_STATUS_* value. Null below Android 10. */
  readThermalStatus(): Promise<number | null>;
  /** Time since boot, including deep sleep. */
  readUptimeMs(): Promise<number | null>;
  hasTorch(): Promise<boolean>;
  hasVibrator(): Promise<boolean>;
}
