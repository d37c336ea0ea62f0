import { describeCharging, getChargerState } from './charging';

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
