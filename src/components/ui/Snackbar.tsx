import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { useShowSnackbar, useSnackbarMessage } from '@/contexts/SnackbarContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { BRAND_COLORS, GUTTER, RADIUS, SHADOWS, SPACING } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The current message, at the bottom of the parent view, while the screen is focused. */
export function Snackbar() {
  const styles = useStyles();
  const message = useSnackbarMessage();
  const showSnackbar = useShowSnackbar();
  const isFocused = useIsFocused();
  if (!message || !isFocused) return null;
  const { action } = message;

  return (
    <View style={styles.layer}>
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
              showSnackbar(null);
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

const useStyles = createThemedStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: SPACING.md,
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
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.snackbar,
    boxShadow: SHADOWS.raised,
  },
  passive: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingVertical: SPACING.sm },
  action: { justifyContent: 'center', paddingLeft: SPACING.sm },
  actionLabel: { color: BRAND_COLORS.paleGold },
}));
