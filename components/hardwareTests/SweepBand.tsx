import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getBandOffset, SWEEP_BAND_HEIGHT, SWEEP_PASS_DURATION_MS } from '@/lib/hardwareTests/screenPatterns';

interface SweepBandProps {
  color: string;
  stageHeight: number;
  isPaused: boolean;
  onPassEnd: () => void;
}

/** Crosses the stage once, on the UI thread, so a busy JavaScript thread cannot make it skip rows. */
export function SweepBand({ color, stageHeight, isPaused, onPassEnd }: SweepBandProps) {
  const progress = useSharedValue(0);
  const handlePassEnd = useEffectEvent(onPassEnd);

  useEffect(() => {
    if (isPaused) return;
    const notifyPassEnd = () => handlePassEnd();
    const timing = {
      duration: (1 - progress.get()) * SWEEP_PASS_DURATION_MS,
      easing: Easing.linear,
      // The motion is the test. With reduced motion both passes would end at once, as a flash.
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(
      withTiming(1, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(notifyPassEnd);
      }),
    );
    return () => cancelAnimation(progress);
  }, [isPaused, progress]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: getBandOffset(progress.get(), stageHeight) }],
  }));
  return <Animated.View style={[styles.band, { backgroundColor: color }, positionStyle]} />;
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, left: 0, right: 0, height: SWEEP_BAND_HEIGHT },
});
