import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { getChartScale } from './chartScale';

test.each([
  ['MHz', 2400, 'C', 'GHz', 2.4],
  ['MB', 6144, 'C', 'GB', 6],
  ['Bps', 48_000, 'C', 'kB/s', 48],
  ['Bps', 1_200_000, 'C', 'MB/s', 1.2],
  ['C', 40, 'F', '°F', 104],
] as const)(
  '%s %d with the unit setting %s is plotted in %s as %d',
  (sourceUnit, value, tempUnit, unit, axisValue) => {
    const scale = getChartScale(sourceUnit, [value], tempUnit);

    expect([scale.unit, scale.toAxisValue(value)]).toEqual([unit, axisValue]);
  },
);

test('toSourceValue inverts toAxisValue', () => {
  const sourceUnits = fc.constantFrom('pct', 'MHz', 'MB', 'Bps', 'C', 'W');
  fc.assert(
    fc.property(
      sourceUnits,
      fc.constantFrom('C', 'F'),
      fc.integer({ min: -100, max: 1e8 }),
      (sourceUnit, tempUnit, value) => {
        const { toAxisValue, toSourceValue } = getChartScale(sourceUnit, [value], tempUnit);
        expect(toSourceValue(toAxisValue(value))).toBeCloseTo(value, 4);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
