import { readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const NATIVE_BUILD_DIRECTORY = join(PROJECT_DIRECTORY, 'build/native');
export const MODULE_DIRECTORY = join(PROJECT_DIRECTORY, 'modules/device-system');
export const CPP_DIRECTORY = join(MODULE_DIRECTORY, 'cpp');
export const KOTLIN_DIRECTORY = join(MODULE_DIRECTORY, 'android/src/main/java/app/coregauge/devicesystem');

/** Returns the paths of the files under `directory`, at any depth, whose names match `pattern`. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => pattern.test(relativePath))
    .map((relativePath) => join(directory, relativePath));
}
