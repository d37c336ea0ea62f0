import { getGroupTemperatures, getMeanFreqMHz, getMeanLoadPct } from '@/lib/system/derived';
import type { Snapshot } from '@/lib/system/snapshot';

/** Stored in the `kind` column: never rename one. */
export const SAMPLE_KINDS = [
  'cpuLoadPct',
  'cpuLoadEstimatedPct',
  'cpuFreqMHz',
  'ramUsedMB',
  'cpuTempC',
  'gpuTempC',
  'batteryTempC',
  'batteryPct',
  'batteryPowerW',
  'rxBps',
  'txBps',
] as const;

export type SampleKind = (typeof SAMPLE_KINDS)[number];

export const SAMPLE_INTERVAL_MS = 10_000;
export const SAMPLE_RETENTION_MS = 24 * 60 * 60 * 1000;

/** The mean of one kind over one interval. */
export interface MetricSample {
  /** Wall time of the interval's start: a multiple of SAMPLE_INTERVAL_MS. */
  ts: number;
  kind: SampleKind;
  value: number;
}

export interface SampleRepository {
  /** Writes all or none. A sample replaces a stored one of the same `kind` and `ts`. */
  insertSamples(samples: readonly MetricSample[]): Promise<void>;
  /** Deletes the samples that are older than the retention period or later than `nowMs`. */
  pruneSamples(nowMs: number): Promise<void>;
  /** Adds `offsetMs` to every `ts`, so that the samples keep their age after a wall clock change. */
  shiftSamples(offsetMs: number): Promise<void>;
}

export function getSampleValues(snapshot: Snapshot): Record<SampleKind, number | null> {
  const { cpu, ram, battery, net } = snapshot;
  const loadPct = getMeanLoadPct(cpu);
  const groupTempsC = getGroupTemperatures(snapshot);
  return {
    cpuLoadPct: cpu.loadEstimated ? null : loadPct,
    cpuLoadEstimatedPct: cpu.loadEstimated ? loadPct : null,
    cpuFreqMHz: getMeanFreqMHz(cpu),
    ramUsedMB: ram.usedMB,
    cpuTempC: groupTempsC.cpu,
    gpuTempC: groupTempsC.gpu,
    batteryTempC: groupTempsC.battery,
    batteryPct: battery.pct,
    batteryPowerW: battery.powerW,
    rxBps: net.rxBps,
    txBps: net.txBps,
  };
}
