import { EMPTY_SECTIONS } from '@/lib/system/emptySections';
import type { Snapshot } from '@/lib/system/snapshot';

type MergedSection = 'cpu' | 'ram' | 'battery' | 'display' | 'storageActivity' | 'net' | 'system';

/** Object sections are merged field by field; the others are replaced. */
export type SnapshotOverrides = { [Name in MergedSection]?: Partial<Snapshot[Name]> } & Partial<
  Omit<Snapshot, MergedSection>
>;

const HEALTHY_SNAPSHOT: Snapshot = {
  takenAt: '2027-01-11T09:30:00.000Z',
  cpu: {
    cores: 4,
    loadPct: [20, 30, 40, 58],
    freqMHz: [1800, 1800, 2400, 2400],
    model: 'Test chip',
    loadEstimated: false,
    manufacturer: 'Acme',
    abi: 'arm64-v8a',
    onlineCores: 4,
    clusters: [
      {
        coreIndexes: [0, 1],
        coreName: 'Cortex-A55',
        minFreqMHz: 300,
        maxFreqMHz: 2000,
        governor: 'schedutil',
      },
      {
        coreIndexes: [2, 3],
        coreName: 'Cortex-A78',
        minFreqMHz: 500,
        maxFreqMHz: 2800,
        governor: 'schedutil',
      },
    ],
  },
  ram: {
    totalMB: 8192,
    usedMB: 4096,
    availableMB: 4096,
    swapTotalMB: 2048,
    swapUsedMB: 512,
    lowMemory: false,
  },
  battery: {
    pct: 80,
    status: 'discharging',
    tempC: 30,
    capacityMAh: 4000,
    voltageMV: 4000,
    health: 'good',
    currentMA: -500,
    powerW: -2,
    cycleCount: 120,
    technology: 'Li-ion',
    powerSource: 'battery',
    estimatedFullCapacityMAh: 5000,
    batterySaver: false,
  },
  display: {
    widthPx: 1080,
    heightPx: 2400,
    densityDpi: 420,
    refreshHz: 120,
    modes: [
      { widthPx: 1080, heightPx: 2400, refreshHz: 120 },
      { widthPx: 1080, heightPx: 2400, refreshHz: 60 },
    ],
    hdrTypes: ['HDR10'],
  },
  storage: [{ totalMB: 128_000, freeMB: 64_000, kind: 'internal' }],
  storageActivity: { readBps: 2_000_000, writeBps: 500_000 },
  temps: [
    { sensor: 'cpu-0-0', c: 42, id: 'cpu-0-0#0', group: 'cpu' },
    { sensor: 'gpuss-0', c: 38, id: 'gpuss-0#1', group: 'gpu' },
    { sensor: 'skin-therm', c: 31, id: 'skin-therm#2', group: 'surface' },
  ],
  thermalStatus: 'none',
  net: {
    rxBps: 1_200_000,
    txBps: 48_000,
    type: 'wifi',
    rxTotalBytes: 3_000_000_000,
    txTotalBytes: 400_000_000,
  },
  system: {
    manufacturer: 'Acme',
    model: 'Test phone',
    osVersion: '15',
    apiLevel: 35,
    uptimeS: 93_600,
    securityPatch: '2026-12-01',
    kernelVersion: '6.1.75',
    buildId: 'TEST.261201.001',
  },
};

function applyOverrides(base: Snapshot, overrides: SnapshotOverrides): Snapshot {
  return {
    ...base,
    ...overrides,
    cpu: { ...base.cpu, ...overrides.cpu },
    ram: { ...base.ram, ...overrides.ram },
    battery: { ...base.battery, ...overrides.battery },
    display: { ...base.display, ...overrides.display },
    storageActivity: { ...base.storageActivity, ...overrides.storageActivity },
    net: { ...base.net, ...overrides.net },
    system: { ...base.system, ...overrides.system },
  };
}

/** A healthy four-core phone on which every source is readable. */
export function createSnapshot(overrides: SnapshotOverrides = {}): Snapshot {
  return applyOverrides(HEALTHY_SNAPSHOT, overrides);
}

/** A phone on which no source is readable. */
export function createEmptySnapshot(overrides: SnapshotOverrides = {}): Snapshot {
  return applyOverrides({ takenAt: HEALTHY_SNAPSHOT.takenAt, ...EMPTY_SECTIONS }, overrides);
}
