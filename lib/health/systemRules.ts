import { formatPercent, formatRam, formatStorage } from '@/lib/format/quantities';
import { getThermalStatusLabel } from '@/lib/system/labels';
import { THERMAL_STATUSES } from '@/lib/system/snapshot';

import { createProblem } from './finding';
import { getSeverity, NOT_REPORTED, type LiveRule } from './liveRule';

const THERMAL_THRESHOLDS = {
  warning: THERMAL_STATUSES.indexOf('moderate'),
  critical: THERMAL_STATUSES.indexOf('severe'),
  hysteresis: 1,
};
const STORAGE_LIMITS = { warningFraction: 0.1, maxWarningMB: 10_000, criticalMB: 1000, hysteresisMB: 250 };
const LOW_MEMORY_PCT = 8;
const RECOVERED_MEMORY_PCT = 12;

export const checkThrottling: LiveRule = ({ snapshot: { thermalStatus }, previousSeverity }) => {
  if (thermalStatus === null) return NOT_REPORTED;
  const level = THERMAL_STATUSES.indexOf(thermalStatus);
  const statusLabel = getThermalStatusLabel(thermalStatus);
  const severity = getSeverity(level, THERMAL_THRESHOLDS, previousSeverity);
  if (!severity) return { outcome: 'good', detail: `Android reports “${statusLabel}”` };
  return createProblem({
    id: 'thermal-throttling',
    severity,
    section: 'temperatures',
    title: 'Android is slowing the phone to cool it',
    evidence: `It reports heat level ${level} of ${THERMAL_STATUSES.length - 1}, “${statusLabel}”.`,
    advice: 'Take off the case and pause games, video and charging for a few minutes.',
    action: { type: 'shortcut', shortcutId: 'battery-saver', label: 'Open Battery Saver' },
  });
};

export const checkStorageSpace: LiveRule = ({ snapshot: { storage }, previousSeverity }) => {
  const volume = storage?.find(({ kind }) => kind === 'internal');
  if (!volume) return NOT_REPORTED;
  const { warningFraction, maxWarningMB, criticalMB, hysteresisMB } = STORAGE_LIMITS;
  const { totalMB, freeMB } = volume;
  const usedThresholdsMB = {
    warning: totalMB - Math.min(totalMB * warningFraction, maxWarningMB),
    critical: totalMB - criticalMB,
    hysteresis: hysteresisMB,
  };
  const severity = getSeverity(totalMB - freeMB, usedThresholdsMB, previousSeverity);
  if (!severity) return { outcome: 'good', detail: `${formatStorage(freeMB)} free` };
  return createProblem({
    id: 'storage-full',
    severity,
    section: 'storage',
    title: 'Storage is nearly full',
    evidence: `Only ${formatStorage(freeMB)} of ${formatStorage(totalMB)} is free.`,
    advice: 'Delete videos, downloads or apps you don’t need, so that updates can install.',
    action: { type: 'shortcut', shortcutId: 'storage', label: 'Open storage settings' },
  });
};

export const checkMemory: LiveRule = ({ snapshot: { ram }, previousSeverity }) => {
  const { availableMB, totalMB, lowMemory } = ram;
  if (availableMB === null || !totalMB) return NOT_REPORTED;
  const availablePct = (100 * availableMB) / totalMB;
  const isLow = lowMemory || availablePct <= (previousSeverity ? RECOVERED_MEMORY_PCT : LOW_MEMORY_PCT);
  if (!isLow) return { outcome: 'good', detail: `${formatRam(availableMB)} available` };
  return createProblem({
    id: 'low-memory',
    severity: 'warning',
    section: 'hardware',
    title: 'Memory is low',
    evidence: `${formatRam(availableMB)} of ${formatRam(totalMB)} is available (${formatPercent(availablePct)}).`,
    advice: 'Close apps you aren’t using, or restart the phone if it stays slow.',
    action: { type: 'shortcut', shortcutId: 'all-apps', label: 'Open app settings' },
  });
};
