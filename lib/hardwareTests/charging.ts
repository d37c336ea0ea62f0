import { formatCurrent } from '@/lib/format/quantities';
import { getBatteryStatusLabel, getPowerSourceLabel } from '@/lib/system/labels';
import type { Battery } from '@/lib/system/snapshot';

type ChargingReading = Pick<Battery, 'status' | 'powerSource' | 'currentMA'>;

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

export function describeCharging(reading: ChargingReading): string {
  const state = getChargerState(reading);
  if (state === 'unknown') return 'This phone does not report its charging state.';
  if (state === 'unplugged') return 'No charger detected.';
  const { status, powerSource, currentMA } = reading;
  const facts = [
    powerSource !== null && `Source: ${getPowerSourceLabel(powerSource)}.`,
    status !== 'unknown' && `Status: ${getBatteryStatusLabel(status)}.`,
    currentMA !== null && `Current: ${formatCurrent(currentMA)}.`,
  ];
  return facts.filter(Boolean).join(' ');
}
