import { formatBucketTime, getHistoryWindow, HISTORY_RANGES } from './ranges';

const NOW_MS = new Date(2027, 0, 11, 14, 2).getTime();

test.each([
  [HISTORY_RANGES[0], '13:02'],
  [HISTORY_RANGES[1], '08:02'],
  [HISTORY_RANGES[2], 'Sun 14:02'],
])('the time axis of %j runs from "%s" to "now"', (range, startLabel) => {
  const timeWindow = getHistoryWindow(range, NOW_MS);

  expect([0, timeWindow.bucketCount - 1].map((index) => formatBucketTime(timeWindow, index))).toEqual([
    startLabel,
    'now',
  ]);
});
