import { formatHistoryCsv, getHistoryFileName } from './csv';
import { HISTORY_RANGES } from './ranges';

const ROW = {
  ts: Date.UTC(2027, 0, 11, 9, 30),
  values: { cpuLoadEstimatedPct: 37.26, cpuTempC: 40, batteryPowerW: -1.678, rxBps: 1_200_000.4 },
};

test('a row has one cell per column, and an unreadable value is an empty cell', () => {
  expect(formatHistoryCsv([ROW], 'C')).toBe(
    'time_utc,cpu_load_pct,cpu_load_estimated_pct,cpu_frequency_mhz,ram_used_mib,cpu_temperature_c,gpu_temperature_c,' +
      'battery_temperature_c,battery_level_pct,battery_power_w,download_bytes_per_s,upload_bytes_per_s\r\n' +
      '2027-01-11T09:30:00.000Z,,37.3,,,40.0,,,,-1.68,1200000,\r\n',
  );
});

test('temperature columns and their names follow the °F setting', () => {
  const cells = formatHistoryCsv([ROW], 'F')
    .trim()
    .split('\r\n')
    .map((line) => line.split(',')[5]);

  expect(cells).toEqual(['cpu_temperature_f', '104.0']);
});

test('the file name holds the range and the local time', () => {
  expect(getHistoryFileName(HISTORY_RANGES[1], new Date(2027, 0, 11, 9, 5).getTime())).toBe(
    'coregauge-history-6h-2027-01-11-0905.csv',
  );
});
