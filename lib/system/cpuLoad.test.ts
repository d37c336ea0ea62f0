import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { computeLoadPct, estimateLoadPct, parseProcStat } from './cpuLoad';

test('iowait counts as idle, and guest time is not counted twice', () => {
  expect(parseProcStat('cpu  9 9 9 9\ncpu2 10 0 10 70 10 0 0 0 5 5\n')).toEqual(
    new Map([[2, { idle: 80, total: 100 }]]),
  );
});

test('content without a core line is unreadable', () => {
  expect(parseProcStat('intr 1 2 3 4\n')).toBeNull();
});

test('load is one minus the idle share of the elapsed time', () => {
  expect(computeLoadPct({ idle: 100, total: 200 }, { idle: 175, total: 300 })).toBe(25);
});

test('an idle counter that fell gives no load', () => {
  expect(computeLoadPct({ idle: 100, total: 200 }, { idle: 90, total: 300 })).toBeNull();
});

test('a boost frequency is estimated as 100 %', () => {
  expect(estimateLoadPct(3200, 3000)).toBe(100);
});

test('any two readings give null or a load from 0 to 100 %', () => {
  const times = fc.record({ idle: fc.nat(300), total: fc.nat(300) });
  fc.assert(
    fc.property(times, times, (previous, current) => {
      const loadPct = computeLoadPct(previous, current);
      return loadPct === null || (loadPct >= 0 && loadPct <= 100);
    }),
    PROPERTY_OPTIONS,
  );
});
