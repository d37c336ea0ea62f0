import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Button } from '@/components/ui';
import { useOnTestHidden } from '@/hooks/hardwareTests/useIsTestVisible';
import { useStageSize } from '@/hooks/hardwareTests/useStageSize';
import { NO_OBSERVATION, STOPPED_EARLY } from '@/lib/hardwareTests/observation';
import { SWEEP_PASSES } from '@/lib/hardwareTests/screenPatterns';

import { FullScreenStage } from './FullScreenStage';
import { StageHint } from './StageHint';
import { StagePanel } from './StagePanel';
import type { StageProps } from './stageProps';
import { SweepBand } from './SweepBand';

export function PixelSweepStage({ onFinish }: StageProps) {
  const [passIndex, setPassIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const [size, handleLayout] = useStageSize();
  useOnTestHidden(() => setIsPaused(true));

  const { name, backgroundColor, bandColor } = SWEEP_PASSES[passIndex] ?? SWEEP_PASSES[0];
  const title = `${name}, ${passIndex + 1} of ${SWEEP_PASSES.length}`;
  const stopEarly = () => onFinish(STOPPED_EARLY);
  const endPass = () =>
    passIndex === SWEEP_PASSES.length - 1 ? onFinish(NO_OBSERVATION) : setPassIndex(passIndex + 1);

  return (
    <FullScreenStage
      backgroundColor={backgroundColor}
      brightness={1}
      onBack={stopEarly}
      onLayout={handleLayout}
    >
      {/* A rotation changes the height and restarts the pass: the band then crosses other pixels. */}
      <SweepBand
        key={`${name}-${size.height}`}
        color={bandColor}
        stageHeight={size.height}
        isPaused={isPaused}
        onPassEnd={endPass}
      />
      <Pressable
        role="button"
        aria-label={`${title}. ${isPaused ? 'Tap to resume' : 'Tap to pause'}`}
        onPress={() => setIsPaused(!isPaused)}
        style={StyleSheet.absoluteFill}
      />
      {isPaused ? (
        <StagePanel title="Paused" caption={title}>
          <Button label="Finish" variant="secondary" onPress={stopEarly} />
          <Button label="Resume" onPress={() => setIsPaused(false)} />
        </StagePanel>
      ) : (
        <StageHint key={name} title={title} caption="Tap to pause" />
      )}
    </FullScreenStage>
  );
}
