import { StyleSheet, View, type PressableProps } from 'react-native';

import { AppText } from './AppText';
import { RowContainer } from './ListRow';

interface ValueRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'accessibilityHint' | 'onAccessibilityAction'
> {
  label: string;
  /** Smaller text under the label. */
  caption?: string;
  value: string;
  /** Shows `value` muted, for "Not available". */
  isUnavailable?: boolean;
  onLongPress?: () => void;
}

export function ValueRow({ label, caption, value, isUnavailable, ...pressableProps }: ValueRowProps) {
  return (
    <RowContainer aria-label={[label, value, caption].filter(Boolean).join(', ')} {...pressableProps}>
      <View style={styles.labels}>
        <AppText isMuted>{label}</AppText>
        {caption ? (
          <AppText variant="meta" isMuted>
            {caption}
          </AppText>
        ) : null}
      </View>
      <AppText
        variant={isUnavailable ? 'body' : 'strong'}
        isMuted={isUnavailable}
        isNumeric
        style={styles.value}
      >
        {value}
      </AppText>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  labels: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});
