import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { ESLint } from 'eslint';
import { AndroidConfig } from 'expo/config-plugins';

import { readGeneratedFile, readGeneratedManifest } from './generatedProject';
import { resolveLinkedLibraries } from './linkedLibraries';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const libraries = resolveLinkedLibraries();

/** Applies the manifest merger's `tools:node="remove"` rule to the app's and the linked libraries' manifests. */
async function listReleasePermissions(): Promise<string[]> {
  const libraryPaths = libraries.sourceDirectories
    .flatMap((directory) =>
      ['main', 'release'].map((sourceSet) => join(directory, 'src', sourceSet, 'AndroidManifest.xml')),
    )
    .filter((path) => existsSync(path));
  const manifests = await Promise.all([
    readGeneratedManifest('main'),
    readGeneratedManifest('release'),
    ...libraryPaths.map((path) => readAndroidManifestAsync(path)),
  ]);
  const entries = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((entry) => entry.$);
  const names = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].sort();
}

void test('a release build declares exactly the documented permissions', async () => {
  assert.deepEqual(await listReleasePermissions(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);
});

void test('backup is off', async () => {
  const application = getMainApplicationOrThrow(await readGeneratedManifest());
  assert.equal(application.$['android:allowBackup'], 'false');
});

void test('device transfer excludes the database, files and preferences', async () => {
  const application = getMainApplicationOrThrow(await readGeneratedManifest());
  const rules = readGeneratedFile('main/res/xml/data_extraction_rules.xml');
  const transferRules = /<device-transfer>(.*)<\/device-transfer>/s.exec(rules)?.[1] ?? '';
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  for (const domain of ['root', 'file', 'database', 'sharedpref']) {
    assert.ok(
      transferRules.includes(`<exclude domain="${domain}" path="." />`),
      `domain ${domain} is not excluded`,
    );
  }
});

void test('expo-camera is built from source without ML Kit', () => {
  assert.deepEqual(libraries.namesBuiltFromSource, ['expo-camera']);
  assert.match(
    readFileSync('android/gradle.properties', 'utf8'),
    /^expo\.camera\.barcode-scanner-enabled=false$/m,
  );
});

void test('the release manifest removes the ML Kit download request', () => {
  assert.match(
    readGeneratedFile('release/AndroidManifest.xml'),
    /"com\.google\.mlkit\.vision\.DEPENDENCIES" tools:node="remove"/,
  );
});

void test('expo-updates is not linked', () => {
  assert.equal(libraries.names.includes('expo-updates'), false);
});

void test('the camera is optional hardware', async () => {
  const { manifest } = await readGeneratedManifest();
  assert.deepEqual(
    manifest['uses-feature']?.map(({ $ }) => [$['android:name'], $['android:required']]),
    [
      ['android.hardware.camera', 'false'],
      ['android.hardware.camera.autofocus', 'false'],
    ],
  );
});

void test('ESLint rejects network APIs in app code', async () => {
  const source =
    "void fetch('/');\nvoid new XMLHttpRequest();\nvoid new WebSocket('/');\nvoid globalThis.fetch('/');\n";
  const [result] = await new ESLint().lintText(source, { filePath: 'services/example.ts' });
  assert.deepEqual(
    result?.messages.map(({ line }) => line),
    [1, 2, 3, 4],
  );
});
