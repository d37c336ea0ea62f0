import type { ReportSources } from '@/lib/reports/buildReport';
import { reportSchema } from '@/lib/reports/report';
import { REPORT_SECTIONS } from '@/lib/reports/sections';
import { createReport } from '@/test/createReport';
import { createRun } from '@/test/createRun';
import { createEmptySnapshot, createSnapshot } from '@/test/createSnapshot';
import versionOneReport from '@/test/fixtures/report-version-1.json';

import { createDocument } from './createDocument';
import { renderText } from './renderText';

const VERSION_ONE_REPORT = reportSchema.parse(versionOneReport);

function createText(sources: Partial<ReportSources>) {
  return renderText(createDocument(createReport(sources), 'C'));
}

function getBenchmarkCards(runs: ReportSources['runs']) {
  return createDocument(createReport({ sections: ['benchmarks'], runs }), 'C').sections[0]?.cards;
}

test.each([
  ['system', 'Kernel: 6.1.75'],
  ['hardware', 'Chip: Test chip'],
  ['battery', 'Remaining charge: 4,000 mAh'],
  ['temperatures', '42.0 °C (cpu-0-0)'],
  ['storage', '64.0 GB'],
  ['network', 'Type: Wi-Fi'],
  ['benchmarks', '11,240'],
  ['tests', 'Vibration'],
])('the text holds the data of %s only while that section is on', (section, expectedText) => {
  const { runs, tests, findings } = VERSION_ONE_REPORT;
  const otherSections = REPORT_SECTIONS.filter((other) => other !== section);
  expect(createText({ runs, tests, findings })).toContain(expectedText);
  expect(createText({ runs, tests, findings, sections: otherSections })).not.toContain(expectedText);
});

test('Temperatures without Battery has no battery row', () => {
  expect(createText({ sections: ['temperatures'] })).not.toMatch(/battery/i);
});

test('findings come first, with their severity and evidence', () => {
  expect(createDocument(VERSION_ONE_REPORT, 'C').sections[0]).toMatchObject({
    title: 'Health findings',
    cards: [
      {
        badge: { label: 'Warning' },
        paragraphs: ['It was marked Fail.', 'Run the test again after a restart.'],
      },
    ],
  });
});

test('an estimated load is labelled', () => {
  expect(createText({ snapshot: createSnapshot({ cpu: { loadEstimated: true } }) })).toContain(
    'Load: 37 % (estimated)',
  );
});

test('an unreadable phone gives no raw placeholder', () => {
  expect(createText({ snapshot: createEmptySnapshot() })).not.toMatch(/null|undefined|NaN/);
});

test('curves use the reader’s temperature unit', () => {
  expect(renderText(createDocument(VERSION_ONE_REPORT, 'F'))).toContain('CPU temperature: 131 to 179 °F');
});

test('runs of one kind are compared in bars', () => {
  const runs = [
    createRun({ score: 4000 }),
    createRun({ score: 8000, imported: true, deviceLabel: 'Phone B' }),
  ];
  expect(getBenchmarkCards(runs)?.[0]?.bars).toMatchObject([
    { label: 'Phone B', value: '8,000', fraction: 1, caption: expect.stringContaining('Imported') },
    { label: 'Demo phone', value: '4,000', fraction: 0.5 },
  ]);
});

test('runs of different workload versions are not compared', () => {
  const cards = getBenchmarkCards([createRun(), createRun({ workloadVersion: 2 })]);
  expect(cards?.map(({ title }) => title)).toEqual(['CPU Score', 'CPU Score']);
});

test('an imported score is not a highlight of this phone', () => {
  const report = createReport({ sections: ['benchmarks'], runs: [createRun({ imported: true })] });
  expect(createDocument(report, 'C').highlights).toEqual([]);
});
