import { getWave } from '@/dev/fakes/device/signals';
import type { RunSummary } from '@/lib/benchmark/run';
import {
  SAMPLE_INTERVAL_MS,
  SAMPLE_RETENTION_MS,
  type MetricSample,
  type SampleKind,
} from '@/lib/sampling/samples';
import type { Services } from '@/services/createServices';
import { createSampleRepository } from '@/services/samples/sampleRepository';

const HOUR_MS = 3_600_000;

/** When the app was open, as the start and end in hours before now. */
const SESSIONS = [
  [23.6, 21.2],
  [19.5, 16.4],
  [14.8, 12.5],
  [5.7, 3.6],
  [3.1, 0.52],
  [0.42, 0],
] as const;

const CHARGE_START_HOURS = 14.6;
const CHARGE_END_HOURS = 13.2;

/** Drains, charges once, then drains to the demo phone's level. */
function getBatteryPct(ageHours: number): number {
  if (ageHours > CHARGE_START_HOURS) return 24 + (ageHours - CHARGE_START_HOURS) * 5.5;
  if (ageHours > CHARGE_END_HOURS)
    return 24 + (76 * (CHARGE_START_HOURS - ageHours)) / (CHARGE_START_HOURS - CHARGE_END_HOURS);
  return Math.min(100, 78 + ageHours * 3.2, 100 - (CHARGE_END_HOURS - ageHours) * 0.3);
}

function isUnderFullLoad(runs: readonly RunSummary[], ts: number): boolean {
  return runs.some(({ kind, startedAt, durationS }) => {
    const elapsedMs = ts - Date.parse(startedAt);
    return kind !== 'storage' && elapsedMs >= 0 && elapsedMs <= durationS * 1000;
  });
}

/** An irregular signal between -1 and 1 that varies over hours as well as minutes. */
function getSlowWave(ts: number, seed: number): number {
  return 0.6 * getWave(ts / 900_000, seed) + 0.4 * getWave(ts / 50_000, seed + 1);
}

function createSamples(nowMs: number, runs: readonly RunSummary[], loadKind: SampleKind): MetricSample[] {
  const samples: MetricSample[] = [];
  // Temperatures follow the load with a delay: seconds for the chip, minutes for the battery.
  let [chipHeat, batteryHeat] = [0.3, 0.3];
  const endTs = Math.floor(nowMs / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS;
  for (let ts = endTs - SAMPLE_RETENTION_MS; ts < endTs; ts += SAMPLE_INTERVAL_MS) {
    const ageHours = (endTs - ts) / HOUR_MS;
    if (!SESSIONS.some(([start, end]) => ageHours <= start && ageHours >= end)) continue;
    const load = isUnderFullLoad(runs, ts) ? 0.97 : 0.38 + 0.26 * getSlowWave(ts, 1);
    const isCharging = ageHours <= CHARGE_START_HOURS && ageHours > CHARGE_END_HOURS;
    const traffic = Math.max(0.04, 0.35 + getSlowWave(ts, 5)) ** 2;
    chipHeat += 0.25 * (load ** 2 - chipHeat);
    batteryHeat += 0.02 * ((isCharging ? 0.6 : load ** 2) - batteryHeat);
    const values = {
      [loadKind]: 100 * load,
      cpuFreqMHz: 120 + 2300 * load,
      ramUsedMB: 4300 + 700 * getWave(ts / 1_200_000, 3) + 300 * chipHeat,
      cpuTempC: 34.5 + 46 * chipHeat,
      gpuTempC: 32.5 + 27 * chipHeat,
      batteryTempC: 28 + 15 * batteryHeat,
      batteryPct: Math.round(getBatteryPct(ageHours)),
      batteryPowerW: isCharging ? 11 - 2 * load : -0.6 - 7 * load ** 2,
      rxBps: 3_200_000 * traffic,
      txBps: 260_000 * traffic + 9000,
    };
    for (const [kind, value] of Object.entries(values)) samples.push({ ts, kind: kind as SampleKind, value });
  }
  return samples;
}

/** A day of samples with gaps, which rise during the seeded benchmark runs. */
export async function seedHistory({ clock, database, runs }: Services, scenarios: ReadonlySet<string>) {
  if (!scenarios.has('populated')) return;
  const nowMs = clock.getWallTimeMs();
  const ownRuns = await runs.getOwnRunsInRange(nowMs - SAMPLE_RETENTION_MS, nowMs);
  const loadKind = scenarios.has('exact-load') ? 'cpuLoadPct' : 'cpuLoadEstimatedPct';
  await createSampleRepository(database).insertSamples(createSamples(nowMs, ownRuns, loadKind));
}
