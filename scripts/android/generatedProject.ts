import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

export function runExpo(args: string[]) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Reads a file of the generated project; `relativePath` starts in android/app/src. */
export function readGeneratedFile(relativePath: string): string {
  return readFileSync(join('android/app/src', relativePath), 'utf8');
}

export function readGeneratedManifest(sourceSet: 'main' | 'release' = 'main') {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    join('android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
}
