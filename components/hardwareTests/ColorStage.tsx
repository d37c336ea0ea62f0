import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { NO_OBSERVATION, STOPPED_EARLY } from '@/lib/hardwareTests/observation';
import { SCREEN_COLORS } from '@/lib/hardwareTests/screenPatterns';

import { FullScreenStage } from './FullScreenStage';
import { StageHint } from './StageHint';
import type { StageProps } from './stageProps';

export function ColorStage({ onFinish }: StageProps) {
  const [colorIndex, setColorIndex] = useState(0);
  const { name, color } = SCREEN_COLORS[colorIndex] ?? SCREEN_COLORS[0];
  const isLast = colorIndex === SCREEN_COLORS.length - 1;
  const title = `${name}, ${colorIndex + 1} of ${SCREEN_COLORS.length}`;
  const caption = isLast ? 'Tap to finish' : 'Tap for the next colour';
  return (
    <FullScreenStage
      backgroundColor={color}
      brightness={1}
      onBack={() => onFinish(isLast ? NO_OBSERVATION : STOPPED_EARLY)}
    >
      <Pressable
        role="button"
        aria-label={`${title}. ${caption}`}
        onPress={() => (isLast ? onFinish(NO_OBSERVATION) : setColorIndex(colorIndex + 1))}
        style={StyleSheet.absoluteFill}
      />
      <StageHint key={name} title={title} caption={caption} />
    </FullScreenStage>
  );
}
