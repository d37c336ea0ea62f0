import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { DISABLED_OPACITY, SPACING, TOUCH_TARGET, type Tone } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { IconTile, type IconName } from './Icon';

/** The layout and pressed state of every row. It is a plain view when it has no press handler. */
export function RowContainer({ children, ...pressableProps }: PressableProps & { children: ReactNode }) {
  const { colors } = useTheme();
  if (!pressableProps.onPress && !pressableProps.onLongPress) {
    const label = pressableProps['aria-label'];
    return (
      <View accessible={label !== undefined} aria-label={label} style={styles.row}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.pressed }]}
    >
      {children}
    </Pressable>
  );
}

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Non-interactive content such as a badge, a value or a chevron. */
  trailing?: ReactNode;
  /** A control of its own; it is placed beside the pressable area, not inside it. */
  action?: ReactNode;
  onPress?: () => void;
  isDimmed?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  trailing,
  action,
  isDimmed,
  ...pressableProps
}: ListRowProps) {
  const row = (
    <RowContainer {...pressableProps}>
      {leading ??
        (icon && (
          <View style={isDimmed && styles.dimmed}>
            <IconTile name={icon} tone={isDimmed ? 'neutral' : tone} />
          </View>
        ))}
      <View style={styles.texts}>
        <AppText variant="strong" isMuted={isDimmed}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" isMuted>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </RowContainer>
  );
  if (!action) return row;
  return (
    <View style={styles.rowWithAction}>
      <View style={styles.texts}>{row}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  rowWithAction: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  dimmed: { opacity: DISABLED_OPACITY },
});
