import type { AndroidConfig } from 'expo/config-plugins';

import { addOptionalFeatures } from './withOptionalHardware';

function createManifest(featureNames: string[]): AndroidConfig.Manifest.AndroidManifest {
  const features = featureNames.map((name) => ({
    $: { 'android:name': name, 'android:required': 'true' as const },
  }));
  return { manifest: { $: { 'xmlns:android': '' }, queries: [], 'uses-feature': features } };
}

it('replaces a required camera with an optional one and keeps other features', () => {
  const androidManifest = createManifest(['android.hardware.camera', 'android.hardware.wifi']);
  addOptionalFeatures(androidManifest);
  expect(androidManifest.manifest['uses-feature']?.map(({ $ }) => $)).toEqual([
    { 'android:name': 'android.hardware.wifi', 'android:required': 'true' },
    { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    { 'android:name': 'android.hardware.camera.autofocus', 'android:required': 'false' },
  ]);
});
