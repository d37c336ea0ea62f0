import { describeCharging, getChargerState, selectPeakReading } from './charging';

test.each([
  ['discharging', 'battery', -400, 'unplugged'],
  ['full', 'battery', -400, 'unplugged'],
  ['discharging', null, null, 'unplugged'],
  ['charging', 'ac', 2100, 'charging'],
  ['charging', null, null, 'charging'],
  ['charging', 'usb', -120, 'draining'],
  ['full', 'wireless', 0, 'full'],
  ['not_charging', 'ac', 0, 'idle'],
  ['discharging', 'usb', -300, 'idle'],
  ['unknown', null, null, 'unknown'],
] as const)('status %s on source %s at %s mA is %s', (status, powerSource, currentMA, expectedState) => {
  expect(getChargerState({ status, powerSource, currentMA })).toBe(expectedState);
});

test('the description omits an unreadable current', () => {
  expect(describeCharging({ status: 'charging', powerSource: 'ac', currentMA: null })).toBe(
    'Source: Mains charger. Status: Charging.',
  );
});

test.each([
  [900, 1450, 1450],
  [1450, 900, 1450],
  [1450, null, 1450],
  [null, -120, -120],
])('the peak of %s mA and then %s mA is %s mA', (peakMA, currentMA, expectedMA) => {
  const charging = { status: 'charging', powerSource: 'usb' } as const;
  const peak = selectPeakReading({ ...charging, currentMA: peakMA }, { ...charging, currentMA });
  expect(peak?.currentMA).toBe(expectedMA);
});

test('a reading on battery is never the peak', () => {
  expect(
    selectPeakReading(null, { status: 'discharging', powerSource: 'battery', currentMA: -400 }),
  ).toBeNull();
});
