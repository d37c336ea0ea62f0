import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type FieldErrors, useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Banner, Button, Columns, ConfirmDialog, Page, TextField, useIsWideLayout } from '@/components/ui';
import { useGenerateReport } from '@/hooks/reports/useGenerateReport';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { RunSummary } from '@/lib/benchmark/run';
import {
  DEFAULT_TITLE,
  MAX_REPORT_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  type ReportDraft,
  reportDraftSchema,
} from '@/lib/reports/report';
import type { ReportSection } from '@/lib/reports/sections';

import { RunChoices, RunChoicesOff } from './RunChoices';
import { SectionToggles } from './SectionToggles';

export const BUILDER_TITLE = 'New report';

const SAVE_FAILURE = 'The report couldn’t be saved. If storage is full, free some space and try again.';

interface ReportFormProps {
  initialSections: ReportSection[];
  preselectedRuns: RunSummary[];
}

/** For the footer. A text field shows its own error, but can be scrolled out of view while it has focus. */
function getValidationMessage(errors: FieldErrors<ReportDraft>, hasSubmitted: boolean): string | undefined {
  if (hasSubmitted && errors.title) return 'The title is too long';
  if (hasSubmitted && errors.note) return 'The note is too long';
  return errors.sections?.message ?? errors.runIds?.message;
}

export function ReportForm({ initialSections, preselectedRuns }: ReportFormProps) {
  const { control, handleSubmit, formState } = useForm<ReportDraft>({
    resolver: zodResolver(reportDraftSchema),
    mode: 'onChange',
    defaultValues: {
      title: '',
      note: '',
      sections: initialSections,
      runIds: preselectedRuns.map(({ id }) => id),
    },
  });
  const { ref: titleRef, ...title } = useController({ control, name: 'title' }).field;
  const { ref: noteRef, ...note } = useController({ control, name: 'note' }).field;
  const sections = useController({ control, name: 'sections' }).field;
  const runIds = useController({ control, name: 'runIds' }).field;
  const { errors, submitCount } = formState;
  const leaveGuard = useLeaveGuard(`${title.value}${note.value}`.trim() !== '');
  const isWideLayout = useIsWideLayout();
  const generation = useGenerateReport();

  function openReport(id: string) {
    leaveGuard.bypassGuard();
    router.replace(`/reports/${id}`);
  }

  async function generateReport(draft: ReportDraft) {
    Keyboard.dismiss();
    // This `onSuccess` is not called once the user has left. A failure is shown from `generation.isError`.
    await generation.mutateAsync(draft, { onSuccess: openReport }).catch(() => undefined);
  }

  const [handleGenerate] = useSingleFlight(() => handleSubmit(generateReport)());
  // False during validation: Android cannot focus an invalid field while it is read-only.
  const isGenerating = generation.isPending;

  const footerError = getValidationMessage(errors, submitCount > 0) ?? (generation.isError && SAVE_FAILURE);

  return (
    <Page
      isPushed
      isNarrow={!isWideLayout}
      title={BUILDER_TITLE}
      footer={
        <>
          {footerError ? <Banner tone="danger" message={footerError} /> : null}
          <Button
            label={isGenerating ? 'Taking readings…' : 'Generate'}
            accessibilityLabel="Generate"
            isBusy={isGenerating}
            onPress={handleGenerate}
          />
        </>
      }
    >
      <Columns>
        <>
          <TextField
            ref={titleRef}
            label="Title"
            placeholder={DEFAULT_TITLE}
            characterLimit={MAX_TITLE_LENGTH}
            value={title.value}
            error={errors.title?.message}
            readOnly={isGenerating}
            onChangeText={title.onChange}
          />
          <TextField
            ref={noteRef}
            label="Note"
            placeholder="What is wrong, and when does it happen?"
            multiline
            characterLimit={MAX_REPORT_NOTE_LENGTH}
            value={note.value}
            error={errors.note?.message}
            readOnly={isGenerating}
            onChangeText={note.onChange}
          />
          <SectionToggles sections={sections.value} onChange={sections.onChange} />
        </>
        {sections.value.includes('benchmarks') ? (
          <RunChoices preselectedRuns={preselectedRuns} runIds={runIds.value} onChange={runIds.onChange} />
        ) : (
          <RunChoicesOff />
        )}
      </Columns>
      <ConfirmDialog
        isOpen={leaveGuard.isAsking}
        title="Discard this report?"
        message="The title and note that you typed will be lost."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onConfirm={leaveGuard.confirmLeave}
        onCancel={leaveGuard.cancelLeave}
      />
    </Page>
  );
}
