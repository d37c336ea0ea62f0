import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { resolveLinkedLibraries } from './linkedLibraries';

void test('the Gradle daemon has enough metaspace for release lint', () => {
  assert.deepEqual(readFileSync('android/gradle.properties', 'utf8').match(/^org\.gradle\.jvmargs=.*$/gm), [
    'org.gradle.jvmargs=-Xmx4096m -XX:MaxMetaspaceSize=1536m',
  ]);
});

void test('the local native module is linked', () => {
  assert.ok(resolveLinkedLibraries().names.includes('device-system'));
});
