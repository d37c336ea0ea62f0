import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { parseCpuList } from './cpuList';

test.each([
  ['0,4-7\n', [0, 4, 5, 6, 7]],
  ['0 1 2\n', [0, 1, 2]],
  ['\n', null],
  ['3-1', null],
  ['0-4294967295', null],
  ['0-3,x', null],
])('%j is parsed as %j', (text, expected) => {
  expect(parseCpuList(text)).toEqual(expected);
});

test('any list of ids is parsed in ascending order', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(255), { minLength: 1 }), (coreIds) => {
      expect(parseCpuList(coreIds.join())).toEqual([...coreIds].sort((left, right) => left - right));
    }),
    PROPERTY_OPTIONS,
  );
});
