import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { createBatteryConverter } from './battery';
import type { RawBattery } from './deviceModule';
import { batterySchema } from './snapshot';

const INT_MIN = -(2 ** 31);
const UNPLUGGED = { level: 50, scale: 100, status: 3, plugged: 0 };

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
