import { createHistorySeries, omitUnusedLoadSeries } from './series';

const BUCKET = { bucketIndex: 0, min: 40, max: 40, sum: 40, sampleCount: 1 };

test.each([
  ['only exact load', [BUCKET], [], ['cpuLoadPct']],
  ['only estimated load', [], [BUCKET], ['cpuLoadEstimatedPct']],
  ['both', [BUCKET], [BUCKET], ['cpuLoadPct', 'cpuLoadEstimatedPct']],
  ['neither', [], [], ['cpuLoadPct']],
])('a range with %s keeps the matching load charts', (_name, exactBuckets, estimatedBuckets, expected) => {
  const series = [
    createHistorySeries('cpuLoadPct', exactBuckets, 1),
    createHistorySeries('cpuLoadEstimatedPct', estimatedBuckets, 1),
  ];

  expect(omitUnusedLoadSeries(series).map(({ kind }) => kind)).toEqual(expected);
});
