import { execFileSync } from 'node:child_process';

import { z } from 'zod';

const expoModulesSchema = z.object({
  configuration: z.object({ buildFromSource: z.array(z.string()) }),
  modules: z.array(
    z.object({ packageName: z.string(), projects: z.array(z.object({ sourceDir: z.string() })) }),
  ),
});

const reactNativeConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: z.object({ sourceDir: z.string() }) }) }),
  ),
});

function runAutolinking(command: string): unknown {
  const args = ['--no', '--', 'expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync('npx', args, { encoding: 'utf8' }));
}

/** The native libraries that Gradle links from node_modules and modules/. */
export function resolveLinkedLibraries() {
  const { configuration, modules } = expoModulesSchema.parse(runAutolinking('resolve'));
  const { dependencies } = reactNativeConfigSchema.parse(runAutolinking('react-native-config'));
  return {
    namesBuiltFromSource: configuration.buildFromSource,
    names: [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)],
    sourceDirectories: [
      ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
      ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    ],
  };
}
