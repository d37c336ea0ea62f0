import { createEmptySnapshot, createSnapshot } from '@/test/createSnapshot';

import { getDeviceLabel, getGroupTemperatures, getMeanLoadPct, getPrimaryTemperature } from './derived';
import { getSensorGroup } from './sensorNames';

function createTemps(tempsC: Record<string, number>) {
  return Object.entries(tempsC).map(([sensor, c]) => ({
    sensor,
    c,
    id: sensor,
    group: getSensorGroup(sensor),
  }));
}

test('the mean load omits offline cores', () => {
  expect(getMeanLoadPct({ loadPct: [20, null, 40] })).toBe(30);
});

test('the mean load of no readable core is null', () => {
  expect(getMeanLoadPct({ loadPct: [null, null] })).toBeNull();
});

test('the primary temperature is the hottest CPU zone, even when another zone is hotter', () => {
  const temps = createTemps({ 'cpu-0': 40, 'cpu-1': 44, 'mmw-pa4': 81 });
  expect(getPrimaryTemperature(createSnapshot({ temps }))).toEqual({ label: 'CPU', sensor: 'cpu-1', c: 44 });
});

test('the primary temperature falls back to the battery', () => {
  expect(getPrimaryTemperature(createSnapshot({ temps: null }))).toEqual({
    label: 'Battery',
    sensor: 'battery',
    c: 30,
  });
});

test('there is no primary temperature without a sensor', () => {
  expect(getPrimaryTemperature(createEmptySnapshot())).toBeNull();
});

test('the battery broadcast takes precedence over a battery zone', () => {
  expect(getGroupTemperatures(createSnapshot({ temps: createTemps({ battery: 65 }) })).battery).toBe(30);
});

test.each([
  ['samsung', 'SM-S911B', 'Samsung SM-S911B'],
  ['OnePlus', 'ONEPLUS A6003', 'ONEPLUS A6003'],
  [null, 'Pixel 8', 'Pixel 8'],
  ['acme', null, 'Acme'],
  [null, null, 'Unknown device'],
])('manufacturer %s and model %s are labelled "%s"', (manufacturer, model, expected) => {
  expect(getDeviceLabel({ manufacturer, model })).toBe(expected);
});
