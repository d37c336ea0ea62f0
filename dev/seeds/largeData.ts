import { RUN_KINDS } from '@/lib/benchmark/run';
import { TEST_KINDS } from '@/lib/hardwareTests/testResult';
import type { Services } from '@/services/createServices';
import { createReport } from '@/test/createReport';
import { createRun, createRunId } from '@/test/createRun';

const HOUR_MS = 3_600_000;
const FIRST_ID_INDEX = 1_000_000;
const IMPORTED_RUN_COUNT = 5000;
const OWN_RECORD_COUNT = 300;
const REPORT_RUN_COUNT = 200;

export const LARGE_REPORT_ID = createRunId(FIRST_ID_INDEX);

/** Scenario `large`: years of a repair bench's use. The report `LARGE_REPORT_ID` holds the most runs allowed. */
export async function seedLargeData(services: Services, scenarios: ReadonlySet<string>) {
  if (!scenarios.has('large')) return;
  const getId = (index: number) => createRunId(FIRST_ID_INDEX + index);
  const getTimestamp = (index: number) =>
    new Date(services.clock.getWallTimeMs() - (index + 48) * HOUR_MS).toISOString();
  const curve = Array.from({ length: 180 }, (_, index) => 40 + (index % 37));
  const runs = Array.from({ length: OWN_RECORD_COUNT + IMPORTED_RUN_COUNT }, (_, index) =>
    createRun({
      id: getId(index),
      kind: RUN_KINDS[index % RUN_KINDS.length],
      startedAt: getTimestamp(index),
      curves: { intervalS: 10, tempC: curve, batteryTempC: curve, freqMHz: curve, operationsPerS: curve },
    }),
  );
  await services.runs.insertImportedRuns(runs.slice(OWN_RECORD_COUNT));
  for (const [index, run] of runs.slice(0, OWN_RECORD_COUNT).entries()) {
    const { id, startedAt } = run;
    const title = `Ticket ${index}`;
    await services.runs.saveRun(run);
    await services.reports.saveReport(
      createReport({ id, title, runs: index === 0 ? runs.slice(0, REPORT_RUN_COUNT) : [run] }),
    );
    await services.testResults.saveResult({
      id,
      test: TEST_KINDS[index % TEST_KINDS.length] ?? 'colour',
      result: 'pass',
      note: '',
      at: startedAt,
    });
    await services.shortcuts.saveCustomShortcut({
      id,
      title,
      category: 'Tools',
      action: `com.example.ACTION_${index}`,
      packageName: null,
    });
  }
}
