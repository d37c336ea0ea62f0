import { filterRange } from './rawValues';
import type { Battery } from './snapshot';

/** No phone draws 20 A, so a larger magnitude is in µA. */
const MAX_CURRENT_MA = 20_000;
/** An awake phone on battery draws a current in this range; in µA these values would be under 10 mA. */
const MIN_AWAKE_CURRENT_MA = 20;
const MAX_DISCHARGE_CURRENT_MA = 10_000;
/** From this level a charger can taper or hold, and a real current of a few hundred µA occurs. */
const TAPER_START_PCT = 80;
const SIGN_SCORE_DECAY = 0.95;

/**
 * Returns a converter of CURRENT_NOW to mA, positive while charging. Android specifies µA with that sign,
 * but vendors also report mA and the opposite sign, so the converter learns both from the readings.
 */
export function createCurrentConverter() {
  let unitsPerMA: number | null = null;
  /** Positive when most recent readings on battery had the specified sign. */
  let standardSignScore = 0;

  return function convertCurrent(
    rawValue: number | null | undefined,
    { pct, status, powerSource }: Pick<Battery, 'pct' | 'status' | 'powerSource'>,
  ): number | null {
    const raw = filterRange(rawValue, -MAX_CURRENT_MA * 1000, MAX_CURRENT_MA * 1000);
    if (raw === null) return null;
    const isOnBattery =
      powerSource === null
        ? status === 'discharging' || status === 'not_charging'
        : powerSource === 'battery';
    // Android 7 and 8 report an unsupported property as 0; only a plugged-in phone can really draw nothing.
    if (raw === 0) return unitsPerMA !== null && !isOnBattery ? 0 : null;

    const magnitude = Math.abs(raw);
    const isPlausibleInMA = magnitude >= MIN_AWAKE_CURRENT_MA;
    if (magnitude > MAX_CURRENT_MA) unitsPerMA = 1000;
    else if (isOnBattery && isPlausibleInMA && magnitude <= MAX_DISCHARGE_CURRENT_MA) unitsPerMA ??= 1;
    // A score, not the last reading: the current reverses a moment before the broadcast reports a charger.
    if (isOnBattery) standardSignScore = SIGN_SCORE_DECAY * standardSignScore - Math.sign(raw);
    const isBulkCharging = status === 'charging' && pct !== null && pct < TAPER_START_PCT;
    const divisor = unitsPerMA ?? (isBulkCharging && isPlausibleInMA ? 1 : null);
    if (divisor === null) return null;

    const magnitudeMA = Math.round(magnitude / divisor);
    if (magnitudeMA === 0) return 0;
    if (isOnBattery || status === 'discharging') return -magnitudeMA;
    // A weak charger leaves the status at "charging" while the battery drains; only the raw sign shows that.
    if (standardSignScore > 0) return Math.sign(raw) * magnitudeMA;
    return status === 'charging' || status === 'full' ? magnitudeMA : null;
  };
}
