import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { convertZoneReadings, createThermalZone } from './thermalZones';

/** Successive results of one zone: °C, or the reason for ignoring it. `boardRaw` is a second zone's reading. */
function convertSeries(sensor: string, rawValues: (number | string | null)[], boardRaw?: number) {
  const zone = createThermalZone(sensor, 0);
  const zones = [zone, createThermalZone('board', 1)];
  return rawValues.map((raw) => {
    const [first] = convertZoneReadings(zones, [raw === null ? null : `${raw}\n`, `${boardRaw ?? ''}`]);
    return zone.rejection ?? first?.c;
  });
}

describe('zone types', () => {
  test.each(['vbat', 'pm1-ibat-lvl0', 'pm1-bcl-lvl1', 'pm1-vph-lvl0', 'soc', 'socd', 'battery_cycle'])(
    '%s is not a temperature',
    (sensor) => {
      expect(createThermalZone(sensor, 0).typeRejection).toBe('not_temperature');
    },
  );

  test.each(['cpu-hw-trip-0', 'lmh-dcvs-01', 'ocp_gpu', 'soft_ocp_cpu1', 'batoilo', 'vdroop1', 'smpl_gm'])(
    '%s is a constant',
    (sensor) => {
      expect(createThermalZone(sensor, 0).typeRejection).toBe('constant');
    },
  );

  test.each(['soc_max', 'soc-thmzone', 'qcom_battery'])('%s is a temperature', (sensor) => {
    expect(createThermalZone(sensor, 0).typeRejection).toBeNull();
  });

  test('zones of the same type have different ids', () => {
    expect([createThermalZone('battery', 3).id, createThermalZone('battery', 9).id]).toEqual([
      'battery#3',
      'battery#9',
    ]);
  });
});

describe('placeholders', () => {
  test.each([-274_000, -273_000, -127_000, -40_960, -40_000, -12_700, -40, 0])(
    '%d is a placeholder',
    (raw) => {
      expect(convertSeries('xo_therm', [raw])).toEqual(['placeholder']);
    },
  );

  test.each([null, '', 'Invalid argument'])('content %p is unreadable', (content) => {
    expect(convertSeries('cpu', [content])).toEqual(['unreadable']);
  });

  test('the default value of a PMIC driver counts once the zone has given another value', () => {
    expect(convertSeries('pm1_tz', [37_000, 36_900, 37_000])).toEqual(['placeholder', 36.9, 37]);
  });

  test('37000 is valid on another kind of zone', () => {
    expect(convertSeries('consys', [37_000])).toEqual([37]);
  });

  test('a warm zone that drops to 0 is ignored', () => {
    expect(convertSeries('charger', [33_000, 0])).toEqual([33, 'placeholder']);
  });

  test('a wireless-charging thermistor that starts above 90 °C is implausible', () => {
    expect(convertSeries('pm1-wp-therm', [103_900])).toEqual(['implausible']);
  });

  test('a wireless-charging thermistor that rises above 90 °C is valid', () => {
    expect(convertSeries('pm1-wp-therm', [60_000, 96_000])).toEqual([60, 96]);
  });

  test('a result above 150 °C is implausible', () => {
    expect(convertSeries('pa-therm', [800_000])).toEqual(['implausible']);
  });
});

describe('units', () => {
  test.each([
    ['cpu-0', 41_500, 41.5],
    ['cpu-0', 106_000, 106],
    ['tsens_tz_sensor1', 558, 55.8],
    ['tsens_tz_sensor1', 47, 47],
    ['tsens_tz_sensor1', 96, 96],
    ['tsens_tz_sensor1', 1020, 102],
    ['msm_therm', 49, 49],
    ['vendor', 411, 'unknown_unit'],
  ])('on a warm device, %s at %d gives %s', (sensor, raw, expected) => {
    expect(convertSeries(sensor, [raw], 42_000)).toEqual([expected]);
  });

  test.each([
    ['tsens_tz_sensor1', 149, 14.9],
    ['tsens_tz_sensor1', 96, 9.6],
    ['tsens_tz_sensor1', 18, 18],
    ['tsens_tz_sensor1', 1020, 1.02],
    ['xo_therm', 120, 'unknown_unit'],
    ['battery', -8500, -8.5],
  ])('on a cold device, %s at %d gives %s', (sensor, raw, expected) => {
    expect(convertSeries(sensor, [raw], 4000)).toEqual([expected]);
  });

  test('a zone in tenths keeps its unit when it becomes cold or hot', () => {
    expect(convertSeries('tsens_tz_sensor1', [300, 99, 1050])).toEqual([30, 9.9, 105]);
  });

  test('a zone in millidegrees stays valid while it cools through 0 °C', () => {
    expect(convertSeries('battery', [2000, 500, 0, -700])).toEqual([2, 0.5, 0, -0.7]);
  });

  test('whole degrees are revised when a later reading shows a finer unit', () => {
    expect(convertSeries('tsens_tz_sensor1', [90, 310])[1]).toBe(31);
  });
});

test('no series of readings gives a temperature outside -40 to 150 °C', () => {
  const sensors = fc.constantFrom('cpu', 'tsens_tz_sensor0', 'xo_therm', 'pm1_tz');
  const rawValues = fc.array(fc.oneof(fc.integer(), fc.integer({ min: -2000, max: 2000 }), fc.string()));
  fc.assert(
    fc.property(sensors, rawValues, (sensor, series) =>
      convertSeries(sensor, series).every(
        (result) => typeof result === 'string' || (result! > -40 && result! <= 150),
      ),
    ),
    PROPERTY_OPTIONS,
  );
});
