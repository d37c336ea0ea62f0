import { withAndroidManifest, type AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';

// The CAMERA permission implies these features, which would hide the app from devices without a camera.
const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

export function addOptionalFeatures({ manifest }: AndroidConfig.Manifest.AndroidManifest) {
  const otherFeatures = (manifest['uses-feature'] ?? []).filter(
    (feature) => !OPTIONAL_FEATURES.includes(feature.$['android:name']),
  );
  manifest['uses-feature'] = [
    ...otherFeatures,
    ...OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' as const },
    })),
  ];
}

const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    addOptionalFeatures(manifestConfig.modResults);
    return manifestConfig;
  });

export default withOptionalHardware;
