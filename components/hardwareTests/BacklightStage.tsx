import { useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui';
import { useIsTestVisible } from '@/hooks/hardwareTests/useIsTestVisible';
import { formatPercent } from '@/lib/format/quantities';
import { NO_OBSERVATION, STOPPED_EARLY } from '@/lib/hardwareTests/observation';
import {
  BACKLIGHT_COLOR,
  BACKLIGHT_STEP_COUNT,
  BACKLIGHT_STEP_MS,
  getBacklightLevel,
} from '@/lib/hardwareTests/screenPatterns';

import { FullScreenStage } from './FullScreenStage';
import { StagePanel } from './StagePanel';
import type { StageProps } from './stageProps';

export function BacklightStage({ onFinish }: StageProps) {
  const [stepIndex, setStepIndex] = useState(0);
  const isVisible = useIsTestVisible();
  const advanceStep = useEffectEvent(() =>
    stepIndex >= BACKLIGHT_STEP_COUNT ? onFinish(NO_OBSERVATION) : setStepIndex(stepIndex + 1),
  );

  useEffect(() => {
    if (!isVisible) return;
    const timer = setInterval(() => advanceStep(), BACKLIGHT_STEP_MS);
    return () => clearInterval(timer);
  }, [isVisible]);

  const level = getBacklightLevel(stepIndex);
  const stopEarly = () => onFinish(STOPPED_EARLY);
  return (
    <FullScreenStage backgroundColor={BACKLIGHT_COLOR} brightness={level} onBack={stopEarly}>
      <StagePanel
        title={`Brightness ${formatPercent(level * 100)}`}
        caption={stepIndex < BACKLIGHT_STEP_COUNT / 2 ? 'Dimming' : 'Brightening'}
      >
        <Button label="Finish" variant="secondary" onPress={stopEarly} />
      </StagePanel>
    </FullScreenStage>
  );
}
