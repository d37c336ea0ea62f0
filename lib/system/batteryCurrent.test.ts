import { createCurrentConverter } from './batteryCurrent';

const INT_MIN = -(2 ** 31);

const onBattery = (...rawValues: number[]) =>
  rawValues.map((raw) => ({ raw, status: 'discharging', powerSource: 'battery' }) as const);
const onCharger = (raw: number, status: 'charging' | 'not_charging' = 'charging') =>
  ({ raw, status, powerSource: 'usb' }) as const;

type Reading = ReturnType<typeof onBattery>[number] | ReturnType<typeof onCharger>;

const MILLIAMP_READINGS = onBattery(-440, -460, -450);
const STANDARD_READINGS = onBattery(-440_000, -460_000, -450_000);
const INVERTED_READINGS = onBattery(440_000, 460_000, 450_000);

/** The result of the last reading. */
function convertSeries(readings: Reading[], convertCurrent = createCurrentConverter()) {
  return readings.map(({ raw, ...power }) => convertCurrent(raw, power)).pop();
}

describe('unit', () => {
  test.each([
    ['µA is known from one large value', onBattery(-450_000), -450],
    ['mA is known from three small values on battery', MILLIAMP_READINGS, -450],
    ['a small value on a charger is null while the unit is unknown', [onCharger(976)], null],
    ['a small value after µA was detected is in µA', [onCharger(900_000), onCharger(976)], 1],
    ['a small value after mA was detected is in mA', [...MILLIAMP_READINGS, onCharger(120)], 120],
    [
      'a value that repeats after unplugging is no evidence',
      [onCharger(976), ...onBattery(976, 976, 976)],
      null,
    ],
    ['a large value revises mA to µA', [...MILLIAMP_READINGS, onCharger(900_000), onCharger(976)], 1],
    ['the unsupported value of Android 9 and later is null', onBattery(INT_MIN), null],
    ['the unsupported value of Android 7 and 8 is null', [onCharger(0)], null],
    ['0 on a charger is valid once the unit is known', [...STANDARD_READINGS, onCharger(0)], 0],
  ])('%s', (_, readings, expected) => {
    expect(convertSeries(readings)).toBe(expected);
  });
});

describe('sign', () => {
  test.each([
    ['an inverted value on battery is negative', onBattery(450_000), -450],
    ['a positive value on a charger is positive', [onCharger(900_000)], 900],
    ['a drain on a weak charger is negative', [...STANDARD_READINGS, onCharger(-200_000)], -200],
    ['a negative value on a charger is null while the sign is unknown', [onCharger(-200_000)], null],
    ['an inverted value on a charger is positive', [...INVERTED_READINGS, onCharger(-900_000)], 900],
    ['a value that is positive in both states is null', [...INVERTED_READINGS, onCharger(200_000)], null],
    [
      'a reversal just before the charger is reported does not change the sign',
      [...INVERTED_READINGS, ...onBattery(-800_000, -850_000), onCharger(-900_000)],
      900,
    ],
    ['a value that the status cannot decide is null', [onCharger(200_000, 'not_charging')], null],
  ])('%s', (_, readings, expected) => {
    expect(convertSeries(readings)).toBe(expected);
  });
});

test('a calibration is reported once', () => {
  const onCalibrationChange = jest.fn();

  convertSeries(
    [...MILLIAMP_READINGS, ...MILLIAMP_READINGS],
    createCurrentConverter(undefined, onCalibrationChange),
  );

  expect(onCalibrationChange.mock.calls).toEqual([[{ isMilliamps: true, isNegativeOnBattery: true }]]);
});

test('an earlier calibration applies from the first reading', () => {
  const convertCurrent = createCurrentConverter({ isMilliamps: true, isNegativeOnBattery: false });

  expect(convertSeries([onCharger(-1500)], convertCurrent)).toBe(1500);
});
