import { formatRecentDateTime } from './dateTime';

const NOW_MS = new Date(2027, 0, 11, 0, 5).getTime();

it.each([
  ['2027-01-11T00:01', 'Today, 00:01'],
  ['2027-01-10T23:59', 'Yesterday, 23:59'],
  ['2027-01-08T09:31', '8 Jan, 09:31'],
  ['2026-12-31T18:00', '31 Dec 2026, 18:00'],
  ['2027-01-12T08:00', '12 Jan, 08:00'],
])('formats local time %s as %j', (instant, expected) => {
  expect(formatRecentDateTime(instant, NOW_MS)).toBe(expected);
});
