import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundTable } from '@/components/seating/RoundTable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { getTailSeatIndex, HEAD_CUP_COUNT, TAIL_CUP_COUNT } from '@/domain/fish';
import { SEAT_COUNT, STANDARD_SEATS } from '@/domain/seating';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCollection } from '@/hooks/useContent';

import { FishPlatter } from './FishPlatter';

const PLATTER_RATIO = 0.86;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The table with the rotatable fish, and the live caption. */
export function FishTable() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const seatRoles = useCollection('seatRoles');
  const [headSeatIndex, setHeadSeatIndex] = useState(0);
  const tailSeatIndex = getTailSeatIndex(headSeatIndex);
  const isAtChiefGuest = STANDARD_SEATS[headSeatIndex] === 'chief-guest';
  const caption = t('fish.caption', {
    head: seatRoles[headSeatIndex]?.role,
    headCups: HEAD_CUP_COUNT,
    tail: seatRoles[tailSeatIndex]?.role,
    tailCups: TAIL_CUP_COUNT,
  });
  useAnnouncement(`${caption} ${t('fish.teaReminder')}`);

  // A drag can report several seats between two renders, so the comparison uses a ref.
  const reportedSeatIndex = useRef(headSeatIndex);
  const pointHeadAt = useCallback(
    (seatIndex: number) => {
      if (seatIndex === reportedSeatIndex.current) return;
      reportedSeatIndex.current = seatIndex;
      haptics.playTick();
      setHeadSeatIndex(seatIndex);
    },
    [haptics],
  );

  function renderPlatter(tableSize: number) {
    return (
      <View
        accessible
        // `role="slider"` gives VoiceOver no adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t('fish.platter')}
        aria-valuetext={caption}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? 1 : SEAT_COUNT - 1;
          pointHeadAt((headSeatIndex + step) % SEAT_COUNT);
        }}
      >
        <FishPlatter
          size={tableSize * PLATTER_RATIO}
          headSeatIndex={headSeatIndex}
          onHeadChange={pointHeadAt}
        />
      </View>
    );
  }

  return (
    <>
      <RoundTable
        seats={STANDARD_SEATS}
        marks={[
          { seatIndex: headSeatIndex, tag: t('fish.headTag', { cups: HEAD_CUP_COUNT }) },
          { seatIndex: tailSeatIndex, tag: t('fish.tailTag', { cups: TAIL_CUP_COUNT }) },
        ]}
        onSeatPress={pointHeadAt}
        renderCenter={renderPlatter}
      />
      <Card isAccent accessible>
        <AppText variant="subtitle" isCentered style={styles.caption}>
          {caption}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('fish.teaReminder')}
        </AppText>
      </Card>
      <Notice
        tone={isAtChiefGuest ? 'success' : 'tip'}
        text={t(isAtChiefGuest ? 'fish.hintConfirmed' : 'fish.hint')}
      />
    </>
  );
}

const styles = StyleSheet.create({ caption: { fontSize: 16, lineHeight: 24 } });
