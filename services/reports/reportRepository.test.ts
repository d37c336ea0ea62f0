import { createDatabase } from '@/services/database/database';
import { createRunRepository } from '@/services/runs/runRepository';
import { createReport } from '@/test/createReport';
import { createRun, createRunId } from '@/test/createRun';
import { createSnapshot } from '@/test/createSnapshot';
import versionOneReport from '@/test/fixtures/report-version-1.json';
import { createSqlJsDriver } from '@/test/sqlJsDriver';

import { createReportRepository } from './reportRepository';

async function createStore() {
  const database = createDatabase(await createSqlJsDriver());
  return { database, reports: createReportRepository(database), runs: createRunRepository(database) };
}

test('summaries are newest first', async () => {
  const { reports } = await createStore();
  for (const day of [2, 3, 1]) {
    const snapshot = createSnapshot({ takenAt: `2027-01-0${day}T10:00:00.000Z` });
    await reports.saveReport(createReport({ id: createRunId(day), title: `Day ${day}`, snapshot }));
  }
  expect((await reports.getReportSummaries()).map(({ title }) => title)).toEqual(['Day 3', 'Day 2', 'Day 1']);
});

test('a saved report does not change when its run is deleted', async () => {
  const { reports, runs } = await createStore();
  const run = createRun();
  const report = createReport({ runs: [run] });
  await runs.saveRun(run);
  await reports.saveReport(report);
  await runs.deleteRun(run.id);
  expect((await reports.getSavedReport(report.id))?.report.runs).toEqual([run]);
});

test('a report stored in version 1 still opens, with its file unchanged', async () => {
  const { database, reports } = await createStore();
  const json = JSON.stringify(versionOneReport);
  await database.executeStatement(
    "INSERT INTO reports (id, title, created_at, sections, json) VALUES ('stored', 'Title', '2026-12-14T16:20:00.000Z', 'system', ?)",
    [json],
  );
  expect(await reports.getSavedReport('stored')).toMatchObject({ report: versionOneReport, json });
});

test('a deleted report is no longer found', async () => {
  const { reports } = await createStore();
  const report = createReport();
  await reports.saveReport(report);
  await reports.deleteReport(report.id);
  expect(await reports.getSavedReport(report.id)).toBeNull();
});
