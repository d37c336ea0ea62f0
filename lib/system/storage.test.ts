import { convertVolumes, parseDiskstats } from './storage';

const formatDiskstats = (names: string[]) =>
  names.map((name) => `   8       0 ${name} 1 2 10 4 5 6 20 8 0 9 9\n`).join('');

test('each kind of whole disk is counted', () => {
  expect(parseDiskstats(formatDiskstats(['sda', 'mmcblk0', 'nvme0n1', 'vda']))).toEqual({
    readBytes: 20_480,
    writtenBytes: 40_960,
  });
});

test('partitions and virtual block devices are not counted', () => {
  const names = ['sda1', 'mmcblk0p1', 'mmcblk0boot0', 'nvme0n1p2', 'dm-0', 'loop3', 'zram0', 'md0'];
  expect(parseDiskstats(formatDiskstats(names))).toBeNull();
});

test('the internal volume is first', () => {
  const volumes = [true, false].map((isRemovable) => ({
    totalBytes: 64e9,
    availableBytes: 1e9,
    isRemovable,
  }));
  expect(convertVolumes(volumes)?.map(({ kind }) => kind)).toEqual(['internal', 'removable']);
});

test('free space is rounded down to decimal megabytes', () => {
  expect(convertVolumes([{ totalBytes: 64e9, availableBytes: 511_999_999, isRemovable: false }])).toEqual([
    { totalMB: 64_000, freeMB: 511, kind: 'internal' },
  ]);
});

test('a volume of size 0 is omitted', () => {
  expect(convertVolumes([{ totalBytes: 0, availableBytes: 0, isRemovable: true }])).toBeNull();
});
