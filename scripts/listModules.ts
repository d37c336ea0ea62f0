import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the paths of `directory`/NAME`suffix`, for each of `names`, or for every such file if it is empty. */
export function listModulePaths(directory: string, suffix: string, names: readonly string[]): string[] {
  const fileNames =
    names.length > 0
      ? names.map((name) => name + suffix)
      : readdirSync(directory).filter((fileName) => fileName.endsWith(suffix));
  return fileNames.map((fileName) => join(directory, fileName));
}
