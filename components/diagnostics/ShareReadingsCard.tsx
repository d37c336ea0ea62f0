import { AppText, Button, Card, Section, showToast } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';

export function ShareReadingsCard() {
  const { files, recordCapture } = useServices();
  const [shareReadings, isSharing] = useSingleFlight(async () => {
    try {
      const content = JSON.stringify(await recordCapture(), null, 2);
      await files.shareTextFile({
        fileName: 'coregauge-sensor-readings.json',
        mimeType: 'application/json',
        content,
      });
    } catch {
      showToast('The readings couldn’t be shared. Try again.', 'danger');
    }
  });

  return (
    <Section title="Does a number look wrong?">
      <Card>
        <AppText variant="caption" isMuted>
          Share two raw readings so that a developer can reproduce it. The file names your phone’s model, and
          holds no serial number, address or network name.
        </AppText>
        <Button
          label="Share sensor readings"
          variant="secondary"
          icon="share-variant-outline"
          isBusy={isSharing}
          onPress={shareReadings}
        />
      </Card>
    </Section>
  );
}
