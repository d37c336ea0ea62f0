import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { SPACING, TOUCH_TARGET } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { STATUS_ICONS } from './Banner';
import { Card } from './Card';
import { Icon } from './Icon';

type ToastTone = 'success' | 'danger';

const VISIBILITY_MS: Record<ToastTone, number> = { success: 2500, danger: 5000 };
const FOOTER_CLEARANCE = TOUCH_TARGET + SPACING.xxl;

export function showToast(message: string, tone: ToastTone = 'success') {
  Toast.show({ type: tone, text1: message, visibilityTime: VISIBILITY_MS[tone] });
}

function ToastCard({ tone, message }: { tone: ToastTone; message?: string }) {
  const { colors, tones } = useTheme();
  if (!message) return null;
  return (
    <Card
      role="alert"
      aria-live="polite"
      style={[styles.card, { backgroundColor: colors.secondaryButton, borderColor: tones[tone] }]}
    >
      <Icon name={STATUS_ICONS[tone]} color={tones[tone]} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard tone="success" message={text1} />,
  danger: ({ text1 }) => <ToastCard tone="danger" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + FOOTER_CLEARANCE} />;
}

const styles = StyleSheet.create({
  card: {
    // A toast must not take a tap that is meant for the control under it.
    pointerEvents: 'none',
    maxWidth: '88%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.28)',
  },
  message: { flexShrink: 1 },
});
