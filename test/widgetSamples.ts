import { createEmptySnapshot, createSnapshot } from './createSnapshot';

/** In dp: the smallest size of each layout, and common launcher sizes. */
export const WIDGET_SIZES = {
  minimum: { width: 110, height: 40 },
  landscapeRow: { width: 269, height: 51 },
  shortRow: { width: 130, height: 80 },
  detailedMinimum: { width: 114, height: 92 },
  twoByOne: { width: 150, height: 102 },
  twoByTwo: { width: 130, height: 150 },
  fullMinimum: { width: 240, height: 92 },
  fourByOne: { width: 276, height: 102 },
};

export const WIDGET_SAMPLES = {
  typical: {
    tempUnit: 'C',
    snapshot: createSnapshot({
      battery: { pct: 82, status: 'charging', capacityMAh: 3712, tempC: 31.4 },
      cpu: { cores: 8, loadPct: [48, 55, 41, 36, 30, 44, 27, 15], loadEstimated: true },
      storage: [{ totalMB: 128_000, freeMB: 54_200, kind: 'internal' }],
    }),
  },
  longest: {
    tempUnit: 'F',
    snapshot: createSnapshot({
      takenAt: '2027-01-11T04:44:00.000Z',
      battery: { pct: 100, status: 'not_charging', capacityMAh: 20_400, tempC: 60 },
      cpu: { cores: 16, loadPct: Array<number>(16).fill(100), freqMHz: [940], loadEstimated: true },
      storage: [{ totalMB: 64_400, freeMB: 44_400, kind: 'internal' }],
      net: { rxBps: 44_400_000, txBps: 44_400_000, type: 'cellular' },
      temps: [
        { sensor: 'cpu-0', c: 118, id: 'cpu-0#0', group: 'cpu' },
        { sensor: 'gpu-0', c: 118, id: 'gpu-0#1', group: 'gpu' },
      ],
    }),
  },
  batteryOnly: { tempUnit: 'F', snapshot: createEmptySnapshot({ battery: { pct: 0, tempC: 60 } }) },
  unavailable: { tempUnit: 'C', snapshot: createEmptySnapshot() },
} as const;
