import { join } from 'node:path';

import { NATIVE_BUILD_DIRECTORY, PROJECT_DIRECTORY } from './paths';
import { runCommand } from './runCommand';

/** Runs `tool` from the conda environment at KOTLIN_PREFIX, or from PATH if that variable is unset. */
export function runKotlinTool(tool: 'java' | 'kotlinc' | 'ktlint', args: readonly string[]): string {
  const prefix = process.env.KOTLIN_PREFIX;
  const options = { cwd: PROJECT_DIRECTORY };
  return prefix
    ? runCommand('micromamba', ['run', '--prefix', prefix, tool, ...args], options)
    : runCommand(tool, args, options);
}

/** Compiles `sourcePaths`, which include one `main` function, into a runnable JAR and returns its path. */
export function compileKotlinProgram(name: string, sourcePaths: readonly string[]): string {
  const jarPath = join(NATIVE_BUILD_DIRECTORY, 'kotlin', `${name}.jar`);
  runKotlinTool('kotlinc', [...sourcePaths, '-Werror', '-include-runtime', '-d', jarPath]);
  return jarPath;
}

/** Runs a JAR from `compileKotlinProgram` and returns its stdout. */
export function runKotlinProgram(
  jarPath: string,
  args: readonly string[] = [],
  jvmOptions: readonly string[] = [],
): string {
  return runKotlinTool('java', [...jvmOptions, '-jar', jarPath, ...args]);
}
