import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { createBatteryConverter } from './battery';
import type { RawBattery } from './deviceModule';
import { batterySchema } from './snapshot';

const INT_MIN = -(2 ** 31);
const UNPLUGGED = { level: 50, scale: 100, status: 3, plugged: 0 };
const CHARGING = { ...UNPLUGGED, status: 2, plugged: 1 };

/** The result of the last reading. */
function convertSeries(...readings: RawBattery[]) {
  return readings.map(createBatteryConverter()).pop()!;
}

test('a standard reading is converted to the snapshot units', () => {
  const raw = {
    ...UNPLUGGED,
    health: 2,
    voltage: 4000,
    temperature: 304,
    technology: 'Li-ion',
    cycleCount: 12,
    chargeCounter: 2_400_000,
    currentNow: -500_000,
    powerSaveMode: true,
  };
  expect(convertSeries(raw)).toEqual({
    pct: 50,
    status: 'discharging',
    tempC: 30.4,
    capacityMAh: 2400,
    voltageMV: 4000,
    health: 'good',
    currentMA: -500,
    powerW: -2,
    cycleCount: 12,
    technology: 'Li-ion',
    powerSource: 'battery',
    estimatedFullCapacityMAh: 4800,
    batterySaver: true,
  });
});

test('a device without a battery has no level', () => {
  expect(convertSeries({ ...UNPLUGGED, present: false })).toMatchObject({ pct: null, status: 'unknown' });
});

test.each([
  [128, 255, 50],
  [INT_MIN, 100, null],
  [50, 0, null],
  [101, 100, null],
])('level %d of scale %d gives %s', (level, scale, expected) => {
  expect(convertSeries({ level, scale }).pct).toBe(expected);
});

test.each([
  [3_866_000, 3866],
  [8400, 8400],
  [4, null],
  [0, null],
])('voltage %d gives %s mV', (voltage, expected) => {
  expect(convertSeries({ voltage }).voltageMV).toBe(expected);
});

test.each([
  [[0], null],
  [[12, 0], 0],
  [[-85], -8.5],
  [[INT_MIN], null],
])('temperatures %j end at %s °C', (temperatures, expected) => {
  expect(convertSeries(...temperatures.map((temperature) => ({ temperature }))).tempC).toBe(expected);
});

describe('charge', () => {
  test.each([
    [2500, 2500],
    [2_500_000, 2500],
    [44_000, null],
    [0, null],
    [INT_MIN, null],
  ])('counter %d at half charge gives %s mAh', (chargeCounter, expected) => {
    expect(convertSeries({ ...UNPLUGGED, chargeCounter }).capacityMAh).toBe(expected);
  });

  test('a nearly empty battery uses the unit that was detected earlier', () => {
    const nearlyEmpty = { ...UNPLUGGED, level: 1, chargeCounter: 20_000 };
    expect(convertSeries({ ...UNPLUGGED, chargeCounter: 2_500_000 }, nearlyEmpty).capacityMAh).toBe(20);
  });

  test('full capacity is not estimated below 20 %', () => {
    expect(
      convertSeries({ ...UNPLUGGED, level: 19, chargeCounter: 900_000 }).estimatedFullCapacityMAh,
    ).toBeNull();
  });
});

describe('current', () => {
  const withCurrent = (raw: RawBattery, currentNow: number) => ({ ...raw, currentNow });

  test.each([
    ['mA while discharging', [withCurrent(UNPLUGGED, -450)], -450],
    ['an inverted sign while discharging', [withCurrent(UNPLUGGED, 450_000)], -450],
    ['mA with an inverted sign while charging', [withCurrent(CHARGING, -1500)], 1500],
    ['a small value of unknown unit near full charge', [withCurrent({ ...CHARGING, level: 99 }, 976)], null],
    ['a small value after µA was detected', [withCurrent(CHARGING, 900_000), withCurrent(CHARGING, 976)], 1],
    [
      'a small value after mA was detected',
      [withCurrent(UNPLUGGED, -450), withCurrent({ ...CHARGING, level: 99 }, 120)],
      120,
    ],
    ['a drain on a weak charger', [withCurrent(UNPLUGGED, -450_000), withCurrent(CHARGING, -200_000)], -200],
    [
      'an inverted sign that reverses before the charger is reported',
      [400_000, 400_000, -900_000]
        .map((raw) => withCurrent(UNPLUGGED, raw))
        .concat(withCurrent(CHARGING, -900_000)),
      900,
    ],
    ['a sign that the status cannot decide', [withCurrent({ ...CHARGING, status: 4 }, 200_000)], null],
    ['the unsupported value of Android 9 and later', [withCurrent(UNPLUGGED, INT_MIN)], null],
    ['the unsupported value of Android 7 and 8', [withCurrent(CHARGING, 0)], null],
  ])('%s', (_, readings, expected) => {
    expect(convertSeries(...readings).currentMA).toBe(expected);
  });
});

test('any raw integers give a valid battery section', () => {
  const value = fc.option(fc.oneof(fc.integer(), fc.integer({ min: -5, max: 120 })));
  const raw = fc.record({
    level: value,
    scale: value,
    status: value,
    health: value,
    plugged: value,
    voltage: value,
    temperature: value,
    cycleCount: value,
    chargeCounter: value,
    currentNow: value,
  });
  fc.assert(
    fc.property(
      fc.array(raw, { minLength: 1 }),
      (readings) => batterySchema.safeParse(convertSeries(...readings)).success,
    ),
    PROPERTY_OPTIONS,
  );
});
