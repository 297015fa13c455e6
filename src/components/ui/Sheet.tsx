import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { CONTENT_COLUMN, GUTTER, RADIUS, SHADOWS, SPACING } from '@/styles/tokens';

/** The rounded surface at the bottom edge. It shrinks to fit its parent. */
export function SheetSurface({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.surface, { paddingBottom: insets.bottom }]}>{children}</View>;
}

interface ModalSheetProps {
  /** Called on a tap on the scrim, on Android's back and on VoiceOver's escape gesture. */
  onRequestClose?: () => void;
  /** Pinned under the scrolling `children`. */
  footer: ReactNode;
  children: ReactNode;
}

/** A sheet over a scrim, shown for as long as it is mounted. */
export function ModalSheet({ onRequestClose, footer, children }: ModalSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
    >
      <View
        // A flattened view would not receive the escape gesture from its children.
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        style={[styles.scrim, { paddingTop: insets.top + SPACING.lg }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
        <SheetSurface>
          <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </SheetSurface>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.sheet,
  },
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  scroll: { flexGrow: 0, marginTop: SPACING.xxl },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, padding: GUTTER, borderTopWidth: 1, borderTopColor: colors.border },
}));
