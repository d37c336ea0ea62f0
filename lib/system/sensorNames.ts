import type { SensorGroup } from './snapshot';

/** Pattern of the lower-case zone type, group and readable name. The first match applies. */
const SENSOR_RULES: readonly [RegExp, SensorGroup, string][] = [
  [/^(shell_front|front_temp)/, 'surface', 'Front surface'],
  [/^(shell_back|back_temp)/, 'surface', 'Back surface'],
  [/^shell_frame/, 'surface', 'Frame'],
  [/^modem|^md$|^mdm|^cp_on_chip|^(lte|nr\d*)-|^sdr/, 'modem', 'Modem'],
  [/skin|shell|quiet|case/, 'surface', 'Surface'],
  [/display|oled|lcd|panel/, 'surface', 'Display'],
  [/gpu|g3d|mali/, 'gpu', 'GPU'],
  [/^(cpu[_-])?big/, 'cpu', 'CPU big cores'],
  [/^(cpu[_-])?mid/, 'cpu', 'CPU middle cores'],
  [/^(cpu[_-])?lit/, 'cpu', 'CPU little cores'],
  [/^cpullc/, 'cpu', 'CPU cache'],
  [/^cpuss|^cluster|^apc-/, 'cpu', 'CPU cluster'],
  [/cpu|x86_pkg|coretemp/, 'cpu', 'CPU'],
  // `soc_therm` is a thermistor on the board; these are sensors inside the chip.
  [/^soc(\d|_max|[_-]thermal|-thmzone)|^tsens|^tzts/, 'cpu', 'Chip'],
  [/batt|^bms|^maxfg/, 'battery', 'Battery'],
  [/charg|chg/, 'power', 'Charger'],
  [/usb|^conn[_-]/, 'power', 'USB port'],
  [/pmic|^pm[a-z]?\d|buck/, 'power', 'Power chip'],
  [/wlan|wifi|wmt|consys/, 'modem', 'Wi-Fi'],
  [/(^|[_-]|lte|md|nr|mtkts)pa(\d|[_-]|$)/, 'modem', 'Radio amplifier'],
  [/^rf|mmw|beamer|^qtm/, 'modem', 'Radio'],
  [/flash/, 'other', 'Camera flash'],
  [/cam|^isp/, 'other', 'Camera'],
  [/ddr|mem/, 'other', 'Memory'],
  [/ufs|emmc/, 'other', 'Storage'],
  [/npu|tpu|^nsp|^ai\d|hvx/, 'other', 'AI processor'],
  [/video/, 'other', 'Video processor'],
  [/audio|spk/, 'other', 'Audio'],
  [/board|^xo[_-]|^sys-therm|^msm[_-]therm|^soc_therm|^ap_ntc|^mtktsap$/, 'other', 'Main board'],
];

function findSensorRule(sensor: string) {
  const zoneType = sensor.toLowerCase();
  return SENSOR_RULES.find(([pattern]) => pattern.test(zoneType));
}

export function getSensorGroup(sensor: string): SensorGroup {
  return findSensorRule(sensor)?.[1] ?? 'other';
}

/** "cpu-1-0-usr" gives "CPU 1.0". A zone type with no known meaning is returned unchanged. */
export function getSensorLabel(sensor: string): string {
  const name = findSensorRule(sensor)?.[2];
  if (!name) return sensor;
  // Indexes have one or two digits; longer numbers are part numbers, as in "pm8550_tz".
  const indexes = sensor.replace(/g3d|q6|sub6|x86|\d{3,}/gi, '').match(/\d+/g);
  return indexes ? `${name} ${indexes.join('.')}` : name;
}
