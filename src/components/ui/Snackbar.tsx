import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/contexts/ServicesContext';
import { SnackbarContext, type SnackbarMessage } from '@/contexts/SnackbarContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import { BRAND_COLORS, GUTTER, RADIUS, SHADOWS, SPACING } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Clears the tab bar, or a screen's pinned button. */
const BOTTOM_OFFSET = 76;

function getTimeoutMs(message: SnackbarMessage, isScreenReaderEnabled: boolean): number {
  if (message.action && isScreenReaderEnabled) return 30_000;
  return message.action || message.isError ? 6000 : 2500;
}

function Snackbar({ message, onDismiss }: { message: SnackbarMessage; onDismiss: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { action } = message;

  return (
    <View style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View style={[styles.bar, !action && styles.passive]}>
        <Icon
          name={message.isError ? 'alert-circle' : 'checkmark-circle'}
          color={BRAND_COLORS.paleGold}
          size={20}
        />
        <AppText color="onHeader" scaling="limited" style={styles.text}>
          {message.text}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="bodyStrong" scaling="limited" isCentered style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Shows one brief message at a time over `children`, and announces it. */
export function SnackbarProvider({ children }: { children: ReactNode }) {
  const { screenReader } = useServices();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  const showSnackbar = useCallback(
    (nextMessage: SnackbarMessage) => {
      // The keyboard would cover the message.
      Keyboard.dismiss();
      setMessage(nextMessage);
      screenReader.announce(nextMessage.text);
    },
    [screenReader],
  );

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), getTimeoutMs(message, isScreenReaderEnabled));
    return () => clearTimeout(timer);
  }, [message, isScreenReaderEnabled]);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {message && <Snackbar message={message} onDismiss={() => setMessage(null)} />}
    </SnackbarContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    maxWidth: '100%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.snackbar,
    boxShadow: SHADOWS.raised,
  },
  passive: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingVertical: SPACING.sm },
  action: { justifyContent: 'center', paddingLeft: SPACING.sm },
  actionLabel: { color: BRAND_COLORS.paleGold },
}));
