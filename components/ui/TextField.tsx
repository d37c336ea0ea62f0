import type { Ref } from 'react';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';

import { SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { InputBox } from './InputBox';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  /** Replaces `hint` and marks the field as invalid. */
  error?: string;
  hint?: string;
  /** A unit shown inside the field. */
  suffix?: string;
  /** Shows a character counter. Input is not truncated: validation rejects a longer value. */
  characterLimit?: number;
}

export function TextField({ label, error, hint, suffix, characterLimit, ...inputProps }: TextFieldProps) {
  const { toneTexts } = useTheme();
  // Code points, as zod counts them.
  const characterCount = [...inputProps.value].length;
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText
            variant="meta"
            isMuted
            isNumeric
            color={characterCount > characterLimit ? toneTexts.danger : undefined}
          >
            {`${characterCount.toLocaleString('en-GB')} / ${characterLimit.toLocaleString('en-GB')}`}
          </AppText>
        )}
      </View>
      <InputBox
        aria-label={label}
        {...inputProps}
        isInvalid={error !== undefined}
        trailing={suffix ? <AppText isMuted>{suffix}</AppText> : null}
      />
      {message ? (
        <AppText variant="caption" isMuted aria-live="polite" color={error ? toneTexts.danger : undefined}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
