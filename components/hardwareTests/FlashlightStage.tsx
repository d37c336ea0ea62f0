import { Button, ButtonRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { type TorchStatus, useTorch } from '@/hooks/hardwareTests/useTorch';
import { useKeepAwake } from '@/hooks/useKeepAwake';

import type { StageProps } from './stageProps';
import { StageStatus } from './StageStatus';
import { TEST_GUIDES } from './testGuides';
import { TestPage } from './TestPage';

const STATUS_TEXTS: Record<TorchStatus, { title: string; message: string; action: string }> = {
  starting: { title: 'Switching on', message: 'This takes a moment.', action: 'Switch off' },
  on: {
    title: 'Switched on',
    message: 'The light on the back should be bright and steady.',
    action: 'Switch off',
  },
  off: { title: 'Switched off', message: 'The light on the back should be dark.', action: 'Switch on' },
  failed: {
    title: 'The camera didn’t open',
    message: 'Close any app that uses the camera, and check that Camera access is on in Quick Settings.',
    action: 'Try again',
  },
};

export function FlashlightStage({ test, progress, onFinish }: StageProps) {
  const { Torch } = useServices().hardware;
  const { status, isMounted, torchProps, toggleTorch } = useTorch();
  useKeepAwake(isMounted);
  const { title, message, action } = STATUS_TEXTS[status];
  const hasFailed = status === 'failed';
  const footer = (
    <ButtonRow>
      <Button label={action} variant="secondary" onPress={toggleTorch} />
      <Button
        label="Finish"
        onPress={() => onFinish({ summary: hasFailed ? 'The camera did not open.' : '' })}
      />
    </ButtonRow>
  );
  return (
    <TestPage test={test} progress={progress} footer={footer}>
      <StageStatus
        icon={isMounted ? 'flashlight' : 'flashlight-off'}
        tone={hasFailed ? 'warning' : TEST_GUIDES[test].tone}
        isActive={status === 'on'}
        title={title}
        message={message}
      >
        {isMounted && <Torch {...torchProps} />}
      </StageStatus>
    </TestPage>
  );
}
