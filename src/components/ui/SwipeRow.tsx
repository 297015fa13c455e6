import type { ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADIUS, SPACING } from '@/styles/tokens';

import { Icon } from './Icon';

const REMOVE_DISTANCE = 96;

interface SwipeRowProps {
  onRemove: () => void;
  /** Must hold a button that also removes the row: a swipe has no accessibility action. */
  children: ReactNode;
}

/** A row that is removed by a swipe to the left. */
export function SwipeRow({ onRemove, children }: SwipeRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <ReanimatedSwipeable
      testID="swipe-row"
      rightThreshold={REMOVE_DISTANCE}
      overshootRight={false}
      onSwipeableOpen={onRemove}
      renderRightActions={() => (
        <View style={styles.backdrop}>
          <Icon name="trash-outline" color={colors.danger} size={24} />
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xxl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerTint,
  },
}));
