import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { createRateCalculator } from './counterRate';

/** Rates over a 2 s window, from readings one second apart. */
function computeRates(counts: (number | null)[]) {
  const computeRate = createRateCalculator(2000);
  return counts.map((count, index) => computeRate(count, index * 1000));
}

test('a counter that updates every other second gives a steady rate', () => {
  expect(computeRates([0, 0, 200, 200, 400])).toEqual([null, null, 100, 100, 100]);
});

test('a counter reset is discarded and starts a new window', () => {
  expect(computeRates([500, 600, 700, 10, 110, 210])).toEqual([null, null, 100, null, null, 100]);
});

test('an unreadable counter starts a new window', () => {
  expect(computeRates([0, 100, null, 300, 400, 500])).toEqual([null, null, null, null, null, 100]);
});

test('a constant rate is recovered at any reading intervals', () => {
  fc.assert(
    fc.property(fc.nat(100_000), fc.array(fc.integer({ min: 1, max: 6000 })), (bytesPerMs, intervalsMs) => {
      const computeRate = createRateCalculator(2000);
      let timeMs = 0;
      computeRate(0, 0);
      return intervalsMs.every((intervalMs) => {
        timeMs += intervalMs;
        return computeRate(bytesPerMs * timeMs, timeMs) === (timeMs < 2000 ? null : bytesPerMs * 1000);
      });
    }),
    PROPERTY_OPTIONS,
  );
});
