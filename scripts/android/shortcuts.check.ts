import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BUILT_IN_SHORTCUTS } from '@/lib/shortcuts/catalogue';
import { LAUNCHER_CATEGORY, MAIN_ACTION, type IntentSpec } from '@/lib/shortcuts/intents';

import { readGeneratedFile, readGeneratedManifest } from './generatedProject';

async function readQueries() {
  const { queries } = (await readGeneratedManifest()).manifest;
  return {
    packageNames: queries.flatMap((query) => query.package ?? []).map(({ $ }) => $['android:name']),
    intentElements: queries.flatMap((query) => query.intent ?? []),
  };
}

function isIntentDeclared(queries: Awaited<ReturnType<typeof readQueries>>, intent: IntentSpec): boolean {
  if (intent.packageName) return queries.packageNames.includes(intent.packageName);
  return queries.intentElements.some(
    ({ action, category, data }) =>
      action?.[0]?.$['android:name'] === intent.action &&
      category?.[0]?.$['android:name'] === intent.category &&
      data?.[0]?.$['android:scheme'] === intent.data?.split(':')[0] &&
      data?.[0]?.$['android:mimeType'] === intent.type,
  );
}

test('<queries> covers every candidate intent of every built-in shortcut', async () => {
  const queries = await readQueries();
  const uncoveredIds = BUILT_IN_SHORTCUTS.filter((shortcut) =>
    shortcut.intents.some((intent) => !isIntentDeclared(queries, intent)),
  ).map((shortcut) => shortcut.id);
  assert.deepEqual(uncoveredIds, []);
});

test('<queries> makes launchable apps visible', async () => {
  assert.ok(isIntentDeclared(await readQueries(), { action: MAIN_ACTION, category: LAUNCHER_CATEGORY }));
});

test('each <intent> in <queries> has exactly one action, as the package parser requires', async () => {
  const { intentElements } = await readQueries();
  assert.deepEqual(new Set(intentElements.map(({ action }) => action?.length)), new Set([1]));
});

test('the manifest does not request QUERY_ALL_PACKAGES', () => {
  assert.doesNotMatch(readGeneratedFile('main/AndroidManifest.xml'), /QUERY_ALL_PACKAGES/);
});

test('the app info shortcut names the application id', () => {
  const applicationId = /applicationId '(.+)'/.exec(readGeneratedFile('../build.gradle'))?.[1];
  const shortcut = BUILT_IN_SHORTCUTS.find(({ id }) => id === 'own-app-info');
  assert.equal(shortcut?.intents[0]?.data, `package:${applicationId}`);
});
