import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RegionList } from '@/components/seating/RegionList';
import { RoundTable } from '@/components/seating/RoundTable';
import { SeatPanel } from '@/components/seating/SeatPanel';
import { AppText } from '@/components/ui/AppText';
import { Deferred } from '@/components/ui/Deferred';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { STANDARD_SEATS } from '@/domain/seating';
import { useCollection } from '@/hooks/useContent';
import { GUTTER, SPACING } from '@/styles/tokens';
import type { ScreenProps } from '@/types/navigation';

/** In a window shorter than this, the panel may also cover the door marker. */
const SHORT_WINDOW_HEIGHT = 700;
const DOOR_MARKER_HEIGHT = 26;

export function SeatingScreen({ route }: ScreenProps<'Seating'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const [tableHeight, setTableHeight] = useState(0);
  const [selectedRoleId, setSelectedRoleId] = useState(route.params?.entryId);
  const seatRole = useCollection('seatRoles').find(({ id }) => id === selectedRoleId);
  // The seat's ring appears at once, and the panel follows in an interruptible render.
  const panelRole = useDeferredValue(seatRole);
  const closePanel = useCallback(() => setSelectedRoleId(undefined), []);
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const panelTop = GUTTER + tableHeight - (isShortWindow ? DOOR_MARKER_HEIGHT : 0);

  function selectSeat(seatIndex: number) {
    setSelectedRoleId(STANDARD_SEATS[seatIndex]);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen title={t('seating.title')}>
      <ScrollBody ref={scrollRef}>
        <View onLayout={({ nativeEvent }) => setTableHeight(nativeEvent.layout.height)}>
          <RoundTable
            seats={STANDARD_SEATS}
            marks={seatRole ? [seatRole] : []}
            onSeatPress={selectSeat}
          />
        </View>
        <View aria-hidden={seatRole !== undefined} style={styles.regions}>
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('seating.hint')}
          </AppText>
          <Deferred>
            <RegionList />
          </Deferred>
        </View>
      </ScrollBody>
      {seatRole && panelRole && (
        <View style={[styles.panelArea, { top: panelTop, bottom: -insets.bottom }]}>
          <SeatPanel seatRole={panelRole} onClose={closePanel} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  regions: { gap: SPACING.md },
  // The panel is confined to this area, so it covers no seat.
  panelArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
