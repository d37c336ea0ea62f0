import type { Snapshot } from './snapshot';

export type Sections = Omit<Snapshot, 'takenAt'>;
export type SectionName = keyof Sections;

/** The value of each section when its source is unreadable. */
export const EMPTY_SECTIONS: Sections = {
  cpu: {
    cores: null,
    loadPct: [],
    freqMHz: [],
    model: null,
    loadEstimated: false,
    manufacturer: null,
    abi: null,
    onlineCores: null,
    clusters: [],
  },
  ram: {
    totalMB: null,
    usedMB: null,
    availableMB: null,
    swapTotalMB: null,
    swapUsedMB: null,
    lowMemory: null,
  },
  battery: {
    pct: null,
    status: 'unknown',
    tempC: null,
    capacityMAh: null,
    voltageMV: null,
    health: null,
    currentMA: null,
    powerW: null,
    cycleCount: null,
    technology: null,
    powerSource: null,
    estimatedFullCapacityMAh: null,
    batterySaver: null,
  },
  display: { widthPx: null, heightPx: null, densityDpi: null, refreshHz: null, modes: null, hdrTypes: null },
  storage: null,
  storageActivity: { readBps: null, writeBps: null },
  temps: null,
  thermalStatus: null,
  net: { rxBps: null, txBps: null, type: null, rxTotalBytes: null, txTotalBytes: null },
  system: {
    manufacturer: null,
    model: null,
    osVersion: null,
    apiLevel: null,
    uptimeS: null,
    securityPatch: null,
    kernelVersion: null,
    buildId: null,
  },
};

export const SECTION_NAMES = Object.keys(EMPTY_SECTIONS) as SectionName[];
