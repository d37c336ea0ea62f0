import type { RawMemory } from './deviceModule';
import { divideRounded, filterRange } from './rawValues';
import type { Ram } from './snapshot';

const BYTES_PER_MB = 2 ** 20;
const MEMINFO_PATTERNS = {
  total: /^MemTotal: +(\d+) kB/m,
  available: /^MemAvailable: +(\d+) kB/m,
  swapTotal: /^SwapTotal: +(\d+) kB/m,
  swapFree: /^SwapFree: +(\d+) kB/m,
};

function subtractSize(totalMB: number | null, freeMB: number | null): number | null {
  return totalMB === null || freeMB === null ? null : filterRange(totalMB - freeMB, 0);
}

/** Android's MemoryInfo takes precedence. /proc/meminfo supplies swap, and is the fallback for the rest. */
export function convertMemory(memory: RawMemory | null, meminfo: string | null | undefined): Ram {
  const parseMeminfoMB = (pattern: RegExp) => {
    const match = meminfo?.match(pattern);
    return match ? Math.round(Number(match[1]) / 1024) : null;
  };
  const totalMB =
    divideRounded(filterRange(memory?.totalBytes, BYTES_PER_MB), BYTES_PER_MB) ??
    parseMeminfoMB(MEMINFO_PATTERNS.total);
  const availableMB =
    divideRounded(filterRange(memory?.availableBytes, 0), BYTES_PER_MB) ??
    parseMeminfoMB(MEMINFO_PATTERNS.available);
  const swapTotalMB = parseMeminfoMB(MEMINFO_PATTERNS.swapTotal);
  return {
    totalMB,
    usedMB: subtractSize(totalMB, availableMB),
    availableMB,
    swapTotalMB,
    swapUsedMB: subtractSize(swapTotalMB, parseMeminfoMB(MEMINFO_PATTERNS.swapFree)),
    lowMemory: memory?.lowMemory ?? null,
  };
}
