import { readFileSync } from 'node:fs';

import type { Services } from '@/services/createServices';
import { createTestServices } from '@/test/createTestServices';
import { createSqlJsDriver } from '@/test/sqlJsDriver';

describe('a version 6 database', () => {
  let services: Services;

  beforeAll(async () => {
    const sqlDriver = await createSqlJsDriver();
    await (
      await sqlDriver.openConnection()
    ).execAsync(readFileSync('test/fixtures/database-version-6.sql', 'utf8'));
    ({ services } = await createTestServices({ sqlDriver }));
  });

  it('keeps its run with the curves', async () => {
    expect(await services.runs.getRun('00000000-0000-4000-8000-000000000001')).toMatchObject({
      stabilityPct: 71,
      throttledAtS: 192,
      curves: { intervalS: 10, tempC: [40.5, null, 62] },
    });
  });

  it('keeps its test result', async () => {
    expect(await services.testResults.getLatestResults()).toMatchObject([
      { test: 'colour', result: 'fail', note: 'Green line' },
    ]);
  });

  it('keeps its report', async () => {
    expect(
      (await services.reports.getSavedReport('00000000-0000-4000-8000-000000000003'))?.report,
    ).toMatchObject({
      title: 'Ticket 12',
      snapshot: { battery: { capacityMAh: 4000 } },
      runs: [{ stabilityPct: 71 }],
      tests: [{ note: 'Green line' }],
    });
  });

  it('keeps its shortcuts and choices', async () => {
    expect(await services.shortcuts.getStoredShortcuts()).toMatchObject({
      customShortcuts: [{ title: 'Alarms', action: 'android.intent.action.SHOW_ALARMS' }],
      favouriteIds: new Set(['developer-options']),
      hiddenIds: new Set(['printing']),
    });
  });

  it('keeps its widget record', async () => {
    expect(await services.widgets.listConfigs()).toEqual([
      { widgetId: 7, type: 'battery', lastUpdate: '2027-01-05T12:00:00.000Z' },
    ]);
  });

  it('keeps its sample', async () => {
    const rows = await services.history.getRows({ startMs: 0, endMs: 2e12, bucketMs: 2e12, bucketCount: 1 });
    expect(rows).toEqual([{ ts: 1799150400000, values: { batteryPct: 78.5 } }]);
  });
});
