import { StyleSheet, View, type ViewProps } from 'react-native';

import { useBackInterceptor } from '@/hooks/hardwareTests/useBackInterceptor';
import { useFullScreen } from '@/hooks/hardwareTests/useFullScreen';

interface FullScreenStageProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  backgroundColor: string;
  /** From 0 to 1. Omit it to keep the user's brightness. */
  brightness?: number;
  /** Ends the stage, so that it can be finished when the touchscreen is broken. */
  onBack: () => void;
}

/** Covers the whole panel: it has no safe-area padding, so it reaches into the cutout. */
export function FullScreenStage({ backgroundColor, brightness, onBack, ...viewProps }: FullScreenStageProps) {
  useFullScreen(brightness);
  useBackInterceptor(onBack);
  return <View {...viewProps} style={[styles.stage, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
});
