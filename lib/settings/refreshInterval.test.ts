import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { parseRefreshInterval } from './refreshInterval';

it.each([
  ['500', 500],
  ['5000', 5000],
  [' 750 ', 750],
  ['1,000', 1000],
  ['1.000', 1000],
  ['1 000', 1000],
  ['750 ms', 750],
])('accepts %j as %i', (text, refreshMs) => {
  expect(parseRefreshInterval(text)).toEqual({ outcome: 'accepted', refreshMs });
});

it.each(['499', '0', '-1000'])('raises %j to 500', (text) => {
  expect(parseRefreshInterval(text)).toEqual({ outcome: 'raised', refreshMs: 500 });
});

it.each(['5001', '1,000,000', '9'.repeat(400)])('lowers %j to 5000', (text) => {
  expect(parseRefreshInterval(text)).toEqual({ outcome: 'lowered', refreshMs: 5000 });
});

it.each(['abc', '', '1.5', '1,5', '0.750', '1e3', '10 00', '2 s'])('refuses %j', (text) => {
  expect(parseRefreshInterval(text)).toEqual({ outcome: 'refused' });
});

it('reads every supported interval with thousands separators', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 500, max: 5000 }),
      fc.constantFrom('en-GB', 'de-DE', 'fr-FR'),
      (refreshMs, locale) => {
        expect(parseRefreshInterval(refreshMs.toLocaleString(locale))).toEqual({
          outcome: 'accepted',
          refreshMs,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});
