import { createSnapshot, type SnapshotOverrides } from '@/test/createSnapshot';

import { checkBatteryHealth, checkBatteryTemperature, checkCharging } from './batteryRules';
import { listFindings } from './finding';
import type { LiveRule, LiveRuleInput } from './liveRule';
import { checkMemory, checkStorageSpace, checkThrottling } from './systemRules';

function applyRule(rule: LiveRule, overrides: SnapshotOverrides, input: Partial<LiveRuleInput> = {}) {
  return rule({
    snapshot: createSnapshot(overrides),
    tempUnit: 'C',
    previousSeverity: null,
    drainDurationMs: 0,
    ...input,
  });
}

/** The severity of the finding, or the outcome if there is none. */
function getGrade(...args: Parameters<typeof applyRule>) {
  const result = applyRule(...args);
  return listFindings([result])[0]?.severity ?? result.outcome;
}

it.each([
  [44.9, null, 'good'],
  [45, null, 'warning'],
  [49.9, null, 'warning'],
  [50, null, 'critical'],
  [43, 'warning', 'warning'],
  [42.9, 'warning', 'good'],
  [48, 'critical', 'critical'],
  [47.9, 'critical', 'warning'],
  [null, 'warning', 'notChecked'],
] as const)('a battery at %s °C after %s is %s', (tempC, previousSeverity, expected) => {
  expect(getGrade(checkBatteryTemperature, { battery: { tempC } }, { previousSeverity })).toBe(expected);
});

it('states the battery temperature in the chosen unit', () => {
  const result = applyRule(checkBatteryTemperature, { battery: { tempC: 46 } }, { tempUnit: 'F' });
  expect(listFindings([result])[0]?.evidence).toMatch(/114\.8\s°F.*113\s°F/);
});

it.each([
  ['light', null, 'good'],
  ['moderate', null, 'warning'],
  ['severe', null, 'critical'],
  ['light', 'warning', 'warning'],
  ['none', 'warning', 'good'],
  [null, null, 'notChecked'],
] as const)('thermal status %s after %s is %s', (thermalStatus, previousSeverity, expected) => {
  expect(getGrade(checkThrottling, { thermalStatus }, { previousSeverity })).toBe(expected);
});

it.each([
  ['good', 799, 'good'],
  ['good', 800, 'warning'],
  ['cold', null, 'warning'],
  ['dead', null, 'critical'],
  [null, 100, 'notChecked'],
] as const)('battery health %s with %s cycles is %s', (health, cycleCount, expected) => {
  expect(getGrade(checkBatteryHealth, { battery: { health, cycleCount } })).toBe(expected);
});

it.each([
  [-99, 0, 'good'],
  [-100, 0, 'notChecked'],
  [-100, 29_999, 'notChecked'],
  [-100, 30_000, 'warning'],
  [-1, 30_000, 'warning'],
  [0, 30_000, 'good'],
  [null, 0, 'notChecked'],
])('%s mA on a charger after %i ms of drain is %s', (currentMA, drainDurationMs, expected) => {
  const battery = { powerSource: 'usb', status: 'charging', currentMA } as const;
  expect(getGrade(checkCharging, { battery }, { drainDurationMs })).toBe(expected);
});

it('does not count the discharge of a full battery on its charger as a drain', () => {
  const battery = { powerSource: 'ac', status: 'full', currentMA: -250 } as const;
  expect(getGrade(checkCharging, { battery }, { drainDurationMs: 60_000 })).toBe('good');
});

it('does not check charging on battery power', () => {
  expect(getGrade(checkCharging, { battery: { powerSource: 'battery', currentMA: -900 } })).toBe(
    'notChecked',
  );
});

it.each([
  [6401, 64_000, null, 'good'],
  [6400, 64_000, null, 'warning'],
  [10_001, 512_000, null, 'good'],
  [10_000, 512_000, null, 'warning'],
  [1001, 64_000, null, 'warning'],
  [1000, 64_000, null, 'critical'],
  [6650, 64_000, 'warning', 'warning'],
  [6651, 64_000, 'warning', 'good'],
] as const)('%i of %i MB free after %s is %s', (freeMB, totalMB, previousSeverity, expected) => {
  const storage = [{ freeMB, totalMB, kind: 'internal' as const }];
  expect(getGrade(checkStorageSpace, { storage }, { previousSeverity })).toBe(expected);
});

it.each([
  [801, false, null, 'good'],
  [800, false, null, 'warning'],
  [3000, true, null, 'warning'],
  [1200, false, 'warning', 'warning'],
  [1201, false, 'warning', 'good'],
  [null, false, null, 'notChecked'],
] as const)(
  '%s of 10,000 MB of RAM with lowMemory %s after %s is %s',
  (availableMB, lowMemory, previousSeverity, expected) => {
    expect(
      getGrade(checkMemory, { ram: { totalMB: 10_000, availableMB, lowMemory } }, { previousSeverity }),
    ).toBe(expected);
  },
);
