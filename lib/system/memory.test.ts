import { convertMemory } from './memory';

const MEMINFO =
  'MemTotal:  4194304 kB\nMemAvailable:  1048576 kB\nSwapTotal:  2097152 kB\nSwapFree:  1572864 kB\n';

test('RAM comes from the platform and swap from /proc/meminfo', () => {
  expect(convertMemory({ totalBytes: 2 ** 33, availableBytes: 2 ** 31, lowMemory: false }, MEMINFO)).toEqual({
    totalMB: 8192,
    usedMB: 6144,
    availableMB: 2048,
    swapTotalMB: 2048,
    swapUsedMB: 512,
    lowMemory: false,
  });
});

test('/proc/meminfo supplies RAM when the platform does not', () => {
  expect(convertMemory(null, MEMINFO)).toMatchObject({ totalMB: 4096, usedMB: 3072 });
});

test('more available than total RAM gives no used value', () => {
  expect(convertMemory({ totalBytes: 2 ** 30, availableBytes: 2 ** 31 }, null).usedMB).toBeNull();
});
