import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH, RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { IconButton } from './Button';

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** No text inputs: use a pushed screen for a form. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

/** The `Modal` makes the sheet cover the rail, hold the screen reader's focus and close on Back. */
export function Sheet({ isOpen, title, onClose, children }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          onClose={onClose}
          topInset={insets.top}
          backdropComponent={Backdrop}
          style={{ marginHorizontal: Math.max(0, (width - CONTENT_MAX_WIDTH.narrow) / 2) }}
          backgroundStyle={[styles.background, { backgroundColor: colors.card }]}
          handleIndicatorStyle={{ backgroundColor: colors.muted }}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
              <View style={styles.header}>
                <AppText variant="section" role="heading" style={styles.fill}>
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" color={colors.muted} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, borderRadius: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
});
