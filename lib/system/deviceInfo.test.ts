import { convertDisplay, convertSystemInfo, convertThermalStatus } from './deviceInfo';

test('display modes are distinct, with the fastest first', () => {
  const modes = [60.000004, 120.00001, 60].map((refreshHz) => ({ widthPx: 1080, heightPx: 2400, refreshHz }));
  expect(convertDisplay({ modes }).modes?.map(({ refreshHz }) => refreshHz)).toEqual([120, 60]);
});

test('HDR types are named, and an invalid one is omitted', () => {
  expect(convertDisplay({ hdrTypes: [2, 4, -1] }).hdrTypes).toEqual(['HDR10', 'HDR10+']);
});

test('the build placeholders "unknown" and "" are null', () => {
  expect(convertSystemInfo({ manufacturer: 'unknown', securityPatch: '' }, null)).toMatchObject({
    manufacturer: null,
    securityPatch: null,
  });
});

test.each([
  [0, 'none'],
  [4, 'critical'],
  [-1, null],
  [7, null],
])('thermal status %d is %s', (status, expected) => {
  expect(convertThermalStatus(status)).toBe(expected);
});
