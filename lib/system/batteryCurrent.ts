import { z } from 'zod';

import { filterRange } from './rawValues';
import type { Battery } from './snapshot';

/** No phone draws 20 A, so a larger magnitude is in µA. */
const MAX_CURRENT_MA = 20_000;
/** An awake phone on battery draws a current in this range; in µA these values would be under 10 mA. */
const MIN_AWAKE_CURRENT_MA = 20;
const MAX_DISCHARGE_CURRENT_MA = 10_000;
/** The current and the charger state update at different times, so one reading decides nothing. */
const MIN_READING_COUNT = 3;
const MAX_SIGN_SCORE = 10;

/** How this phone deviates from Android's µA, positive while charging. Only readings on battery show it. */
export const currentCalibrationSchema = z.object({
  isMilliamps: z.boolean(),
  /** Null until known. */
  isNegativeOnBattery: z.boolean().nullable(),
});

export type CurrentCalibration = z.infer<typeof currentCalibrationSchema>;

export const INITIAL_CALIBRATION: CurrentCalibration = { isMilliamps: false, isNegativeOnBattery: null };

type PowerState = Pick<Battery, 'status' | 'powerSource'>;

function isOnBattery({ status, powerSource }: PowerState): boolean {
  if (powerSource !== null) return powerSource === 'battery';
  return status === 'discharging' || status === 'not_charging';
}

/** 1 for charging, -1 for draining; null when `raw` could mean either. */
function getDirection(raw: number, power: PowerState, isNegativeOnBattery: boolean | null): number | null {
  if (isOnBattery(power) || power.status === 'discharging') return -1;
  // A weak charger leaves the status at "charging" while the battery drains; only the raw sign shows that.
  if (isNegativeOnBattery === true) return Math.sign(raw);
  // A positive value on battery is an inverted sign or a magnitude, so only a negative one is conclusive.
  if (isNegativeOnBattery === false) return raw < 0 ? 1 : null;
  return raw > 0 && (power.status === 'charging' || power.status === 'full') ? 1 : null;
}

/** Returns a converter of CURRENT_NOW to mA, positive while charging. A value in doubt is null. */
export function createCurrentConverter(
  initialCalibration = INITIAL_CALIBRATION,
  onCalibrationChange?: (calibration: CurrentCalibration) => void,
) {
  let calibration = initialCalibration;
  let isMicroamps = false;
  let previousRaw: number | null = null;
  let milliampReadingCount = 0;
  /** Negative minus positive readings on battery, clamped to ±MAX_SIGN_SCORE. */
  let signScore = 0;

  function updateCalibration(raw: number, power: PowerState) {
    const magnitude = Math.abs(raw);
    isMicroamps ||= magnitude > MAX_CURRENT_MA;
    // A fuel gauge repeats its value between measurements, even after the charger is unplugged.
    if (isOnBattery(power) && raw !== previousRaw) {
      if (magnitude >= MIN_AWAKE_CURRENT_MA && magnitude <= MAX_DISCHARGE_CURRENT_MA)
        milliampReadingCount += 1;
      signScore = Math.max(-MAX_SIGN_SCORE, Math.min(MAX_SIGN_SCORE, signScore - Math.sign(raw)));
    }
    previousRaw = raw;

    const isMilliamps =
      !isMicroamps && (calibration.isMilliamps || milliampReadingCount >= MIN_READING_COUNT);
    const isNegativeOnBattery =
      Math.abs(signScore) >= MIN_READING_COUNT ? signScore > 0 : calibration.isNegativeOnBattery;
    if (isMilliamps === calibration.isMilliamps && isNegativeOnBattery === calibration.isNegativeOnBattery)
      return;
    calibration = { isMilliamps, isNegativeOnBattery };
    onCalibrationChange?.(calibration);
  }

  return function convertCurrent(rawValue: number | null | undefined, power: PowerState): number | null {
    const raw = filterRange(rawValue, -MAX_CURRENT_MA * 1000, MAX_CURRENT_MA * 1000);
    if (raw === null) return null;
    updateCalibration(raw, power);
    // A charger can hold the battery at a few hundred µA, so a small magnitude alone does not mean mA.
    if (!isMicroamps && !calibration.isMilliamps) return null;
    // Android 7 and 8 report an unsupported property as 0; only a plugged-in phone can really draw nothing.
    if (raw === 0 && isOnBattery(power)) return null;
    const magnitudeMA = Math.round(Math.abs(raw) / (isMicroamps ? 1000 : 1));
    if (magnitudeMA === 0) return 0;
    const direction = getDirection(raw, power, calibration.isNegativeOnBattery);
    return direction === null ? null : direction * magnitudeMA;
  };
}
