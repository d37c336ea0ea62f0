import { formatCurrent } from '@/lib/format/quantities';
import { getBatteryStatusLabel, getPowerSourceLabel } from '@/lib/system/labels';
import type { Battery } from '@/lib/system/snapshot';

export type ChargingReading = Pick<Battery, 'status' | 'powerSource' | 'currentMA'>;

/** `idle`: a charger is connected but the battery takes no charge. `draining`: it still loses charge. */
export type ChargerState = 'unknown' | 'unplugged' | 'charging' | 'full' | 'idle' | 'draining';

export function getChargerState({ status, powerSource, currentMA }: ChargingReading): ChargerState {
  if (powerSource === 'battery') return 'unplugged';
  if (status === 'full') return 'full';
  if (status === 'charging') return currentMA !== null && currentMA < 0 ? 'draining' : 'charging';
  if (powerSource !== null) return 'idle';
  return status === 'discharging' ? 'unplugged' : 'unknown';
}

export function isChargerConnected(state: ChargerState): boolean {
  return state !== 'unknown' && state !== 'unplugged';
}

/**
 * The reading with the highest current while a charger was connected, else null. The last one would be
 * misleading: the current reverses a moment before Android reports the unplugging.
 */
export function selectPeakReading(peak: ChargingReading | null, reading: ChargingReading) {
  if (!isChargerConnected(getChargerState(reading))) return peak;
  if (peak === null || peak.currentMA === null) return reading;
  return reading.currentMA !== null && reading.currentMA > peak.currentMA ? reading : peak;
}

/** `reading` is the peak reading, or the last one if no charger was connected. */
export function describeCharging(reading: ChargingReading): string {
  const state = getChargerState(reading);
  if (state === 'unknown') return 'This phone does not report its charging state.';
  if (state === 'unplugged') return 'No charger detected.';
  const { status, powerSource, currentMA } = reading;
  const facts = [
    powerSource !== null && `Source: ${getPowerSourceLabel(powerSource)}.`,
    status !== 'unknown' && `Status: ${getBatteryStatusLabel(status)}.`,
    currentMA !== null && `Highest current: ${formatCurrent(currentMA)}.`,
  ];
  return facts.filter(Boolean).join(' ');
}
