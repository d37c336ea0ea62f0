import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { TorchProps } from './hardwareControls';

/**
 * `enableTorch` is constant and unmounting switches the torch off. That releases the camera too, and
 * expo-camera keeps the camera observers of destroyed views, which would reapply an outdated value.
 */
export function CameraTorch({ onReady, onError }: TorchProps) {
  return (
    <CameraView
      facing="back"
      enableTorch
      onCameraReady={onReady}
      onMountError={onError}
      style={styles.preview}
    />
  );
}

const styles = StyleSheet.create({
  // The capture session waits for the preview's surface, which a zero-sized or hidden view never gets.
  preview: { position: 'absolute', width: 2, height: 2 },
});
