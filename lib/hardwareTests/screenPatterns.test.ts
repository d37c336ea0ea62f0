import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import {
  getBacklightLevel,
  getBandOffset,
  SWEEP_BAND_HEIGHT,
  SWEEP_PASS_DURATION_MS,
} from './screenPatterns';

test('the band starts above the screen and ends below it', () => {
  expect([getBandOffset(0, 915), getBandOffset(1, 915)]).toEqual([-96, 915]);
});

test('at 10 frames a second the band still skips no row, at any screen height', () => {
  const frameProgress = 100 / SWEEP_PASS_DURATION_MS;
  fc.assert(
    fc.property(
      fc.integer({ min: 200, max: 2000 }),
      fc.double({ min: 0, max: 1, noNaN: true }),
      (height, progress) =>
        getBandOffset(progress + frameProgress, height) - getBandOffset(progress, height) < SWEEP_BAND_HEIGHT,
    ),
    PROPERTY_OPTIONS,
  );
});

test('the backlight falls to 1 %, never to 0, and rises again', () => {
  expect([0, 25, 50, 75, 100].map(getBacklightLevel)).toEqual([1, 0.25, 0.01, 0.25, 1]);
});
