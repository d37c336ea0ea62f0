import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { CPP_DIRECTORY, NATIVE_BUILD_DIRECTORY } from './paths';
import { runCommand } from './runCommand';

const CMAKE_OPTIONS = {
  host: [],
  jni: ['-DBUILD_JNI=ON', '-DCMAKE_CXX_FLAGS=-Werror'],
  address: ['-DCMAKE_CXX_FLAGS=-Werror -g -fsanitize=address,undefined -fno-sanitize-recover=all'],
  thread: ['-DCMAKE_CXX_FLAGS=-Werror -g -fsanitize=thread'],
  aarch64: [
    '-DCMAKE_SYSTEM_NAME=Linux',
    '-DCMAKE_SYSTEM_PROCESSOR=aarch64',
    '-DCMAKE_CXX_COMPILER=aarch64-linux-gnu-g++',
    '-DCMAKE_EXE_LINKER_FLAGS=-static',
  ],
} satisfies Record<string, string[]>;

export type BuildVariant = keyof typeof CMAKE_OPTIONS;

/** Builds one CMake target incrementally and returns the directory that holds it. */
export function buildEngineTarget(
  variant: BuildVariant,
  target: 'coregauge_engine' | 'engine_driver' | 'engine_tests',
): string {
  const buildDirectory = join(NATIVE_BUILD_DIRECTORY, variant);
  runCommand('cmake', ['-S', CPP_DIRECTORY, '-B', buildDirectory, ...CMAKE_OPTIONS[variant]]);
  runCommand('cmake', [
    '--build',
    buildDirectory,
    '--target',
    target,
    '--parallel',
    `${availableParallelism()}`,
  ]);
  return buildDirectory;
}
