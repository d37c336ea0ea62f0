import { calculateMedian } from '@/lib/math/statistics';

import { isNearFreezing, parseInteger } from './rawValues';
import { getSensorGroup } from './sensorNames';
import type { SensorGroup, Temperature } from './snapshot';

export type IgnoreReason =
  'not_temperature' | 'constant' | 'unreadable' | 'placeholder' | 'unknown_unit' | 'implausible';

export interface IgnoredZone {
  id: string;
  sensor: string;
  reason: IgnoreReason;
}

/** A zone and what its earlier readings established. */
export interface ThermalZone {
  readonly id: string;
  readonly sensor: string;
  readonly group: SensorGroup;
  /** Set when the type alone shows that the zone is not a temperature; such a zone is never read. */
  readonly typeRejection: IgnoreReason | null;
  /** The constant that this zone's driver reports when it has no sensor. */
  readonly defaultRawValue: number | null;
  /** Raw units per °C, once known. */
  divisor: number | null;
  previousC: number | null;
  /** Why the last reading was ignored; null if it was valid. */
  rejection: IgnoreReason | null;
}

const NON_TEMPERATURE_TYPE = /vbat|ibat|bcl-lvl|vph-lvl|^(soc|socd|soc_usr|battery_cycle)$/;
/** Limits, not readings. Tensor chips also publish their over-current and under-voltage limits as zones. */
const CONSTANT_TYPE = /^lmh-dcvs|hw-trip|^(soft_)?ocp_|^batoilo|^vdroop|^smpl_/;
const SENTINELS = new Set([-274_000, -273_000, -127_000, -40_960, -40_000, -12_700, -40]);
const MIN_PLAUSIBLE_C = -40;
const MAX_PLAUSIBLE_C = 150;
const COLD_DEVICE_C = 15;
/** A wireless-charging thermistor that is not fitted can read over 100 °C on a cool phone. */
const WIRELESS_CHARGER_TYPE = /wp[_-]therm/;
const MAX_FIRST_WIRELESS_CHARGER_C = 90;

function getDefaultRawValue(zoneType: string): number | null {
  if (/[_-]tz$/.test(zoneType)) return 37_000;
  return /^(modem|beamer)-/.test(zoneType) ? 27_000 : null;
}

export function createThermalZone(sensor: string, zoneIndex: number): ThermalZone {
  const zoneType = sensor.toLowerCase();
  let typeRejection: IgnoreReason | null = null;
  if (NON_TEMPERATURE_TYPE.test(zoneType)) typeRejection = 'not_temperature';
  else if (CONSTANT_TYPE.test(zoneType)) typeRejection = 'constant';
  return {
    id: `${sensor}#${zoneIndex}`,
    sensor,
    group: getSensorGroup(sensor),
    typeRejection,
    defaultRawValue: getDefaultRawValue(zoneType),
    divisor: null,
    previousC: null,
    rejection: typeRejection,
  };
}

/** Median of the readings that are clearly in millidegrees; null when there is none. */
function getReferenceC(rawValues: readonly (number | null)[]): number | null {
  const median = calculateMedian(
    rawValues.filter((raw) => raw !== null && Math.abs(raw) > 1500 && !SENTINELS.has(raw)),
  );
  return median === null ? null : median / 1000;
}

/** Infers the unit from the magnitude. Where two units fit, the device's other zones decide. */
function inferDivisor(sensor: string, raw: number, getDeviceC: () => number | null): number | null {
  const isTsens = sensor.startsWith('tsens_tz_sensor');
  const magnitude = Math.abs(raw);
  if (magnitude > 1500 || (magnitude >= 1000 && !isTsens)) return 1000;
  if (!isTsens && !sensor.includes('_therm')) return null;

  const deviceC = getDeviceC();
  const isColdDevice = deviceC !== null && deviceC < COLD_DEVICE_C;
  // 1020 is 102 °C on a warm device and 1.02 °C on a cold one.
  if (magnitude >= 1000) return isColdDevice ? 1000 : 10;
  // 120 is not 120 °C on a cold device, nor on a running device with no other zone.
  const isTooHighForDegrees =
    magnitude >= 150 || (deviceC === null ? raw >= 110 : isColdDevice && raw > deviceC + 40);
  if (!isTooHighForDegrees) return 1;
  return isTsens ? 10 : null;
}

function convertReading(
  zone: ThermalZone,
  raw: number | null,
  getDeviceC: () => number | null,
): number | IgnoreReason {
  if (raw === null) return 'unreadable';
  if (SENTINELS.has(raw)) return 'placeholder';
  // A working sensor can pass through its driver's default value.
  if (raw === zone.defaultRawValue && zone.previousC === null) return 'placeholder';
  const isNearZero = raw === 0 || (zone.divisor === 1000 && raw > -1000 && raw < 1000);
  if (isNearZero && !isNearFreezing(zone.previousC)) return 'placeholder';

  const divisor = zone.divisor ?? inferDivisor(zone.sensor, raw, getDeviceC);
  if (divisor === null) return 'unknown_unit';
  const tempC = raw / divisor;
  if (tempC <= MIN_PLAUSIBLE_C || tempC > MAX_PLAUSIBLE_C) return 'implausible';
  const isFirstReading = zone.previousC === null;
  if (isFirstReading && tempC > MAX_FIRST_WIRELESS_CHARGER_C && WIRELESS_CHARGER_TYPE.test(zone.sensor))
    return 'implausible';
  // Whole degrees stay provisional: a later, larger reading can show that the unit is finer.
  if (divisor !== 1) zone.divisor = divisor;
  zone.previousC = tempC;
  return tempC;
}

/** Converts the content of each zone's `temp` file, updates the zones' state and returns the valid readings. */
export function convertZoneReadings(
  zones: readonly ThermalZone[],
  contents: readonly (string | null)[],
): Temperature[] {
  const rawValues = contents.map(parseInteger);
  let deviceC: number | null | undefined;
  const getDeviceC = () => (deviceC === undefined ? (deviceC = getReferenceC(rawValues)) : deviceC);
  const temperatures: Temperature[] = [];
  zones.forEach((zone, index) => {
    const result = convertReading(zone, rawValues[index] ?? null, getDeviceC);
    zone.rejection = typeof result === 'number' ? null : result;
    if (typeof result === 'number')
      temperatures.push({ sensor: zone.sensor, c: result, id: zone.id, group: zone.group });
  });
  return temperatures;
}
