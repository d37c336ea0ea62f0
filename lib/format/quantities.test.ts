import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import * as quantities from './quantities';

const { convertTemperature, formatTemperature, NOT_AVAILABLE, ...formatters } = quantities;

test.each([
  ['formatPercent', 37.4, '37 %'],
  ['formatFrequency', 691, '691 MHz'],
  ['formatFrequency', 999.6, '1.0 GHz'],
  ['formatFrequency', 2112, '2.1 GHz'],
  ['formatRam', 512, '512 MB'],
  ['formatRam', 7680, '7.5 GB'],
  ['formatStorage', 61_400, '61.4 GB'],
  ['formatStorage', 128_000, '128 GB'],
  ['formatBytes', 0, '0 B'],
  ['formatBytes', 999_600, '1.0 MB'],
  ['formatBytes', 99_960, '100 kB'],
  ['formatByteRate', 1_200_000, '1.2 MB/s'],
  ['formatInteger', 1_234_567, '1,234,567'],
  ['formatInteger', -123, '−123'],
  ['formatDuration', 0, '0 s'],
  ['formatDuration', 59.6, '1 min'],
  ['formatDuration', 384, '6 min 24 s'],
  ['formatDuration', 3725, '1 h 2 min'],
  ['formatDuration', 274_320, '3 d 4 h'],
  ['formatClock', 384.9, '06:24'],
  ['formatCharge', 3510, '3,510 mAh'],
  ['formatCurrent', -1412, '−1,412 mA'],
  ['formatPower', -1.68, '−1.7 W'],
  ['formatPower', -0.01, '0.0 W'],
  ['formatVoltage', 4123, '4.12 V'],
  ['formatRefreshRate', 59.94, '60 Hz'],
] as const)('%s formats %d as "%s"', (name, value, expected) => {
  expect(formatters[name](value)).toBe(expected);
});

test.each([null, undefined, NaN, Infinity])('every formatter shows %s as "Not available"', (value) => {
  const texts = [...Object.values(formatters).map((format) => format(value)), formatTemperature(value, 'F')];
  expect(new Set(texts)).toEqual(new Set([NOT_AVAILABLE]));
});

test('a temperature is shown in the chosen unit', () => {
  expect([formatTemperature(41.24, 'C'), formatTemperature(41.24, 'F')]).toEqual(['41.2 °C', '106.2 °F']);
});

test('the Fahrenheit and Celsius scales meet at -40', () => {
  expect(convertTemperature(-40, 'F')).toBe(-40);
});

test('formatInteger agrees with Intl', () => {
  fc.assert(
    fc.property(
      fc.maxSafeInteger(),
      (value) => formatters.formatInteger(value) === value.toLocaleString('en-GB').replace('-', '−'),
    ),
    PROPERTY_OPTIONS,
  );
});

test('formatBytes never shows more than three significant digits', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (value) =>
      /^(\d{1,3}|\d{1,2}\.\d) [kMGTP]?B$/.test(formatters.formatBytes(value)),
    ),
    PROPERTY_OPTIONS,
  );
});
