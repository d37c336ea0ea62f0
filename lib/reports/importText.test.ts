import { createRun } from '@/test/createRun';

import { describeImportResult } from './importText';

function describeImport(deviceLabels: string[], addedCount: number, unfinishedCount = 0) {
  const runs = deviceLabels.map((deviceLabel) => createRun({ deviceLabel }));
  return describeImportResult({ status: 'imported', runs, addedCount, unfinishedCount });
}

test('added runs are counted and their device is named', () => {
  expect(describeImport(['Phone B'], 1)).toEqual({
    title: '1 run added',
    message: 'Results from Phone B are in your benchmark history, marked “Imported”.',
  });
});

test('known runs are accounted for', () => {
  expect(describeImport(['Phone B', 'Phone C'], 0)).toEqual({
    title: 'No runs added',
    message: '2 runs were already on this phone.',
  });
});

test('unfinished runs are accounted for', () => {
  expect(describeImport([], 0, 1).message).toBe('Left out 1 run that had not finished.');
});

test('a report without runs says so', () => {
  expect(describeImport([], 0).message).toBe('This report holds no benchmark runs.');
});
