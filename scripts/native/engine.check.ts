import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { CPU_WORKLOADS } from '@/lib/benchmark/engine';

import { type BuildVariant, buildEngineTarget } from './engineBuild';
import { computeKnownAnswers } from './knownAnswers';
import { runCommand } from './runCommand';

const CHECKSUM_COMMANDS = { input: CPU_WORKLOADS.map((workload) => `checksum ${workload}\n`).join('') };
const knownAnswers = computeKnownAnswers();
const expectedChecksumLines = CPU_WORKLOADS.map((workload) => `${knownAnswers[workload]}\n`).join('');

function runCppTests(variant: BuildVariant): string {
  const buildDirectory = buildEngineTarget(variant, 'engine_tests');
  return runCommand(join(buildDirectory, 'engine_tests'), [], { cwd: buildDirectory });
}

function buildDriver(variant: BuildVariant): string {
  return join(buildEngineTarget(variant, 'engine_driver'), 'engine_driver');
}

test('the C++ tests pass', (context) => {
  const output = runCppTests('host');
  assert.match(output, /^pass /);
  output
    .trim()
    .split('\n')
    .forEach((line) => context.diagnostic(line));
});

test('the C++ tests pass under ASan and UBSan', () => {
  assert.match(runCppTests('address'), /^pass /);
});

test('the C++ tests pass under TSan', () => {
  assert.match(runCppTests('thread'), /^pass /);
});

test('the host build gives the independently derived checksums', () => {
  assert.equal(runCommand(buildDriver('host'), ['unused.tmp'], CHECKSUM_COMMANDS), expectedChecksumLines);
});

test('the aarch64 build gives the same checksums', () => {
  const output = runCommand('qemu-aarch64', [buildDriver('aarch64'), 'unused.tmp'], CHECKSUM_COMMANDS);
  assert.equal(output, expectedChecksumLines);
});
