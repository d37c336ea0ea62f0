import type { TestKind, TestOutcome } from '@/lib/hardwareTests/testResult';
import type { Services } from '@/services/createServices';

type SampleResult = [minutesAgo: number, test: TestKind, result: TestOutcome, note: string];

const MINUTES_PER_DAY = 24 * 60;

/** Oldest first. `populated` ends with no failed test, so it raises no health finding. */
const POPULATED_RESULTS: SampleResult[] = [
  [9 * MINUTES_PER_DAY, 'colour', 'fail', 'Green line down the left edge after a drop.'],
  [6 * MINUTES_PER_DAY, 'colour', 'skipped', 'Waiting for the replacement panel.'],
  [MINUTES_PER_DAY, 'charging', 'pass', ''],
  [48, 'colour', 'pass', 'New panel fitted.'],
  [46, 'pixel', 'pass', ''],
  [44, 'touch_grid', 'pass', ''],
  [43, 'multi_touch', 'pass', 'Highest count: 10 fingers.'],
  [42, 'vibration', 'skipped', 'Battery Saver was on.'],
];

const FAILED_RESULT: SampleResult = [20, 'pixel', 'fail', 'One stuck red pixel near the top right corner.'];

export async function seedTestResults({ clock, testResults }: Services, scenarios: ReadonlySet<string>) {
  const samples = [
    ...(scenarios.has('populated') ? POPULATED_RESULTS : []),
    ...(scenarios.has('findings') ? [FAILED_RESULT] : []),
  ];
  for (const [minutesAgo, test, result, note] of samples) {
    const id = `7e570000-0000-4000-8000-${String(minutesAgo).padStart(12, '0')}`;
    const at = new Date(clock.getWallTimeMs() - minutesAgo * 60_000).toISOString();
    await testResults.saveResult({ id, test, result, note, at });
  }
}
