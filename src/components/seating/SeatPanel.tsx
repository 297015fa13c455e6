import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AdviceRow } from '@/components/ui/AdviceRow';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { SheetSurface } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { GUTTER, SPACING } from '@/styles/tokens';
import type { SeatRole } from '@/types/content';

const CLOSE_DISTANCE = 64;
const CLOSE_VELOCITY = 800;
const ENTRY_DISTANCE = 48;

interface SeatPanelProps {
  seatRole: SeatRole;
  onClose: () => void;
}

/** Not modal: the table above it stays operable. Closes by button, swipe and Android's back. */
export const SeatPanel = memo(function SeatPanel({ seatRole, onClose }: SeatPanelProps) {
  const { t } = useTranslation();
  const { backButton } = useServices();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const offset = useSharedValue(ENTRY_DISTANCE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);
  useFocusEffect(useCallback(() => backButton.subscribe(onClose), [backButton, onClose]));
  useAnnouncement(`${seatRole.role}. ${seatRole.position}`);

  const pan = Gesture.Pan()
    .withTestId('seat-panel-pan')
    .activeOffsetY(8)
    .onUpdate((event) => {
      'worklet';
      offset.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      'worklet';
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        offset.set(withTiming(0));
      }
    });

  return (
    <Animated.View
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[styles.panel, animatedStyle]}
    >
      <SheetSurface>
        <GestureDetector gesture={pan}>
          <View collapsable={false} style={styles.dragArea}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <AppText role="heading" variant="heading" scaling="limited" style={styles.title}>
                {seatRole.role}
              </AppText>
              {!isLargeText && <Badge>{t(`seating.side.${seatRole.side}`)}</Badge>}
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
                style={styles.close}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          key={seatRole.id}
          persistentScrollbar
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <AppText variant="caption" color="textSecondary">
            {seatRole.position}
          </AppText>
          {seatRole.duties.map((text) => (
            <AdviceRow key={text} kind="do" text={text} />
          ))}
          {seatRole.taboos.map((text) => (
            <AdviceRow key={text} kind="avoid" text={text} />
          ))}
        </ScrollView>
      </SheetSurface>
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: { flexShrink: 1 },
  dragArea: { paddingTop: SPACING.sm, paddingLeft: GUTTER, paddingRight: SPACING.sm },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: colors.accentBorder,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flexShrink: 1 },
  close: { marginLeft: 'auto' },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
}));
