import { Button, ButtonRow, showToast } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';

import { SaveErrorBanner } from './SaveErrorBanner';
import { StageStatus } from './StageStatus';
import { TestPage, type TestPageProps } from './TestPage';

interface CameraDeniedStepProps extends TestPageProps {
  isBlocked: boolean;
  isBusy: boolean;
  hasSaveError: boolean;
  onRetry: () => void;
  onContinue: () => void;
}

const REASON = 'The light is part of the camera, so this test needs camera access. No picture is taken.';

export function CameraDeniedStep({
  isBlocked,
  isBusy,
  hasSaveError,
  onRetry,
  onContinue,
  ...pageProps
}: CameraDeniedStepProps) {
  const { hardware } = useServices();
  const openAppSettings = () =>
    void hardware.openAppSettings().catch(() => showToast('Couldn’t open the app’s settings', 'danger'));
  const footer = (
    <>
      {hasSaveError && <SaveErrorBanner />}
      {isBlocked && (
        <Button label="Open app settings" icon="cog-outline" variant="secondary" onPress={openAppSettings} />
      )}
      <ButtonRow>
        <Button label="Try again" variant="secondary" isDisabled={isBusy} onPress={onRetry} />
        <Button label={pageProps.progress ? 'Continue' : 'Done'} isBusy={isBusy} onPress={onContinue} />
      </ButtonRow>
    </>
  );
  return (
    <TestPage {...pageProps} footer={footer}>
      <StageStatus
        icon="camera-off-outline"
        tone="warning"
        isActive={false}
        title="Test skipped"
        message={
          isBlocked
            ? `${REASON} If Android no longer asks, allow Camera under Permissions in the app’s settings.`
            : `${REASON} Try again and allow access when Android asks.`
        }
      />
    </TestPage>
  );
}
