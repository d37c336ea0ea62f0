import { CATEGORIES, type Category } from '@/lib/live/categories';
import type { Snapshot } from '@/lib/system/snapshot';
import { createEmptySnapshot, createSnapshot } from '@/test/createSnapshot';

import { getCategoryGroups } from './categoryGroups';
import { formatCoreIndexes } from './cpu';
import { getTemperatureGroups } from './temperatures';

/** Values by label, by group title. */
function getValues(category: Category, snapshot: Snapshot = createSnapshot()) {
  return Object.fromEntries(
    getCategoryGroups(category, snapshot, 'C').map(({ title, fields }) => [
      title,
      Object.fromEntries(fields.map(({ label, value }) => [label, value])),
    ]),
  );
}

test('System lists the device and its software', () => {
  expect(getValues('system')).toEqual({
    Device: { Manufacturer: 'Acme', Model: 'Test phone', Uptime: '1 d 2 h' },
    Software: {
      'Android version': '15',
      'API level': '35',
      'Security patch': '2026-12-01',
      Kernel: '6.1.75',
      Build: 'TEST.261201.001',
    },
  });
});

test('CPU lists the chip, each cluster and each core', () => {
  expect(getValues('cpu')).toEqual({
    Processor: {
      Chip: 'Test chip',
      Manufacturer: 'Acme',
      Architecture: 'arm64-v8a',
      Cores: '4',
      'Cores online': '4',
      Load: '37 %',
      'Average frequency': '2.10 GHz',
    },
    'Cluster 1': { Cores: '2 × Cortex-A55', 'Frequency range': '300 MHz – 2.00 GHz', Governor: 'schedutil' },
    'Cluster 2': { Cores: '2 × Cortex-A78', 'Frequency range': '500 MHz – 2.80 GHz', Governor: 'schedutil' },
    Cores: {
      'Core 0': '20 % · 1.80 GHz',
      'Core 1': '30 % · 1.80 GHz',
      'Core 2': '40 % · 2.40 GHz',
      'Core 3': '58 % · 2.40 GHz',
    },
  });
});

test('estimated load is labelled for the mean and for the cores', () => {
  expect(getValues('cpu', createSnapshot({ cpu: { loadEstimated: true } }))).toMatchObject({
    Processor: { Load: '37 % (estimated)' },
    'Cores · estimated load': { 'Core 0': '20 % · 1.80 GHz' },
  });
});

test('an offline core is "Not available"', () => {
  const snapshot = createSnapshot({ cpu: { loadPct: [20, null], freqMHz: [1800, null] } });

  expect(getValues('cpu', snapshot).Cores?.['Core 1']).toBe('Not available');
});

test.each([
  [[7], 'C7'],
  [[0, 1, 2, 3], 'C0–3'],
  [[0, 2], 'C0, 2'],
])('cores %j are labelled "%s"', (coreIndexes, expected) => {
  expect(formatCoreIndexes(coreIndexes)).toBe(expected);
});

test('RAM lists memory and swap', () => {
  expect(getValues('ram')).toEqual({
    Memory: { Total: '8.0 GB', Used: '4.0 GB', Available: '4.0 GB', 'Low on memory': 'No' },
    Swap: { 'Swap total': '2.0 GB', 'Swap used': '512 MB' },
  });
});

test('Battery lists charge, power and condition', () => {
  expect(getValues('battery')).toEqual({
    Charge: {
      Level: '80 %',
      Status: 'Discharging',
      'Power source': 'Battery',
      'Remaining charge': '4,000 mAh',
      'Battery Saver': 'Off',
    },
    Power: { Voltage: '4.00 V', Current: '−500 mA', Power: '−2.0 W' },
    Condition: {
      Health: 'Good',
      Temperature: '30.0 °C',
      'Estimated full capacity': '5,000 mAh',
      'Charge cycles': '120',
      Technology: 'Li-ion',
    },
  });
});

test('Display lists the screen and its modes', () => {
  expect(getValues('display')).toEqual({
    Screen: { Resolution: '1080 × 2400', Density: '420 dpi', 'Refresh rate': '120 Hz', HDR: 'HDR10' },
    'Display modes': { 'Mode 1': '1080 × 2400 · 120 Hz', 'Mode 2': '1080 × 2400 · 60 Hz' },
  });
});

test('a display without HDR is "Not supported", which differs from unreadable', () => {
  expect(getValues('display', createSnapshot({ display: { hdrTypes: [] } })).Screen?.HDR).toBe(
    'Not supported',
  );
});

test('Storage lists each volume, and numbers those of the same kind', () => {
  const card = { totalMB: 32_000, freeMB: 2000, kind: 'removable' } as const;
  const storage = [{ totalMB: 128_000, freeMB: 28_000, kind: 'internal' } as const, card, { ...card }];

  expect(getValues('storage', createSnapshot({ storage }))).toEqual({
    'Internal storage': { Total: '128 GB', Used: '100 GB', Free: '28.0 GB' },
    'Removable storage 1': { Total: '32.0 GB', Used: '30.0 GB', Free: '2.0 GB' },
    'Removable storage 2': { Total: '32.0 GB', Used: '30.0 GB', Free: '2.0 GB' },
    Activity: { Reading: '2.0 MB/s', Writing: '500 kB/s' },
  });
});

test('Temperatures groups the sensors under readable names', () => {
  expect(getValues('temps')).toEqual({
    'Reported by Android': { 'Thermal status': 'Normal', 'Battery temperature': '30.0 °C' },
    'CPU sensors': { 'CPU 0.0': '42.0 °C' },
    'GPU sensors': { 'GPU 0': '38.0 °C' },
    'Surface sensors': { Surface: '31.0 °C' },
  });
});

test('a sensor has its raw name as the caption', () => {
  const [, cpuGroup] = getTemperatureGroups(createSnapshot(), 'F');

  expect(cpuGroup?.fields).toEqual([{ label: 'CPU 0.0', value: '107.6 °F', caption: 'cpu-0-0' }]);
});

test('temperatures without the battery section omit the battery field', () => {
  const [statusGroup] = getTemperatureGroups({ temps: null, thermalStatus: 'light' }, 'C');

  expect(statusGroup?.fields).toEqual([{ label: 'Thermal status', value: 'Light throttling' }]);
});

test('Network lists the rates and the totals', () => {
  expect(getValues('network')).toEqual({
    Connection: { Type: 'Wi-Fi', Download: '1.2 MB/s', Upload: '48.0 kB/s' },
    'Traffic since the last restart': { Received: '3.0 GB', Sent: '400 MB' },
  });
});

test.each(CATEGORIES)('every %s field is "Not available" when nothing is readable', (category) => {
  const values = Object.values(getValues(category, createEmptySnapshot())).flatMap(Object.values);

  expect(new Set(values)).toEqual(new Set(['Not available']));
});
