import { Banner, Button, ButtonRow } from '@/components/ui';
import { useVibration } from '@/hooks/hardwareTests/useVibration';
import { useLiveValue } from '@/hooks/live/useLiveValue';

import type { StageProps } from './stageProps';
import { StageStatus } from './StageStatus';
import { TEST_GUIDES } from './testGuides';
import { TestPage } from './TestPage';

export function VibrationStage({ test, progress, onFinish }: StageProps) {
  const { isPlaying, repeatPattern } = useVibration();
  const isBatterySaverOn = useLiveValue((snapshot) => snapshot.battery.batterySaver) === true;
  const { icon, tone } = TEST_GUIDES[test];
  const footer = (
    <ButtonRow>
      <Button
        label="Repeat"
        icon="replay"
        variant="secondary"
        isDisabled={isPlaying}
        onPress={repeatPattern}
      />
      <Button
        label="Finish"
        onPress={() => onFinish({ summary: isBatterySaverOn ? 'Battery Saver was on.' : '' })}
      />
    </ButtonRow>
  );
  return (
    <TestPage test={test} progress={progress} footer={footer}>
      <StageStatus
        icon={icon}
        tone={tone}
        isActive={isPlaying}
        title={isPlaying ? 'Vibrating' : 'Pattern finished'}
        message="Two short pulses, then a long one."
      />
      <Banner
        tone={isBatterySaverOn ? 'warning' : 'accent'}
        title={isBatterySaverOn ? 'Battery Saver is on' : 'Felt nothing?'}
        message="Battery Saver, silent mode or a vibration setting can suppress it. Check those, then repeat."
      />
    </TestPage>
  );
}
