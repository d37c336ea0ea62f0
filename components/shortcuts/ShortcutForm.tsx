import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, ButtonRow, ConfirmDialog, navigateBack, Page } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import {
  createCustomShortcut,
  EMPTY_FORM_VALUES,
  getFormTarget,
  getFormValues,
  getTargetIntents,
  shortcutFormSchema,
  type CustomShortcut,
  type ShortcutFormValues,
} from '@/lib/shortcuts/customShortcut';

import { ShortcutFields } from './ShortcutFields';
import { useLaunchShortcut } from './useLaunchShortcut';
import { useSaveShortcutChange } from './useSaveShortcutChange';

/** Edits `shortcut`, or adds one when it is omitted. */
export function ShortcutForm({ shortcut }: { shortcut?: CustomShortcut }) {
  const { createId } = useServices();
  const saveChange = useSaveShortcutChange();
  const { launchShortcut, launchDialog } = useLaunchShortcut();
  // A fixed id makes a repeated save replace the row instead of adding another.
  const [id] = useState(() => shortcut?.id ?? createId());
  const form = useForm<ShortcutFormValues>({
    resolver: zodResolver(shortcutFormSchema),
    defaultValues: shortcut ? getFormValues(shortcut) : EMPTY_FORM_VALUES,
    mode: 'onTouched',
  });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);

  async function saveShortcut(values: ShortcutFormValues) {
    const isSaved = await saveChange(
      (repository) => repository.saveCustomShortcut(createCustomShortcut(id, values)),
      shortcut ? 'Shortcut saved' : `Shortcut added under ${values.category}`,
    );
    if (!isSaved) return;
    leaveGuard.bypassGuard();
    navigateBack();
  }

  async function tryShortcut() {
    const values = form.getValues();
    const fieldName = values.targetKind === 'app' ? 'packageName' : 'action';
    // A touched field is revalidated on each change, so its error clears as soon as it is corrected.
    form.setValue(fieldName, values[fieldName], { shouldTouch: true });
    if (!(await form.trigger(fieldName, { shouldFocus: true }))) return;
    launchShortcut({
      title: values.title.trim() || 'this shortcut',
      intents: getTargetIntents(getFormTarget(values)),
    });
  }

  const [handleSave, isSaving] = useSingleFlight(form.handleSubmit(saveShortcut));

  const footer = (
    <ButtonRow>
      <Button label="Try it" icon="open-in-new" variant="secondary" onPress={() => void tryShortcut()} />
      <Button label="Save" isBusy={isSaving} onPress={() => void handleSave()} />
    </ButtonRow>
  );

  return (
    <Page title={shortcut ? 'Edit shortcut' : 'New shortcut'} isPushed isNarrow footer={footer}>
      <ShortcutFields form={form} />
      <ConfirmDialog
        isOpen={leaveGuard.isAsking}
        title="Discard your changes?"
        message="This shortcut hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={leaveGuard.confirmLeave}
        onCancel={leaveGuard.cancelLeave}
      />
      {launchDialog}
    </Page>
  );
}
