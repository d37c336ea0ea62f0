import { type BenchmarkRun, MAX_LABEL_LENGTH, type RunCurves } from '@/lib/benchmark/run';
import type { RunRepository } from '@/services/runs/runRepository';
import { createRun, createRunId } from '@/test/createRun';

const HOUR_MS = 3_600_000;
const CONDITIONS = {
  startTempC: 36.4,
  endTempC: 61.8,
  batteryPct: 82,
  pluggedIn: false,
  batterySaver: false,
};

type Seed = Partial<BenchmarkRun> & { ageHours: number };

/** Warms towards `maxTempC`, and drops to `speedRatio` of the initial speed at `throttledAtS`. */
function createCurves(
  durationS: number,
  maxTempC: number,
  speedRatio = 1,
  throttledAtS = Infinity,
): RunCurves {
  const intervalS = Math.max(2, Math.ceil(durationS / 180));
  const timesS = Array.from(
    { length: Math.floor(durationS / intervalS) },
    (_, index) => (index + 1) * intervalS,
  );
  const getSpeed = (timeS: number) =>
    (timeS < throttledAtS ? 1 : speedRatio) - 0.012 * Math.sin(timeS / 9) ** 2;
  const roundTenth = (value: number) => Math.round(value * 10) / 10;
  return {
    intervalS,
    tempC: timesS.map((timeS) =>
      roundTenth(maxTempC - (maxTempC - 36.4) * Math.exp((-6 * timeS) / durationS)),
    ),
    batteryTempC: timesS.map((timeS) => roundTenth(30 + timeS / 60)),
    freqMHz: timesS.map((timeS) => Math.round(2400 * getSpeed(timeS))),
    operationsPerS: timesS.map((timeS) => Math.round(10_500 * getSpeed(timeS))),
  };
}

function createCpuSeed(ageHours: number, score: number): Seed {
  const [sieve, matrix] = [Math.round(score * 0.344), Math.round(score * 0.374)];
  return {
    ageHours,
    score,
    workloadScores: { sieve, matrix, hash: score - sieve - matrix },
    maxTempC: 61.8,
    tempGroup: 'cpu',
    conditions: CONDITIONS,
    curves: { ...createCurves(30, 61.8), operationsPerS: [] },
  };
}

function createStorageSeed(ageHours: number, readMBs: number, writeMBs: number): Seed {
  const conditions = { ...CONDITIONS, endTempC: 38.1 };
  const iops = { randomReadIops: 14_200, randomWriteIops: 9650 };
  return {
    ageHours,
    kind: 'storage',
    readMBs,
    writeMBs,
    ...iops,
    maxTempC: 38.1,
    tempGroup: 'cpu',
    conditions,
  };
}

function createStressSeed(ageHours: number, stabilityPct: number, maxTempC: number): Seed {
  const throttled = stabilityPct < 80;
  return {
    ageHours,
    kind: 'stress',
    stabilityPct,
    maxTempC,
    throttled,
    throttledAtS: throttled ? 192 : null,
    batteryDrainPct: 6,
    meanPowerW: 7.2,
    tempGroup: 'cpu',
    conditions: { ...CONDITIONS, endTempC: maxTempC },
    curves: createCurves(600, maxTempC, stabilityPct / 100, 192),
  };
}

const POPULATED_SEEDS: Seed[] = [
  createCpuSeed(0.3, 9412),
  createStressSeed(0.9, 78, 78.4),
  createStorageSeed(2, 1620.4, 702.9),
  { ...createCpuSeed(20, 12_870), imported: true, deviceLabel: 'Sample Phone B' },
  {
    ageHours: 27,
    kind: 'storage',
    status: 'cancelled',
    reason: { code: 'user' },
    durationS: 2,
    readMBs: null,
    writeMBs: null,
  },
  createCpuSeed(50, 9218),
  {
    ...createStressSeed(75, 88, 95.4),
    status: 'failed',
    reason: { code: 'sensorHot', sensor: 'cpu-1-2', tempC: 95.4 },
    durationS: 252,
    batteryDrainPct: 3,
    curves: createCurves(252, 95.4, 0.88, 120),
  },
  createStorageSeed(98, 1588, 688.2),
  createStressSeed(122, 93, 69.5),
  { ...createCpuSeed(140, 5106), imported: true, deviceLabel: 'Sample Phone C' },
  { ...createStorageSeed(141, 512.3, 231.8), imported: true, deviceLabel: 'Sample Phone C' },
  { ...createStressSeed(142, 64, 84), imported: true, deviceLabel: 'Sample Phone B' },
];

const FINDINGS_SEEDS: Seed[] = [
  createCpuSeed(0.1, 5830),
  createStressSeed(0.2, 48, 88.6),
  createCpuSeed(30, 9350),
  createCpuSeed(54, 9290),
  createCpuSeed(78, 9405),
  createCpuSeed(102, 9330),
];

/** Valid in a report file, but unlike the runs that this release records. */
const UNUSUAL_SEEDS: Seed[] = [
  createCpuSeed(1, 9412),
  {
    ...createCpuSeed(2, 128_700),
    imported: true,
    workloadVersion: 2,
    deviceLabel: 'Sample Phone with a label of the maximum length, '.repeat(3).slice(0, MAX_LABEL_LENGTH),
  },
  { ageHours: 3, imported: true, score: null, deviceLabel: 'Образец телефона' },
  { ageHours: 4, imported: true, score: 0, deviceLabel: 'W'.repeat(MAX_LABEL_LENGTH) },
  createStressSeed(5, 78, 78.4),
  {
    ageHours: 6,
    kind: 'stress',
    imported: true,
    deviceLabel: 'هاتف تجريبي',
    durationS: 60,
    stabilityPct: null,
    maxTempC: 38,
    tempGroup: 'battery',
  },
];

export async function seedRuns(repository: RunRepository, scenarios: ReadonlySet<string>): Promise<void> {
  const seeds = [
    ...(scenarios.has('populated') ? POPULATED_SEEDS : []),
    ...(scenarios.has('findings') ? FINDINGS_SEEDS : []),
    ...(scenarios.has('unusual-runs') ? UNUSUAL_SEEDS : []),
  ];
  for (const [index, { ageHours, ...fields }] of seeds.entries()) {
    const startedAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
    await repository.saveRun(createRun({ id: createRunId(index + 1), startedAt, ...fields }));
  }
}
