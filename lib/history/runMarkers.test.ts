import { createRunMarkers, getRunLegend } from './runMarkers';

const getTimeMs = (hour: number, minute: number) => new Date(2027, 0, 11, hour, minute).getTime();
const WINDOW = { startMs: getTimeMs(9, 0), endMs: getTimeMs(10, 0), bucketMs: 20_000, bucketCount: 180 };

function createRunAt(hour: number, minute: number, kind: 'cpu' | 'stress' = 'cpu') {
  return { kind, startedAt: new Date(getTimeMs(hour, minute)).toISOString() };
}

test('only a run inside the window is marked, at its start', () => {
  const markers = createRunMarkers(
    [createRunAt(8, 59), createRunAt(9, 15), createRunAt(10, 0)],
    new Map(),
    WINDOW,
  );

  expect(markers.map(({ fraction }) => fraction)).toEqual([0.25]);
});

test('a start that was shifted by a wall clock change replaces startedAt', () => {
  const runStarts = new Map([[getTimeMs(14, 30), getTimeMs(9, 30)]]);

  expect(createRunMarkers([createRunAt(14, 30)], runStarts, WINDOW)[0]?.fraction).toBe(0.5);
});

test('the legend gives the time of a single run and the count of several', () => {
  const markers = createRunMarkers(
    [createRunAt(9, 5), createRunAt(9, 10), createRunAt(9, 20, 'stress')],
    new Map(),
    WINDOW,
  );

  expect(getRunLegend(markers).map(({ label }) => label)).toEqual(['CPU Score × 2', 'Stress Test 09:20']);
});
