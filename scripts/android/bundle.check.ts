import assert from 'node:assert/strict';
import { test } from 'node:test';

import storedNotices from '@/lib/about/notices.json';
import { collectNotices } from '@/scripts/notices/collectNotices';

import { exportProductionBundle } from './productionBundle';

const MAX_BYTECODE_BYTES = 6_000_000;

const { bytecodeBytes, fontNames, sourcePaths } = exportProductionBundle();

void test('the bundle starts at the production entry', () => {
  assert.ok(sourcePaths.includes('/index.tsx'));
});

void test('the bundle holds no development or test code', () => {
  const toolingPaths = sourcePaths.filter((path) => /^\/(dev|e2e|scripts|test)\/|\.test\.tsx?$/.test(path));
  assert.deepEqual(toolingPaths, []);
});

void test('the Hermes bytecode is at most 6 MB', (context) => {
  context.diagnostic(`${bytecodeBytes} bytes`);
  assert.ok(bytecodeBytes <= MAX_BYTECODE_BYTES, `bytecodeBytes is ${bytecodeBytes}`);
});

void test('the bundle holds exactly the expected fonts', () => {
  assert.deepEqual(fontNames, [
    'Inter_400Regular',
    'Inter_500Medium',
    'Inter_600SemiBold',
    'Inter_700Bold',
    'MaterialCommunityIcons',
    // expo-router imports this font unconditionally.
    'MaterialSymbols_400Regular',
  ]);
});

void test('the notices cover the bundled libraries (update them with `npm run notices`)', () => {
  assert.deepEqual(storedNotices, collectNotices(sourcePaths));
});
