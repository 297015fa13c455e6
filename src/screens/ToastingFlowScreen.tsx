import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActCard } from '@/components/flow/ActCard';
import { ChipRow } from '@/components/ui/ChipRow';
import { Deferred } from '@/components/ui/Deferred';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody, ScrollTarget } from '@/components/ui/ScrollBody';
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
  const [activeActId, setActiveActId] = useState(route.params?.entryId ?? acts[0]?.id);
  // The last act fills the viewport, so that every act can scroll to the top.
  const lastActHeight = useWindowDimensions().height - insets.top - insets.bottom - CHROME_HEIGHT;

  function scrollToAct(actId: string) {
    setActiveActId(actId);
    const offset = actOffsets.current.get(actId) ?? 0;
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
        onLayout={({ nativeEvent }) => actOffsets.current.set(act.id, nativeEvent.layout.y)}
        style={isLast && [styles.lastAct, { minHeight: lastActHeight }]}
      >
        <ScrollTarget isActive={act.id === route.params?.entryId}>
          <ActCard act={act} />
        </ScrollTarget>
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
        {acts.slice(0, FIRST_ACT_COUNT).map(renderAct)}
        <Deferred>{acts.slice(FIRST_ACT_COUNT).map(renderAct)}</Deferred>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingTop: SPACING.xs },
  lastAct: { gap: SPACING.md },
});
