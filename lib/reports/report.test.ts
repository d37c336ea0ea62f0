import { createRun } from '@/test/createRun';
import versionOneReport from '@/test/fixtures/report-version-1.json';

import { parseSavedReport } from './report';

function parseWithFields(fields: object) {
  return parseSavedReport(JSON.stringify({ ...versionOneReport, ...fields }));
}

function parseWithSnapshot(sections: object) {
  return parseWithFields({ snapshot: { takenAt: versionOneReport.createdAt, ...sections } });
}

describe('a saved report', () => {
  test('that lacks a snapshot field opens with that field unavailable', () => {
    const { battery } = parseWithSnapshot({ battery: { pct: 64 } }).snapshot;
    expect(battery).toMatchObject({ pct: 64, cycleCount: null });
  });

  test('gains no section that was off', () => {
    expect(Object.keys(parseWithSnapshot({ battery: {} }).snapshot)).toEqual(['takenAt', 'battery']);
  });

  test('with a field that the schema no longer has opens whole', () => {
    expect(parseWithFields({ removedField: 1 })).toEqual(versionOneReport);
  });

  test('with the longest title, note and run list of version 1 opens', () => {
    const runs = Array.from({ length: 200 }, () => createRun());
    const fields = { title: 'a'.repeat(80), note: 'a'.repeat(1000), runs };
    expect(parseWithFields(fields)).toMatchObject(fields);
  });

  test.each([
    'colour',
    'pixel',
    'backlight',
    'touch_grid',
    'multi_touch',
    'vibration',
    'flashlight',
    'charging',
  ])('with a result of the version 1 test %s opens', (kind) => {
    const tests = [{ ...versionOneReport.tests[0], test: kind }];
    expect(parseWithFields({ tests }).tests).toEqual(tests);
  });
});
