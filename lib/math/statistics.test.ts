import { calculateMean, calculateMedian, findMaximum } from './statistics';

test('the mean skips null values', () => expect(calculateMean([2, null, 4])).toBe(3));
test('the median of an odd count is the middle value', () => expect(calculateMedian([100, 9, 10])).toBe(10));
test('the median of an even count is between the middle values', () =>
  expect(calculateMedian([1, 4, null, 2, 100])).toBe(3));
test('the maximum of negative values is not raised by a null', () =>
  expect(findMaximum([-5, null, -2])).toBe(-2));
test.each([calculateMean, calculateMedian, findMaximum])('%p is null without a value', (calculate) =>
  expect(calculate([null])).toBeNull(),
);
