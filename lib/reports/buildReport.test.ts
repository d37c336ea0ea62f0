import { createPickedFile } from '@/dev/fakes/fileExchange';
import { MAX_CURVE_POINTS } from '@/lib/benchmark/run';
import { listFindings } from '@/lib/health/finding';
import { checkStressTest } from '@/lib/health/runRules';
import { createReport } from '@/test/createReport';
import { createRun } from '@/test/createRun';
import versionOneReport from '@/test/fixtures/report-version-1.json';

import { readReportFile } from './readReportFile';
import { MAX_REPORT_RUNS, reportSchema, serialiseReport } from './report';

const { runs, tests, findings } = reportSchema.parse(versionOneReport);

test.each([
  ['system', ['system']],
  ['hardware', ['cpu', 'ram', 'display']],
  ['battery', ['battery']],
  ['temperatures', ['temps', 'thermalStatus']],
  ['storage', ['storage', 'storageActivity']],
  ['network', ['net']],
  ['benchmarks', []],
  ['tests', []],
] as const)('with only %s on, the snapshot holds only %j', (section, keys) => {
  expect(Object.keys(createReport({ sections: [section] }).snapshot)).toEqual(['takenAt', ...keys]);
});

test('runs, tests and findings of sections that are off are left out', () => {
  expect(createReport({ sections: ['system'], runs, tests, findings })).toMatchObject({
    runs: [],
    tests: [],
    findings: [],
  });
});

test('a finding of a section that is on is included', () => {
  expect(createReport({ sections: ['tests'], findings }).findings).toMatchObject([{ id: 'test-vibration' }]);
});

test.each([
  [['benchmarks', 'battery', 'temperatures'], 1],
  [['benchmarks', 'temperatures'], 0],
  [['benchmarks', 'battery'], 0],
] as const)('with %j on, the temperature of a heat stop is in %i findings', (sections, expectedCount) => {
  const run = createRun({ kind: 'stress', status: 'failed', reason: { code: 'batteryHot', tempC: 51 } });
  const heatFindings = listFindings([checkStressTest(run, 'C')]);
  expect(createReport({ sections: [...sections], findings: heatFindings }).findings).toHaveLength(
    expectedCount,
  );
});

test('a running run is left out', () => {
  expect(createReport({ runs: [createRun({ status: 'running' })] }).runs).toEqual([]);
});

test('sections are stored in document order', () => {
  expect(createReport({ sections: ['tests', 'system'] }).sections).toEqual(['system', 'tests']);
});

test('a blank title gets the default', () => {
  expect(createReport({ title: '  ' }).title).toBe('Device report');
});

test('a run that an import would refuse is not written', () => {
  expect(() => createReport({ runs: [createRun({ score: -1 })] })).toThrow('score');
});

test('the largest report that can be built is accepted by the importer', async () => {
  const curve = Array(MAX_CURVE_POINTS).fill(1 / 300_000);
  const curves = { intervalS: 10, tempC: curve, batteryTempC: curve, freqMHz: curve, operationsPerS: curve };
  const longRuns = Array.from({ length: MAX_REPORT_RUNS }, () => createRun({ kind: 'stress', curves }));
  const file = createPickedFile(serialiseReport(createReport({ runs: longRuns })));
  expect((await readReportFile(file)).isValid).toBe(true);
});
