import { StyleSheet, Text, type TextProps } from 'react-native';

import { TEXT_STYLES, type TextVariant } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  isMuted?: boolean;
  /** A theme colour; overrides `isMuted`. */
  color?: string;
  /** Tabular figures, so that a changing number keeps its width. */
  isNumeric?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  isMuted,
  color,
  isNumeric,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  // Inter's tabular figures also widen the hyphen, which would split "Wi-Fi" or a date.
  const hasHyphen = typeof textProps.children === 'string' && /\w-\w/.test(textProps.children);
  return (
    <Text
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: color ?? (isMuted ? colors.muted : colors.text) },
        isNumeric && !hasHyphen && styles.numeric,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
