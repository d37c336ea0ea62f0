import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { createSeriesPaths, getAxisRange } from './geometry';

const RANGE = { min: 0, max: 100 };
const SIZE = { width: 40, height: 10 };

describe('createSeriesPaths', () => {
  it('breaks the line at a gap', () => {
    expect(createSeriesPaths([0, 100, null, 50, 50], RANGE, SIZE).line).toBe('M0 10L10 0M30 5L40 5');
  });

  it('closes the area of each segment', () => {
    expect(createSeriesPaths([0, 100, null, 50, 50], RANGE, SIZE).area).toBe(
      'M0 10L0 10L10 0V10ZM30 10L30 5L40 5V10Z',
    );
  });

  it('draws an isolated value as a dot', () => {
    expect(createSeriesPaths([null, 50, null], RANGE, SIZE).dots).toBe('M20 5h0.1');
  });

  it('draws nothing when every value is a gap', () => {
    expect(createSeriesPaths([null, null], RANGE, SIZE)).toEqual({ line: '', area: '', dots: '' });
  });
});

describe('getAxisRange', () => {
  it.each([
    [[0, 37, 100], { min: 0, max: 100 }],
    [[0, 7.4], { min: 0, max: 8 }],
    [[-3.2, 1], { min: -4, max: 4 }],
    [[null], { min: 0, max: 2 }],
  ])('rounds %j to %j', (values, expected) => {
    expect(getAxisRange(values)).toEqual(expected);
  });

  it('holds every value', () => {
    const valuesArbitrary = fc.array(
      fc.integer({ min: -1e9, max: 1e9 }).map((value) => value / 8),
      { minLength: 1 },
    );
    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        const { min, max } = getAxisRange(values);
        expect(values.filter((value) => value < min - 1e-6 || value > max + 1e-6)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
