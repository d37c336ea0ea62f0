import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  RADII,
  SPACING,
  TOUCH_TARGET,
  type Theme,
} from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(variant: ButtonVariant, { colors, toneTexts }: Theme) {
  switch (variant) {
    case 'primary':
      return { fill: colors.primaryButton, border: colors.primaryButton, text: colors.onButton };
    case 'danger':
      return { fill: colors.dangerButton, border: colors.dangerButton, text: colors.onButton };
    case 'secondary':
      return {
        fill: colors.secondaryButton,
        border: colors.border,
        text: colors.text,
      };
    case 'text':
      return { fill: 'transparent', border: 'transparent', text: toneTexts.accent };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { fill, border, text } = getVariantColors(variant, useTheme());
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        variant === 'text' && styles.textButton,
        { backgroundColor: fill, borderColor: border },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={text} /> : icon && <Icon name={icon} size={18} color={text} />}
      <AppText variant={variant === 'text' ? 'label' : 'strong'} color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  isOutlined?: boolean;
  isDisabled?: boolean;
  color?: string;
}

export function IconButton({ icon, label, onPress, isOutlined, isDisabled, color }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.iconButton,
        isOutlined && { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
        pressed && { backgroundColor: colors.pressed },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={color ?? colors.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  textButton: { minWidth: TOUCH_TARGET, paddingHorizontal: SPACING.xs, gap: SPACING.xs },
  label: { flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
