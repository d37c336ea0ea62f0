export interface CpuTimes {
  idle: number;
  total: number;
}

/** Parses the `cpuN` lines of /proc/stat, by core id: an offline core has no line. Null when there is none. */
export function parseProcStat(text: string | null | undefined): Map<number, CpuTimes> | null {
  if (!text) return null;
  const timesByCore = new Map<number, CpuTimes>();
  for (const match of text.matchAll(/^cpu(\d+) +(\d+(?: \d+){3,})/gm)) {
    // Fields 9 and 10 (guest time) are already included in user and nice.
    const fields = (match[2] ?? '').split(' ', 8).map(Number);
    const [, , , idle = 0, iowait = 0] = fields;
    timesByCore.set(Number(match[1]), {
      idle: idle + iowait,
      total: fields.reduce((sum, field) => sum + field),
    });
  }
  return timesByCore.size > 0 ? timesByCore : null;
}

/** 1 − Δidle ÷ Δtotal, in percent. Null when a counter fell, as it can across hotplug, or none advanced. */
export function computeLoadPct(previous: CpuTimes | undefined, current: CpuTimes | undefined): number | null {
  if (!previous || !current) return null;
  const idleDelta = current.idle - previous.idle;
  const totalDelta = current.total - previous.total;
  if (totalDelta <= 0 || idleDelta < 0 || idleDelta > totalDelta) return null;
  return (100 * (totalDelta - idleDelta)) / totalDelta;
}

/** Frequency ÷ maximum frequency, in percent. A boost frequency can exceed the stated maximum. */
export function estimateLoadPct(freqMHz: number | null, maxFreqMHz: number | null): number | null {
  if (freqMHz === null || maxFreqMHz === null) return null;
  return Math.min(100, (100 * freqMHz) / maxFreqMHz);
}
