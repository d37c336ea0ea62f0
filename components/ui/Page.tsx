import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH, SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import { useIsWideLayout } from './Columns';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** In a shorter window the keyboard leaves no room for a field between the header and the footer. */
const MIN_HEIGHT_WITH_KEYBOARD = 480;

interface PageProps extends PageHeaderProps {
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** Set when the content scrolls by itself, as a VirtualList does. */
  hasOwnScroll?: boolean;
  /** Keeps one readable column in the wide layout, as for a form. */
  isNarrow?: boolean;
  children: ReactNode;
}

/** The scaffold of every screen: insets, header, scrolling, keyboard avoidance and maximum width. */
export function Page({ footer, hasOwnScroll, isNarrow, children, ...headerProps }: PageProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isContentOnly = useWindowDimensions().height < MIN_HEIGHT_WITH_KEYBOARD && isKeyboardVisible;
  const columnStyle = [
    styles.column,
    {
      maxWidth: isNarrow ? CONTENT_MAX_WIDTH.narrow : CONTENT_MAX_WIDTH.wide,
      paddingHorizontal: isWide ? SPACING.xl : headerProps.isPushed ? SPACING.lg : SPACING.md,
    },
  ];
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: isKeyboardVisible ? 0 : insets.bottom,
    paddingRight: insets.right,
    // On a top-level screen the rail takes the left inset.
    paddingLeft: headerProps.isPushed ? insets.left : 0,
  };
  return (
    // An edge-to-edge window is not resized for the keyboard, so the page pads itself.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, insetStyle]}>
        <View style={columnStyle}>{!isContentOnly && <PageHeader {...headerProps} />}</View>
        {hasOwnScroll ? (
          <View style={[columnStyle, styles.fill, styles.stack]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, styles.scrollContent, styles.stack]}
          >
            {children}
          </ScrollView>
        )}
        {footer && !isContentOnly ? (
          <View style={[columnStyle, styles.footer, isWide && styles.wideFooter]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  stack: { gap: SPACING.md },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.md },
  wideFooter: { maxWidth: CONTENT_MAX_WIDTH.narrow },
});
