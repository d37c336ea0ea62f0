import { StyleSheet, View } from 'react-native';

import { AppText, Banner, Button, ButtonRow, Card, IconTile } from '@/components/ui';
import { SPACING } from '@/constants/design';

import { NumberedSteps } from './NumberedSteps';
import { ResultHistory } from './ResultHistory';
import { SaveErrorBanner } from './SaveErrorBanner';
import { TEST_GUIDES } from './testGuides';
import { TestPage, type TestPageProps } from './TestPage';

interface InstructionsStepProps extends TestPageProps {
  isBusy: boolean;
  hasSaveError: boolean;
  onStart: () => void;
  /** Offered in the guided run only. */
  onSkip: () => void;
}

export function InstructionsStep({
  isBusy,
  hasSaveError,
  onStart,
  onSkip,
  ...pageProps
}: InstructionsStepProps) {
  const { test, progress } = pageProps;
  const { group, icon, tone, purpose, steps, faults } = TEST_GUIDES[test];
  const footer = (
    <>
      {hasSaveError && <SaveErrorBanner />}
      <ButtonRow>
        {progress && <Button label="Skip" variant="secondary" isDisabled={isBusy} onPress={onSkip} />}
        <Button label="Start test" icon="play" isDisabled={isBusy} onPress={onStart} />
      </ButtonRow>
    </>
  );
  return (
    <TestPage {...pageProps} footer={footer}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <IconTile name={icon} tone={tone} size={56} />
          <AppText variant="section" style={styles.text}>
            {purpose}
          </AppText>
        </View>
        <NumberedSteps steps={steps} />
        {group === 'screen' && (
          <AppText variant="caption" isMuted>
            The test fills the screen. Go back at any time to end it.
          </AppText>
        )}
      </Card>
      <Banner tone="accent" message={faults} />
      {!progress && <ResultHistory test={test} />}
    </TestPage>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
