const MAX_CORE_ID = 1023;

/** Parses a kernel CPU list such as "0,4-7" or "0 1 2 3" into ascending ids. Malformed or empty text is null. */
export function parseCpuList(text: string | null | undefined): number[] | null {
  if (!text) return null;
  const coreIds = new Set<number>();
  for (const item of text.trim().split(/[,\s]+/)) {
    const match = /^(\d+)(?:-(\d+))?$/.exec(item);
    if (!match) return null;
    const firstId = Number(match[1]);
    const lastId = Number(match[2] ?? firstId);
    if (lastId < firstId || lastId > MAX_CORE_ID) return null;
    for (let coreId = firstId; coreId <= lastId; coreId += 1) coreIds.add(coreId);
  }
  return [...coreIds].sort((left, right) => left - right);
}
