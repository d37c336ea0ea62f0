import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  /** Also called for the Back button and a tap outside the dialog. */
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { colors } = useTheme();
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden focusable={false} onPress={onCancel} style={StyleSheet.absoluteFill} />
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          <ScrollView style={styles.message}>
            <AppText isMuted>{message}</AppText>
          </ScrollView>
          <ButtonRow>
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
          </ButtonRow>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: { width: '100%', maxWidth: 400, maxHeight: '90%', padding: SPACING.lg, borderRadius: RADII.sheet },
  message: { flexGrow: 0, marginBottom: SPACING.xs },
});
