import { parseArgs } from 'node:util';

import { MAX_STRESS_MINUTES, type RunRequest } from '@/lib/benchmark/runRequest';

const DEFAULT_STRESS_SECONDS = 60;

function parseCount(optionName: string, text: string, maxCount: number): number {
  const count = Number(text);
  if (Number.isInteger(count) && count >= 1 && count <= maxCount) return count;
  throw new RangeError(`--${optionName} must be an integer from 1 to ${maxCount}, got "${text}"`);
}

/** Parses `cpu`, `storage` or `stress [--seconds N] [--threads N]`. Throws on anything else. */
export function parseRunRequest(args: string[], coreCount: number): RunRequest {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { seconds: { type: 'string' }, threads: { type: 'string' } },
  });
  const kind = positionals.join(' ');
  if (kind === 'stress') {
    const { seconds = `${DEFAULT_STRESS_SECONDS}`, threads = `${coreCount}` } = values;
    return {
      kind,
      durationS: parseCount('seconds', seconds, MAX_STRESS_MINUTES * 60),
      threadCount: parseCount('threads', threads, coreCount),
    };
  }
  if (kind !== 'cpu' && kind !== 'storage')
    throw new RangeError(`Expected cpu, storage or stress, got "${kind}"`);
  if (Object.keys(values).length > 0)
    throw new RangeError(`--seconds and --threads apply to stress, not to ${kind}`);
  return { kind };
}
