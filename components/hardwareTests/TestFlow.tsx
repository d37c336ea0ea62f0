import type { ComponentType } from 'react';

import { ConfirmDialog, showToast } from '@/components/ui';
import { DENIAL_VERDICT, useTestFlow } from '@/hooks/hardwareTests/useTestFlow';
import { useSaveTestResult } from '@/hooks/hardwareTests/useTestResults';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { DeviceTestResult, TestKind, TestVerdict } from '@/lib/hardwareTests/testResult';

import { BacklightStage } from './BacklightStage';
import { CameraDeniedStep } from './CameraDeniedStep';
import { ChargingStage } from './ChargingStage';
import { ColorStage } from './ColorStage';
import { FlashlightStage } from './FlashlightStage';
import { InstructionsStep } from './InstructionsStep';
import { MultiTouchStage } from './MultiTouchStage';
import { PixelSweepStage } from './PixelSweepStage';
import type { StageProps } from './stageProps';
import { TEST_GUIDES } from './testGuides';
import type { TestPageProps } from './TestPage';
import { TouchGridStage } from './TouchGridStage';
import { VerdictStep } from './VerdictStep';
import { VibrationStage } from './VibrationStage';

const STAGES: Record<TestKind, ComponentType<StageProps>> = {
  colour: ColorStage,
  pixel: PixelSweepStage,
  backlight: BacklightStage,
  touch_grid: TouchGridStage,
  multi_touch: MultiTouchStage,
  vibration: VibrationStage,
  flashlight: FlashlightStage,
  charging: ChargingStage,
};

const showPermissionError = () => showToast('Couldn’t ask for camera access. Try again.', 'danger');

/** One test from its instructions to its saved result. Give it a `key` when `test` can change. */
export function TestFlow({
  onSaved,
  ...pageProps
}: TestPageProps & { onSaved: (result: DeviceTestResult) => void }) {
  const { test, progress } = pageProps;
  const { step, observation, form, denialSave, hasUnsavedInput, isStarting, startTest, finishStage } =
    useTestFlow(test, showPermissionError);
  const verdictSave = useSaveTestResult(test);
  // A full-screen stage handles Back itself.
  const isFullScreen = step === 'stage' && TEST_GUIDES[test].group === 'screen';
  const isMidRun = progress !== undefined && progress.testIndex > 0;
  const leaveGuard = useLeaveGuard(!isFullScreen && (hasUnsavedInput || isMidRun));

  function completeTest(result: DeviceTestResult) {
    leaveGuard.bypassGuard();
    onSaved(result);
  }

  const saveVerdict = (verdict: TestVerdict) => verdictSave.mutate(verdict, { onSuccess: completeTest });

  function renderStep() {
    // Still busy after the save, while the screen slides away.
    const isBusy = isStarting || verdictSave.isPending || verdictSave.isSuccess;
    const stepProps = { ...pageProps, isBusy, hasSaveError: verdictSave.isError };
    const Stage = STAGES[test];
    switch (step) {
      case 'instructions':
        return (
          <InstructionsStep
            {...stepProps}
            onStart={startTest}
            onSkip={() => saveVerdict({ result: 'skipped', note: '' })}
          />
        );
      case 'stage':
        return <Stage {...pageProps} previousObservation={observation} onFinish={finishStage} />;
      case 'verdict':
        return (
          <VerdictStep
            {...stepProps}
            form={form}
            observation={observation}
            onRepeat={startTest}
            onSave={saveVerdict}
          />
        );
      case 'denied':
      case 'blocked':
        return (
          <CameraDeniedStep
            {...pageProps}
            isBlocked={step === 'blocked'}
            isBusy={isStarting || denialSave.isPending}
            hasSaveError={denialSave.isError}
            onRetry={startTest}
            // The save is idempotent, so this only retries one that failed.
            onContinue={() => denialSave.mutate(DENIAL_VERDICT, { onSuccess: completeTest })}
          />
        );
    }
  }

  return (
    <>
      {renderStep()}
      <ConfirmDialog
        isOpen={leaveGuard.isAsking}
        title={isMidRun ? 'Stop testing?' : 'Leave without saving?'}
        message={
          isMidRun
            ? 'Saved results are kept. Anything you haven’t saved is lost.'
            : 'This result and its note won’t be saved.'
        }
        confirmLabel={isMidRun ? 'Stop' : 'Leave'}
        cancelLabel="Stay"
        isDestructive
        onConfirm={leaveGuard.confirmLeave}
        onCancel={leaveGuard.cancelLeave}
      />
    </>
  );
}
