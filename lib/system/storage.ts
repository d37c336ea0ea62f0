import { createRateCalculator } from './counterRate';
import type { RawVolume } from './deviceModule';
import type { StorageActivity, StorageVolume } from './snapshot';

const BYTES_PER_MB = 1e6;
/** /proc/diskstats counts 512-byte sectors, whatever the device's sector size. */
const SECTOR_BYTES = 512;
const MIN_ACTIVITY_WINDOW_MS = 250;
/** Whole disks only: partitions and dm, md, loop and zram devices repeat their I/O or are not storage. */
const DISK_LINE =
  /^ *\d+ +\d+ (?:(?:sd|vd|xvd)[a-z]+|mmcblk\d+|nvme\d+n\d+) \d+ \d+ (\d+) \d+ \d+ \d+ (\d+)/gm;

export function convertVolumes(volumes: readonly RawVolume[] | null): StorageVolume[] | null {
  const mounted = (volumes ?? []).filter(
    ({ totalBytes, availableBytes }) => totalBytes >= BYTES_PER_MB && availableBytes >= 0,
  );
  if (mounted.length === 0) return null;
  return mounted
    .sort((left, right) => Number(left.isRemovable) - Number(right.isRemovable))
    .map(({ totalBytes, availableBytes, isRemovable }) => ({
      totalMB: Math.floor(totalBytes / BYTES_PER_MB),
      // Rounded down, so that a free-space check never passes on space that does not exist.
      freeMB: Math.floor(Math.min(availableBytes, totalBytes) / BYTES_PER_MB),
      kind: isRemovable ? 'removable' : 'internal',
    }));
}

/** Bytes read and written since boot, over all disks. Null when /proc/diskstats lists no disk. */
export function parseDiskstats(text: string | null | undefined) {
  const disks = [...(text?.matchAll(DISK_LINE) ?? [])];
  if (disks.length === 0) return null;
  const sumBytes = (group: number) =>
    disks.reduce((sum, disk) => sum + Number(disk[group]) * SECTOR_BYTES, 0);
  return { readBytes: sumBytes(1), writtenBytes: sumBytes(2) };
}

/** Returns a converter of successive /proc/diskstats contents. */
export function createActivityConverter() {
  const computeReadRate = createRateCalculator(MIN_ACTIVITY_WINDOW_MS);
  const computeWriteRate = createRateCalculator(MIN_ACTIVITY_WINDOW_MS);
  return function convertDiskstats(text: string | null | undefined, timeMs: number): StorageActivity {
    const counters = parseDiskstats(text);
    return {
      readBps: computeReadRate(counters?.readBytes ?? null, timeMs),
      writeBps: computeWriteRate(counters?.writtenBytes ?? null, timeMs),
    };
  };
}
