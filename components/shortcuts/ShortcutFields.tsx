import { useState, type ComponentProps, type ReactNode } from 'react';
import { Controller, useController, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, SegmentedTabs, TextField } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { SHORTCUT_TITLE_MAX_LENGTH, type ShortcutFormValues } from '@/lib/shortcuts/customShortcut';
import type { LaunchableApp } from '@/lib/shortcuts/intents';

import { AppPicker } from './AppPicker';
import { CategoryPicker } from './CategoryPicker';

const TARGET_KIND_OPTIONS = [
  { value: 'action', label: 'Intent action' },
  { value: 'app', label: 'App' },
] as const;

const IDENTIFIER_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, inputMode: 'url' } as const;

interface FormTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'value'> {
  control: Control<ShortcutFormValues>;
  name: 'title' | 'action' | 'packageName';
}

function FormTextField({ control, name, ...fieldProps }: FormTextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

function FieldGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <AppText variant="label">{label}</AppText>
      {children}
    </View>
  );
}

export function ShortcutFields({ form }: { form: UseFormReturn<ShortcutFormValues> }) {
  const { control, getValues, setValue } = form;
  const targetKind = useWatch({ control, name: 'targetKind' });
  const [isPickingApp, setIsPickingApp] = useState(false);

  function pickApp({ packageName, label }: LaunchableApp) {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('packageName', packageName, options);
    if (getValues('title').trim() === '') setValue('title', label, options);
    setIsPickingApp(false);
  }

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        characterLimit={SHORTCUT_TITLE_MAX_LENGTH}
      />
      <FieldGroup label="Opens">
        <Controller
          control={control}
          name="targetKind"
          render={({ field }) => (
            <SegmentedTabs
              label="Opens"
              options={TARGET_KIND_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldGroup>
      {targetKind === 'action' && (
        <FormTextField
          {...IDENTIFIER_INPUT_PROPS}
          control={control}
          name="action"
          label="Intent action"
          hint="For example android.settings.WIFI_SETTINGS"
        />
      )}
      {targetKind === 'app' && (
        <View style={styles.group}>
          <FormTextField
            {...IDENTIFIER_INPUT_PROPS}
            control={control}
            name="packageName"
            label="Package name"
            hint="For example com.android.chrome"
          />
          <Button
            label="Choose an app"
            icon="apps"
            variant="secondary"
            onPress={() => setIsPickingApp(true)}
          />
        </View>
      )}
      <FieldGroup label="Category">
        <Controller
          control={control}
          name="category"
          render={({ field }) => <CategoryPicker value={field.value} onChange={field.onChange} />}
        />
      </FieldGroup>
      {isPickingApp && <AppPicker onPick={pickApp} onClose={() => setIsPickingApp(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  group: { gap: SPACING.sm },
});
