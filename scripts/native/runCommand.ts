import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 2 ** 20;

/** Runs `command` to completion and returns its stdout. Throws with all of its output if it fails. */
export function runCommand(
  command: string,
  args: readonly string[],
  options: Pick<SpawnSyncOptions, 'cwd' | 'env' | 'input'> = {},
): string {
  const result = spawnSync(command, args, { ...options, encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES });
  if (result.error) throw new Error(`Cannot run ${command}: ${result.error.message}`);
  if (result.status !== 0) {
    const commandLine = [command, ...args].join(' ');
    throw new Error(
      `${commandLine} exited with ${result.status ?? result.signal}\n${result.stdout}${result.stderr}`,
    );
  }
  return result.stdout;
}
