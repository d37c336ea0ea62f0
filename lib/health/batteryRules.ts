import { BATTERY_LIMIT_C } from '@/lib/benchmark/safetyLimits';
import { formatCurrent, formatDuration, formatInteger, formatTemperature } from '@/lib/format/quantities';
import { getBatteryHealthLabel, getBatteryStatusLabel } from '@/lib/system/labels';
import type { Battery } from '@/lib/system/snapshot';

import { createProblem } from './finding';
import { getSeverity, NOT_REPORTED, type LiveRule } from './liveRule';

const TEMPERATURE_THRESHOLDS_C = { warning: 45, critical: BATTERY_LIMIT_C, hysteresis: 2 };
const WORN_CYCLE_COUNT = 800;
const DRAIN_CURRENT_MA = -100;
/** A burst of load can exceed a healthy charger for a few seconds. */
const MIN_DRAIN_DURATION_MS = 30_000;

export const checkBatteryTemperature: LiveRule = ({ snapshot: { battery }, tempUnit, previousSeverity }) => {
  if (battery.tempC === null) return NOT_REPORTED;
  const temperature = formatTemperature(battery.tempC, tempUnit);
  const severity = getSeverity(battery.tempC, TEMPERATURE_THRESHOLDS_C, previousSeverity);
  if (!severity) return { outcome: 'good', detail: temperature };
  const warningTemperature = formatTemperature(TEMPERATURE_THRESHOLDS_C.warning, tempUnit, 0);
  return createProblem({
    id: 'hot-battery',
    severity,
    section: 'battery',
    title: 'The battery is hot',
    evidence: `It is at ${temperature}. Batteries wear quickly at around ${warningTemperature} and above.`,
    advice: 'Unplug the phone, close demanding apps and keep it out of the sun until it cools.',
    action: { type: 'shortcut', shortcutId: 'battery-usage', label: 'See battery usage' },
  });
};

export const checkBatteryHealth: LiveRule = ({ snapshot: { battery } }) => {
  const { health, cycleCount } = battery;
  const cycles = `${formatInteger(cycleCount)} charge cycles`;
  const finding = {
    id: 'battery-health',
    section: 'battery',
    action: { type: 'shortcut', shortcutId: 'battery-usage', label: 'Open battery settings' },
  } as const;
  if (health !== null && health !== 'good') {
    const isTemporary = health === 'overheat' || health === 'cold';
    return createProblem({
      ...finding,
      severity: isTemporary ? 'warning' : 'critical',
      title: isTemporary ? 'The battery is outside its working range' : 'The battery reports a fault',
      evidence: `Android reports its health as “${getBatteryHealthLabel(health)}”${cycleCount === null ? '' : ` after ${cycles}`}.`,
      advice: isTemporary
        ? 'Let the phone return to room temperature before you charge it.'
        : 'Stop charging it and have the battery checked by a repairer.',
    });
  }
  if (cycleCount !== null && cycleCount >= WORN_CYCLE_COUNT) {
    return createProblem({
      ...finding,
      severity: 'warning',
      title: 'The battery may be worn',
      evidence: `It has had ${cycles}. Many batteries hold clearly less charge after ${WORN_CYCLE_COUNT}.`,
      advice: 'If the phone no longer lasts a day, consider a new battery.',
    });
  }
  if (health === null) return NOT_REPORTED;
  return {
    outcome: 'good',
    detail: cycleCount === null ? 'Android reports no fault' : `No fault, ${cycles}`,
  };
};

/** A drain starts at `DRAIN_CURRENT_MA` and lasts until the current is no longer negative. */
export function isDrainingWhilePluggedIn(
  { powerSource, currentMA, status }: Battery,
  wasDraining: boolean,
): boolean {
  if (powerSource === null || powerSource === 'battery') return false;
  // A charger can pause at a full battery, which then supplies the phone.
  if (status === 'full') return false;
  if (currentMA === null) return status === 'discharging';
  return wasDraining ? currentMA < 0 : currentMA <= DRAIN_CURRENT_MA;
}

export const checkCharging: LiveRule = ({ snapshot: { battery }, drainDurationMs }) => {
  const { powerSource, currentMA, status } = battery;
  if (powerSource === 'battery') return { outcome: 'notChecked', detail: 'Plug in a charger to check it' };
  if (isDrainingWhilePluggedIn(battery, drainDurationMs > 0)) {
    if (drainDurationMs < MIN_DRAIN_DURATION_MS) return { outcome: 'notChecked', detail: 'Still measuring' };
    const rate = currentMA === null ? '' : `, now at ${formatCurrent(-currentMA)}`;
    return createProblem({
      id: 'draining-plugged-in',
      severity: 'warning',
      section: 'battery',
      title: 'Draining while plugged in',
      evidence: `The battery has been losing charge for ${formatDuration(drainDurationMs / 1000)}${rate}.`,
      advice: 'Try another cable and a stronger charger, and check whether a charge limit is on.',
      action: { type: 'test', test: 'charging', label: 'Run the Charging test' },
    });
  }
  if (powerSource === null || currentMA === null) return NOT_REPORTED;
  return { outcome: 'good', detail: `${getBatteryStatusLabel(status)}, ${formatCurrent(currentMA)}` };
};
