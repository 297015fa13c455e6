import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActCard } from '@/components/flow/ActCard';
import { ChipRow } from '@/components/ui/ChipRow';
import { Deferred } from '@/components/ui/Deferred';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCollection } from '@/hooks/useContent';
import { SPACING } from '@/styles/tokens';
import type { Act } from '@/types/content';
import type { ScreenProps } from '@/types/navigation';

/** An act becomes the active one when its top is this close to the top of the list. */
const ACTIVATION_DISTANCE = 80;
/** The least height of the header, the chip row and the list's bottom padding. */
const CHROME_HEIGHT = 136;
/** Enough acts to fill a phone's screen. */
const FIRST_ACT_COUNT = 2;

export function ToastingFlowScreen({ route }: ScreenProps<'ToastingFlow'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const acts = useCollection('acts');
  const scrollRef = useRef<ScrollView>(null);
  const actOffsets = useRef(new Map<string, number>());
  /** The act to scroll to as soon as it is laid out. */
  const pendingActId = useRef(route.params?.entryId);
  const [activeActId, setActiveActId] = useState(route.params?.entryId ?? acts[0]?.id);
  // The last act fills the viewport, so that every act can scroll to the top.
  const lastActHeight = useWindowDimensions().height - insets.top - insets.bottom - CHROME_HEIGHT;
  // A scroll is clamped to the mounted content, so a link to an act mounts all of them at once.
  const immediateActCount = route.params ? acts.length : FIRST_ACT_COUNT;

  function scrollToAct(actId: string) {
    setActiveActId(actId);
    const offset = actOffsets.current.get(actId);
    pendingActId.current = offset === undefined ? actId : undefined;
    if (offset === undefined) return;
    scrollRef.current?.scrollTo({ y: offset - SPACING.xs, animated: false });
  }

  function followScroll(scrollOffset: number) {
    const isReached = (actId: string) =>
      (actOffsets.current.get(actId) ?? Infinity) <= scrollOffset + ACTIVATION_DISTANCE;
    setActiveActId((acts.findLast(({ id }) => isReached(id)) ?? acts[0])?.id);
  }

  function renderAct(act: Act) {
    const isLast = act.order === acts.length;
    return (
      <View
        key={act.id}
        testID={`act-${act.id}`}
        onLayout={({ nativeEvent }) => {
          actOffsets.current.set(act.id, nativeEvent.layout.y);
          if (act.id === pendingActId.current) scrollToAct(act.id);
        }}
        style={isLast && [styles.lastAct, { minHeight: lastActHeight }]}
      >
        <ActCard act={act} />
        {isLast && <Notice tone="health" text={t('toastingFlow.closingNote')} />}
      </View>
    );
  }

  return (
    <Screen title={t('toastingFlow.title')}>
      <ChipRow
        options={acts.map(({ id, title }) => ({ value: id, label: title }))}
        selectedValue={activeActId}
        onSelect={scrollToAct}
      />
      <ScrollBody
        ref={scrollRef}
        testID="act-timeline"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
        contentStyle={styles.timeline}
      >
        {acts.slice(0, immediateActCount).map(renderAct)}
        <Deferred>{acts.slice(immediateActCount).map(renderAct)}</Deferred>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingTop: SPACING.xs },
  lastAct: { gap: SPACING.md },
});
