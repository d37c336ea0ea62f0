import { getCoreName } from './coreNames';
import { normaliseText, parseInteger } from './rawValues';

export interface Cpuinfo {
  /** Can omit offline cores. */
  coreIds: number[];
  /** Names of the cores that have a block of their own. */
  coreNames: Map<number, string>;
  /** Old kernels print one block after all `processor` lines. It describes only the core that read the file. */
  sharedCoreName: string | null;
  /** The `Hardware` line on Arm, else the x86 model name. */
  chipName: string | null;
}

export function parseCpuinfo(text: string | null | undefined): Cpuinfo {
  const coreIds: number[] = [];
  const coreNames = new Map<number, string>();
  let partCount = 0;
  let implementer = 0;
  let lastCoreName: string | null = null;
  let hardware: string | null = null;
  let modelName: string | null = null;
  for (const line of text?.split('\n') ?? []) {
    const separatorIndex = line.indexOf(':');
    const key = line.slice(0, Math.max(separatorIndex, 0)).trim();
    const value = line.slice(separatorIndex + 1).trim();
    // The key is case-sensitive: "Processor" holds the architecture's name.
    const coreId = key === 'processor' ? parseInteger(value) : null;
    if (coreId !== null) coreIds.push(coreId);
    else if (key === 'CPU implementer') implementer = Number(value);
    else if (key === 'Hardware') hardware = normaliseText(value);
    else if (key === 'model name' && !/^(ARMv|AArch)/.test(value)) modelName = normaliseText(value);
    else if (key === 'CPU part') {
      partCount += 1;
      lastCoreName = getCoreName(implementer, Number(value));
      if (lastCoreName) coreNames.set(coreIds[coreIds.length - 1] ?? 0, lastCoreName);
    }
  }
  const hasSharedBlock = partCount === 1 && coreIds.length > 1;
  return {
    coreIds,
    coreNames: hasSharedBlock ? new Map() : coreNames,
    sharedCoreName: hasSharedBlock ? lastCoreName : null,
    chipName: hardware ?? modelName,
  };
}
