import { z } from 'zod';

// An unreadable value is null. The same schemas describe live values and the `snapshot` of a report.
const nullableNumber = z.number().nullable();
const nullableInteger = z.int().nullable();
const nullableString = z.string().nullable();

const cpuClusterSchema = z.object({
  /** Indexes into the per-core arrays of `cpu`. */
  coreIndexes: z.array(z.int()),
  coreName: nullableString,
  minFreqMHz: nullableInteger,
  maxFreqMHz: nullableInteger,
  governor: nullableString,
});

const cpuSchema = z.object({
  cores: nullableInteger,
  /** One entry per present core; null for an offline or unreadable core. */
  loadPct: z.array(nullableNumber),
  freqMHz: z.array(nullableInteger),
  model: nullableString,
  /** True when `loadPct` is frequency ÷ maximum frequency because /proc/stat is unreadable. */
  loadEstimated: z.boolean(),
  manufacturer: nullableString,
  abi: nullableString,
  onlineCores: nullableInteger,
  clusters: z.array(cpuClusterSchema),
});

/** Binary units: 1 MB is 2²⁰ bytes. */
const ramSchema = z.object({
  totalMB: nullableInteger,
  usedMB: nullableInteger,
  availableMB: nullableInteger,
  swapTotalMB: nullableInteger,
  swapUsedMB: nullableInteger,
  lowMemory: z.boolean().nullable(),
});

export const batterySchema = z.object({
  pct: nullableInteger,
  status: z.enum(['charging', 'discharging', 'full', 'not_charging', 'unknown']),
  tempC: nullableNumber,
  /** Remaining charge. */
  capacityMAh: nullableInteger,
  voltageMV: nullableInteger,
  health: z.enum(['good', 'overheat', 'dead', 'overvoltage', 'failure', 'cold']).nullable(),
  /** Positive while charging, negative while discharging. `powerW` has the same sign. */
  currentMA: nullableInteger,
  powerW: nullableNumber,
  cycleCount: nullableInteger,
  technology: nullableString,
  powerSource: z.enum(['battery', 'ac', 'usb', 'wireless', 'dock']).nullable(),
  estimatedFullCapacityMAh: nullableInteger,
  batterySaver: z.boolean().nullable(),
});

const displaySchema = z.object({
  widthPx: nullableInteger,
  heightPx: nullableInteger,
  densityDpi: nullableInteger,
  refreshHz: nullableNumber,
  modes: z.array(z.object({ widthPx: z.int(), heightPx: z.int(), refreshHz: z.number() })).nullable(),
  /** Empty when the display has no HDR support. */
  hdrTypes: z.array(z.string()).nullable(),
});

/** Decimal units: 1 MB is 10⁶ bytes. */
const storageVolumeSchema = z.object({
  totalMB: z.int(),
  freeMB: z.int(),
  kind: z.enum(['internal', 'removable']),
});

const storageActivitySchema = z.object({ readBps: nullableInteger, writeBps: nullableInteger });

export const SENSOR_GROUPS = ['cpu', 'gpu', 'battery', 'surface', 'modem', 'power', 'other'] as const;

const temperatureSchema = z.object({
  /** The thermal zone's `type`. Not unique: use `id` as the key. */
  sensor: z.string(),
  c: z.number(),
  id: z.string(),
  group: z.enum(SENSOR_GROUPS),
});

/** In the order of Android's PowerManager.THERMAL_STATUS_* values. */
export const THERMAL_STATUSES = [
  'none',
  'light',
  'moderate',
  'severe',
  'critical',
  'emergency',
  'shutdown',
] as const;

const networkSchema = z.object({
  /** Bytes per second. */
  rxBps: nullableInteger,
  txBps: nullableInteger,
  type: z.enum(['wifi', 'cellular', 'ethernet', 'bluetooth', 'vpn', 'other', 'none']).nullable(),
  rxTotalBytes: nullableInteger,
  txTotalBytes: nullableInteger,
});

const systemSchema = z.object({
  manufacturer: nullableString,
  model: nullableString,
  osVersion: nullableString,
  apiLevel: nullableInteger,
  uptimeS: nullableInteger,
  securityPatch: nullableString,
  kernelVersion: nullableString,
  buildId: nullableString,
});

export const snapshotSchema = z.object({
  takenAt: z.iso.datetime({ offset: true }),
  cpu: cpuSchema,
  ram: ramSchema,
  battery: batterySchema,
  display: displaySchema,
  /** The internal volume is first. */
  storage: z.array(storageVolumeSchema).nullable(),
  storageActivity: storageActivitySchema,
  /** Valid thermal zones only. The battery broadcast's temperature is `battery.tempC`. */
  temps: z.array(temperatureSchema).nullable(),
  thermalStatus: z.enum(THERMAL_STATUSES).nullable(),
  net: networkSchema,
  system: systemSchema,
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type Cpu = Snapshot['cpu'];
export type CpuCluster = z.infer<typeof cpuClusterSchema>;
export type Ram = Snapshot['ram'];
export type Battery = Snapshot['battery'];
export type Display = Snapshot['display'];
export type StorageVolume = z.infer<typeof storageVolumeSchema>;
export type StorageActivity = Snapshot['storageActivity'];
export type Temperature = z.infer<typeof temperatureSchema>;
export type SensorGroup = Temperature['group'];
export type ThermalStatus = (typeof THERMAL_STATUSES)[number];
export type Network = Snapshot['net'];
export type SystemInfo = Snapshot['system'];
