import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { parseSettings } from './settings';

const DEFAULTS = { refreshMs: 1000, tempUnit: 'C', theme: 'system', widgetPermission: 'unknown' };

it.each([null, '', '{"refreshMs":', 'null', '[]', '42'])('gives the defaults for %j', (json) => {
  expect(parseSettings(json)).toEqual(DEFAULTS);
});

it('keeps the valid fields beside a corrupt one', () => {
  expect(parseSettings('{"refreshMs":1,"tempUnit":"F"}')).toEqual({ ...DEFAULTS, tempUnit: 'F' });
});

it('gives a supported interval for any stored value', () => {
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), fc.integer({ min: 0, max: 6000 })), (refreshMs) => {
      const settings = parseSettings(JSON.stringify({ refreshMs }));
      expect(settings.refreshMs >= 500 && settings.refreshMs <= 5000).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
