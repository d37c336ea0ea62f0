import { createCurrentConverter } from './batteryCurrent';
import type { RawBattery } from './deviceModule';
import { EMPTY_SECTIONS } from './emptySections';
import { divideRounded, filterRange, isNearFreezing, normaliseText } from './rawValues';
import type { Battery } from './snapshot';

// By the values of BatteryManager's BATTERY_STATUS_*, BATTERY_HEALTH_* and BATTERY_PLUGGED_* constants.
const STATUSES: Record<number, Battery['status']> = {
  2: 'charging',
  3: 'discharging',
  4: 'not_charging',
  5: 'full',
};
const HEALTH_VALUES: Record<number, Battery['health']> = {
  2: 'good',
  3: 'overheat',
  4: 'dead',
  5: 'overvoltage',
  6: 'failure',
  7: 'cold',
};
const POWER_SOURCES: Record<number, Battery['powerSource']> = {
  0: 'battery',
  1: 'ac',
  2: 'usb',
  4: 'wireless',
  8: 'dock',
};

const MIN_FULL_CAPACITY_MAH = 500;
const MAX_FULL_CAPACITY_MAH = 30_000;
/** Below these levels the rounding of the percentage dominates charge ÷ level. */
const MIN_PCT_FOR_UNIT = 5;
const MIN_PCT_FOR_ESTIMATE = 20;

function convertLevel({ level, scale }: RawBattery): number | null {
  const validScale = filterRange(scale, 1);
  const validLevel = filterRange(level, 0, validScale ?? 0);
  return validLevel === null || validScale === null ? null : Math.round((100 * validLevel) / validScale);
}

/** Accepts mV and µV. Whole volts, which some vendors report, are too coarse to show: 3 means 3.0 to 3.99 V. */
function convertVoltage(voltage: number | null | undefined): number | null {
  return filterRange(voltage, 2000, 20_000) ?? divideRounded(filterRange(voltage, 2e6, 20e6), 1000);
}

/** Units per mAh: 1000 as Android specifies, or 1. It is the one that implies a plausible full capacity. */
function inferChargeDivisor(chargeCounter: number, pct: number): number | null {
  const impliedFull = (chargeCounter * 100) / pct;
  const isPlausible = (divisor: number) =>
    filterRange(impliedFull / divisor, MIN_FULL_CAPACITY_MAH, MAX_FULL_CAPACITY_MAH) !== null;
  return [1000, 1].find(isPlausible) ?? null;
}

/** Returns a converter of successive battery readings. It keeps the vendor units that it has detected. */
export function createBatteryConverter(convertCurrent = createCurrentConverter()) {
  let chargeDivisor: number | null = null;
  let previousTempC: number | null = null;

  function convertCharge(rawValue: number | null | undefined, pct: number | null): number | null {
    const chargeCounter = filterRange(rawValue, 1, MAX_FULL_CAPACITY_MAH * 1000);
    if (chargeCounter === null) return null;
    if (pct !== null && pct >= MIN_PCT_FOR_UNIT) chargeDivisor = inferChargeDivisor(chargeCounter, pct);
    else if (chargeCounter > MAX_FULL_CAPACITY_MAH) chargeDivisor = 1000;
    return chargeDivisor === null ? null : Math.round(chargeCounter / chargeDivisor);
  }

  function convertTemperature(rawValue: number | null | undefined): number | null {
    const tenthsC = filterRange(rawValue, -399, 1000);
    if (tenthsC === null || (tenthsC === 0 && !isNearFreezing(previousTempC))) return null;
    previousTempC = tenthsC / 10;
    return previousTempC;
  }

  return function convertBattery(raw: RawBattery | null): Battery {
    if (!raw || raw.present === false) return EMPTY_SECTIONS.battery;
    const pct = convertLevel(raw);
    const status = STATUSES[raw.status ?? -1] ?? 'unknown';
    const powerSource = POWER_SOURCES[raw.plugged ?? -1] ?? null;
    const capacityMAh = convertCharge(raw.chargeCounter, pct);
    const voltageMV = convertVoltage(raw.voltage);
    const currentMA = convertCurrent(raw.currentNow, { status, powerSource });
    const canEstimateFull = capacityMAh !== null && pct !== null && pct >= MIN_PCT_FOR_ESTIMATE;
    return {
      pct,
      status,
      tempC: convertTemperature(raw.temperature),
      capacityMAh,
      voltageMV,
      health: HEALTH_VALUES[raw.health ?? -1] ?? null,
      currentMA,
      powerW:
        currentMA === null || voltageMV === null ? null : Math.round((currentMA * voltageMV) / 1000) / 1000,
      cycleCount: filterRange(raw.cycleCount, 1),
      technology: normaliseText(raw.technology),
      powerSource,
      estimatedFullCapacityMAh: canEstimateFull ? Math.round((capacityMAh * 100) / pct) : null,
      batterySaver: raw.powerSaveMode ?? null,
    };
  };
}
