import { createEmptySnapshot, createSnapshot } from '@/test/createSnapshot';

import { CATEGORIES } from './categories';
import { getCategorySummary } from './summaries';

test.each([
  ['system', 'Android 15 · up 1 d 2 h', null],
  ['cpu', '37 % · 2.1 GHz', 37],
  ['ram', '4.0 of 8.0 GB', 50],
  ['battery', '80 % · Discharging', 80],
  ['display', '1080 × 2400 · 120 Hz', null],
  ['storage', '64.0 GB free', 50],
  ['temps', '42.0 °C · CPU', null],
  ['network', '↓ 1.2 MB/s', null],
] as const)('%s is summarised as "%s"', (category, value, pct) => {
  expect(getCategorySummary(category, createSnapshot(), 'C')).toMatchObject({ value, pct });
});

test.each(CATEGORIES)('%s is "Not available" when nothing is readable', (category) => {
  expect(getCategorySummary(category, createEmptySnapshot(), 'C')).toMatchObject({
    value: 'Not available',
    pct: null,
  });
});

test('a missing load leaves the frequency, with no estimate label', () => {
  const snapshot = createSnapshot({ cpu: { loadPct: [null], loadEstimated: true } });

  expect(getCategorySummary('cpu', snapshot, 'C')).toMatchObject({ value: '2.1 GHz', isEstimated: false });
});

test('a phone without a connection is "Offline", not 0 B/s', () => {
  const snapshot = createSnapshot({ net: { type: 'none', rxBps: 0, txBps: 0 } });

  expect(getCategorySummary('network', snapshot, 'C').value).toBe('Offline');
});

test('the temperature caption names the sensor and any throttling', () => {
  const snapshot = createSnapshot({ thermalStatus: 'severe' });

  expect(getCategorySummary('temps', snapshot, 'C').caption).toBe('CPU · cpu-0-0 · Severe throttling');
});
