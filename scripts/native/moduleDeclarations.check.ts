import assert from 'node:assert/strict';
import { test } from 'node:test';

import moduleConfig from '@/modules/device-system/expo-module.config.json';

import { readKotlinModules, readTypeScriptModules } from './moduleDeclarations';

const kotlinModules = readKotlinModules();
const typeScriptModules = readTypeScriptModules();

test('expo-module.config.json registers exactly the Kotlin module classes', () => {
  assert.deepEqual(
    new Set(moduleConfig.android.modules),
    new Set(kotlinModules.map(({ className }) => `app.coregauge.devicesystem.${className}`)),
  );
});

test('Kotlin and TypeScript declare the same modules', () => {
  assert.deepEqual(
    kotlinModules.map(({ name }) => name).sort(),
    typeScriptModules.map(({ name }) => name).sort(),
  );
});

for (const { name, functions } of kotlinModules) {
  test(`${name} has the same functions in Kotlin and TypeScript`, () => {
    assert.deepEqual(
      functions,
      typeScriptModules.find((declaration) => declaration.name === name)?.functions,
    );
  });
}
