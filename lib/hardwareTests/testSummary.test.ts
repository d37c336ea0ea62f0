import { countResults, describeCounts } from './testSummary';

test('a result for absent hardware is not counted', () => {
  const result = { id: '', test: 'flashlight', result: 'fail', note: '', at: '' } as const;
  expect(countResults(['colour'], [result])).toEqual({ pass: 0, fail: 0, skipped: 0, untested: 1, total: 1 });
});

test.each([
  [[0, 0, 0, 8], 'No results yet', '8 tests to run'],
  [[8, 0, 0, 0], 'All 8 passed', 'No faults found'],
  [[7, 1, 0, 0], '7 passed, 1 failed', 'All 8 tested'],
  [[0, 2, 1, 5], '2 failed', '1 skipped, 5 not tested yet'],
  [[0, 0, 8, 0], 'Nothing checked', '8 skipped'],
] as const)('counts %j read "%s", "%s"', ([pass, fail, skipped, untested], headline, detail) => {
  expect(describeCounts({ pass, fail, skipped, untested, total: 8 })).toEqual({ headline, detail });
});
