import { Controller, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, ButtonRow, TextField } from '@/components/ui';
import { SPACING } from '@/constants/design';
import type { Observation } from '@/lib/hardwareTests/observation';
import { MAX_NOTE_LENGTH, type TestVerdict } from '@/lib/hardwareTests/testResult';
import { countMissedCells } from '@/lib/hardwareTests/touchGrid';

import { GridResultCard } from './GridResultCard';
import { OutcomePicker } from './OutcomePicker';
import { SaveErrorBanner } from './SaveErrorBanner';
import { TEST_GUIDES } from './testGuides';
import { TestPage, type TestPageProps } from './TestPage';

interface VerdictStepProps extends TestPageProps {
  form: UseFormReturn<TestVerdict>;
  observation: Observation;
  isBusy: boolean;
  hasSaveError: boolean;
  onRepeat: () => void;
  onSave: (verdict: TestVerdict) => void;
}

export function VerdictStep({
  form,
  observation: { grid },
  isBusy,
  hasSaveError,
  onRepeat,
  onSave,
  ...pageProps
}: VerdictStepProps) {
  const { question, faults } = TEST_GUIDES[pageProps.test];
  const canResume = grid !== undefined && countMissedCells(grid) > 0;
  const footer = (
    <>
      {hasSaveError && <SaveErrorBanner />}
      <ButtonRow>
        <Button
          label={canResume ? 'Resume test' : 'Test again'}
          variant="secondary"
          isDisabled={isBusy}
          onPress={onRepeat}
        />
        <Button label="Save result" isBusy={isBusy} onPress={() => void form.handleSubmit(onSave)()} />
      </ButtonRow>
    </>
  );
  return (
    <TestPage {...pageProps} footer={footer}>
      <View style={styles.question}>
        <AppText variant="title" role="heading">
          {question}
        </AppText>
        <AppText isMuted>{faults}</AppText>
      </View>
      <Controller
        control={form.control}
        name="result"
        render={({ field, fieldState }) => (
          <OutcomePicker value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      {grid && <GridResultCard grid={grid} />}
      <Controller
        control={form.control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Note (optional)"
            placeholder="What did you notice?"
            hint="Reports include this note."
            multiline
            characterLimit={MAX_NOTE_LENGTH}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
    </TestPage>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.xs, marginVertical: SPACING.xs },
});
