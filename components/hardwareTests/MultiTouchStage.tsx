import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components/ui';
import { getTint, SPACING, type Tone } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';
import type { TouchPoint } from '@/lib/hardwareTests/touchGrid';

import { FullScreenStage } from './FullScreenStage';
import { StagePanel } from './StagePanel';
import type { StageProps } from './stageProps';
import { TouchSurface } from './TouchSurface';

/** Wider than a fingertip, so that the ring shows around it. */
const RING_SIZE = 104;
const RING_TONES: Tone[] = ['cpu', 'display', 'battery', 'storage', 'ram', 'network', 'temps', 'system'];

function FingerRing({ point, index }: { point: TouchPoint; index: number }) {
  const color = useTheme().tones[RING_TONES[index % RING_TONES.length] ?? 'accent'];
  const transform = [{ translateX: point.x - RING_SIZE / 2 }, { translateY: point.y - RING_SIZE / 2 }];
  return (
    <View style={[styles.ring, { borderColor: color, backgroundColor: getTint(color), transform }]}>
      <AppText variant="label" aria-label={`Finger ${index + 1}`}>
        {index + 1}
      </AppText>
    </View>
  );
}

export function MultiTouchStage({ onFinish }: StageProps) {
  const { colors } = useTheme();
  const [points, setPoints] = useState<TouchPoint[]>([]);
  const [highestCount, setHighestCount] = useState(0);
  const finishStage = () =>
    onFinish({ summary: `Highest count: ${highestCount} ${highestCount === 1 ? 'finger' : 'fingers'}.` });

  function handleTouchesChange(nextPoints: TouchPoint[]) {
    setPoints(nextPoints);
    setHighestCount((previous) => Math.max(previous, nextPoints.length));
  }

  return (
    <FullScreenStage backgroundColor={colors.background} onBack={finishStage}>
      <View style={styles.counts}>
        <AppText variant="overline" isMuted>
          Highest count
        </AppText>
        <AppText variant="hero" isNumeric aria-live="polite">
          {highestCount}
        </AppText>
        <AppText isMuted isNumeric>{`${points.length} on the screen now`}</AppText>
      </View>
      {points.map((point, index) => (
        <FingerRing key={point.id} point={point} index={index} />
      ))}
      <TouchSurface
        label={`Touch area. Highest count: ${highestCount}`}
        onTouchesChange={handleTouchesChange}
        panel={
          <StagePanel title="Add fingers one at a time" caption="This panel hides while you touch">
            <Button
              label="Finish"
              variant={highestCount > 0 ? 'primary' : 'secondary'}
              onPress={finishStage}
            />
          </StagePanel>
        }
      />
    </FullScreenStage>
  );
}

const styles = StyleSheet.create({
  // The upper part only, which keeps the counts clear of the panel in landscape.
  counts: { height: '60%', alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    paddingTop: SPACING.xs,
    borderWidth: 4,
    borderRadius: RING_SIZE / 2,
  },
});
