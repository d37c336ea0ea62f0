import { type BenchmarkRun, benchmarkRunSchema, type RunKind } from '@/lib/benchmark/run';

const RESULTS: Record<RunKind, Partial<BenchmarkRun>> = {
  cpu: { durationS: 30, score: 9000, threadCount: 8 },
  storage: { durationS: 7, readMBs: 1600, writeMBs: 700 },
  stress: { durationS: 600, plannedDurationS: 600, threadCount: 8, stabilityPct: 90, maxTempC: 70 },
};

let createdRunCount = 0;

/** A valid UUID that ends in `index`. */
export function createRunId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** A completed run of this phone with a unique id; a CPU run unless `overrides.kind` is set. */
export function createRun(overrides: Partial<BenchmarkRun> = {}): BenchmarkRun {
  const kind = overrides.kind ?? 'cpu';
  createdRunCount += 1;
  const defaults = benchmarkRunSchema.parse({
    id: createRunId(900_000_000 + createdRunCount),
    kind,
    startedAt: '2027-01-05T10:00:00.000Z',
    status: 'completed',
    deviceLabel: 'Demo phone',
    ...RESULTS[kind],
  });
  return { ...defaults, ...overrides };
}
