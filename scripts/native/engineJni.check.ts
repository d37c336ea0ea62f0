import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { type EngineStatus, STORAGE_PHASES } from '@/lib/benchmark/engine';

import { buildEngineTarget } from './engineBuild';
import { compileKotlinProgram, runKotlinProgram } from './kotlinToolchain';
import { KOTLIN_DIRECTORY } from './paths';
import { runCommand } from './runCommand';

const libraryDirectory = buildEngineTarget('jni', 'coregauge_engine');
const jarPath = compileKotlinProgram('engineJni', [
  join(KOTLIN_DIRECTORY, 'BenchmarkEngineJni.kt'),
  join(__dirname, 'EngineJniProbe.kt'),
]);
const output = runKotlinProgram(
  jarPath,
  [join(libraryDirectory, 'storage-test.tmp')],
  ['-Xcheck:jni', `-Djava.library.path=${libraryDirectory}`],
);
const results = Object.fromEntries(output.split('\n').map((line) => line.split('\t')));

function getStatus(scenario: string): EngineStatus {
  return JSON.parse(results[scenario]);
}

test('a CPU job completes through JNI', () => {
  const { state, elapsedMs, operationCount } = getStatus('cpu');
  assert.deepEqual({ state, elapsedMs }, { state: 'completed', elapsedMs: 300 });
  assert.ok(operationCount > 0);
});

test('a storage job reports every phase through JNI', () => {
  const { storageResults } = getStatus('storage');
  assert.deepEqual(Object.keys(storageResults), STORAGE_PHASES);
  assert.equal(storageResults.sequentialRead?.byteCount, 1_048_576);
});

test('cancelJob ends a job as cancelled', () => {
  assert.equal(getStatus('cancel').state, 'cancelled');
});

test('stopJobForBackground ends a job as backgrounded', () => {
  assert.equal(getStatus('background').state, 'backgrounded');
});

test('a C++ exception becomes a Java exception', () => {
  assert.equal(results.invalid, 'java.lang.RuntimeException: threadCount must be from 1 to 1024, got 0');
});

test('the JNI checker of the virtual machine reports nothing', () => {
  assert.doesNotMatch(output, /WARNING/);
});

test('every segment of the library is aligned for 16 KB pages', () => {
  const headers = runCommand('readelf', [
    '--segments',
    '--wide',
    join(libraryDirectory, 'libcoregauge_engine.so'),
  ]);
  const alignments = [...headers.matchAll(/^ *LOAD .* (0x\w+)$/gm)].map(([, alignment]) => Number(alignment));
  assert.equal(Math.min(...alignments) % 16_384, 0);
});
