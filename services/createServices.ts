import { createRunController } from '@/lib/benchmark/runController';
import { createHealthTracker } from '@/lib/health/healthTracker';
import { createSampler } from '@/lib/sampling/sampler';
import { createSampleRecorder } from '@/lib/sampling/sampleRecorder';

import { createDatabase } from './database/database';
import { recordCapture } from './diagnostics/recordCapture';
import { createHistoryRepository } from './history/historyRepository';
import type { Platform } from './platform/platform';
import { createReportRepository } from './reports/reportRepository';
import { createRunRepository } from './runs/runRepository';
import { createSampleRepository } from './samples/sampleRepository';
import { createSettingsRepository } from './settings/settingsRepository';
import { createShortcutRepository } from './shortcuts/shortcutRepository';
import { createCalibrationRepository } from './system/calibrationRepository';
import { createSystemSource } from './system/systemSource';
import { createTestResultRepository } from './testResults/testResultRepository';
import { createWidgetRepository } from './widgets/widgetRepository';

/** Wires the services together and starts nothing, because the headless widget task calls it too. */
export function createServices({ benchmarkEngine, deviceModule, sqlDriver, ...platform }: Platform) {
  const { appLifecycle, clock, createId, keyValueStore } = platform;
  const database = createDatabase(sqlDriver);
  const runs = createRunRepository(database);
  const systemSource = createSystemSource(deviceModule, clock, createCalibrationRepository(keyValueStore));
  const sampler = createSampler({ source: systemSource, clock, appLifecycle });
  return {
    ...platform,
    database,
    runs,
    sampler,
    systemSource,
    healthTracker: createHealthTracker({ sampler, clock }),
    history: createHistoryRepository(database),
    reports: createReportRepository(database),
    runController: createRunController({
      engine: benchmarkEngine,
      sampler,
      repository: runs,
      clock,
      appLifecycle,
      createId,
    }),
    sampleRecorder: createSampleRecorder({ sampler, repository: createSampleRepository(database), clock }),
    settings: createSettingsRepository(keyValueStore),
    shortcuts: createShortcutRepository(database),
    testResults: createTestResultRepository(database),
    widgets: createWidgetRepository(database),
    recordCapture: () => recordCapture(deviceModule, clock),
  };
}

export type Services = ReturnType<typeof createServices>;
