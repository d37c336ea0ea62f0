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

const SPACE_BEFORE_UNIT = /(\d) (?=(?:°[CF]|%|min|s|[kMG]B|mAh?|W|[MG]Hz)(?![a-z]))/g;

/** Stops a sentence from wrapping between a number and its unit. A bare value may wrap there if it must. */
function bindUnits(text: string): string {
  return text.endsWith('.') ? text.replace(SPACE_BEFORE_UNIT, '$1\u00A0') : text;
}

export function AppText({
  variant = 'body',
  isMuted,
  color,
  isNumeric,
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  // Inter's tabular figures also widen the hyphen, which would split "Wi-Fi" or a date.
  const hasHyphen = typeof children === 'string' && /\w-\w/.test(children);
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
    >
      {typeof children === 'string' ? bindUnits(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
