interface CounterReading {
  count: number;
  timeMs: number;
}

/**
 * Returns a function that takes successive readings of a cumulative counter and gives its rate per second
 * over the shortest window of at least `minWindowMs`. The rate is null until such a window exists.
 */
export function createRateCalculator(minWindowMs: number) {
  let readings: CounterReading[] = [];
  return function computeRate(count: number | null, timeMs: number): number | null {
    // An unreadable or reset counter invalidates the window.
    if (count === null || count < (readings[readings.length - 1]?.count ?? 0)) readings = [];
    if (count === null) return null;
    const isOldEnough = (reading?: CounterReading) =>
      reading !== undefined && timeMs - reading.timeMs >= minWindowMs;
    while (isOldEnough(readings[1])) readings.shift();
    const [baseline] = readings;
    readings.push({ count, timeMs });
    if (!baseline || !isOldEnough(baseline)) return null;
    return Math.round(((count - baseline.count) * 1000) / (timeMs - baseline.timeMs));
  };
}
