import { captureSchema } from '@/lib/system/capture';

import { replayCapture } from './replayCapture';

const replaySamples = (samples: unknown[]) => replayCapture(captureSchema.parse({ samples }));

test('the snapshot describes the last sample', async () => {
  const samples = [40, 39].map((level) => ({ battery: { level, scale: 100 } }));
  expect((await replaySamples(samples)).battery.pct).toBe(39);
});

test('load is measured between the last two samples', async () => {
  const samples = ['cpu0 0 0 0 0', 'cpu0 25 0 0 75'].map((stat) => ({
    files: { '/proc/stat': stat, '/sys/devices/system/cpu/present': '0' },
  }));
  expect((await replaySamples(samples)).cpu.loadPct).toEqual([25]);
});

test('a rate uses the elapsed time of the samples', async () => {
  const samples = [
    { elapsedMs: 0, traffic: { rxBytes: 0 } },
    { elapsedMs: 4000, traffic: { rxBytes: 1000 } },
  ];
  expect((await replaySamples(samples)).net.rxBps).toBe(250);
});

test('a capture without samples is refused', () => {
  expect(captureSchema.safeParse({ samples: [] }).success).toBe(false);
});
