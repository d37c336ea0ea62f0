import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { RADII, SPACING, TEXT_STYLES, TOUCH_TARGET } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** The bordered text input inside `TextField` and `SearchField`. */
export function InputBox({ leading, trailing, isInvalid, onBlur, ...inputProps }: InputBoxProps) {
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? tones.accent : colors.border;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: isInvalid ? tones.danger : validBorderColor },
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={tones.accent}
        disableFullscreenUI
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text }, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
});
