import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/contexts/LanguageContext';
import { getSeatDirection, type SeatKind } from '@/domain/seating';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useSeatLabels } from '@/hooks/useSeatLabels';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/styles/tokens';

import { DoorMarker } from './DoorMarker';
import { LazySusan } from './LazySusan';
import { SeatBadge } from './SeatBadge';
import { TableTop } from './TableTop';

const MIN_SIZE = { pressable: 256, static: 320 };
const MAX_SIZE = 420;
/** Limits the table's height, so that a panel or a caption fits under it. */
const WINDOW_HEIGHT_RATIO = 0.38;
const NAME_WIDTH = { side: 52, other: 96 };

interface RoundTableProps {
  seats: SeatKind[];
  /** The seats that get a gold ring, each with an optional tag. */
  marks: { seatIndex: number; tag?: string }[];
  /** Makes the badges buttons, which show their English names in English. */
  onSeatPress?: (seatIndex: number) => void;
  renderCenter?: (tableSize: number) => ReactNode;
}

/** The table from above, with a badge on each seat and the door at the bottom. */
export function RoundTable({ seats, marks, onSeatPress, renderCenter }: RoundTableProps) {
  const language = useLanguage();
  const getSeatLabels = useSeatLabels();
  const minSize = onSeatPress ? MIN_SIZE.pressable : MIN_SIZE.static;
  const maxSize = Math.max(minSize, useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const size = Math.min(useContentWidth(), maxSize, MAX_SIZE);
  const badgeSize = Math.max(MIN_TARGET_SIZE, size * (seats.length > 10 ? 0.15 : 0.165));
  const seatRadius = (size - badgeSize) / 2;
  const tableSize = size - 2 * badgeSize - SPACING.md;
  const hasNames = language === 'en' && onSeatPress !== undefined;

  function renderSeat(kind: SeatKind, seatIndex: number) {
    const { x, y } = getSeatDirection(seatIndex, seats.length);
    const labels = getSeatLabels(kind);
    const mark = marks.find((candidate) => candidate.seatIndex === seatIndex);
    const label = mark?.tag ? `${labels.name}, ${mark.tag}` : labels.name;
    const isSideSeat = Math.abs(y) < 0.5;
    const nameSide = y < 0 && !isSideSeat ? 'above' : 'below';
    const frame = [
      styles.seat,
      { width: badgeSize, height: badgeSize },
      { left: seatRadius * (1 + x), top: seatRadius * (1 + y) },
    ];
    const badge = (
      <SeatBadge
        {...labels}
        size={badgeSize}
        isEmpty={kind === 'empty'}
        isMarked={mark !== undefined}
        tag={mark?.tag}
        nameSide={hasNames ? nameSide : undefined}
        nameWidth={isSideSeat ? NAME_WIDTH.side : NAME_WIDTH.other}
      />
    );

    return onSeatPress ? (
      <Touchable
        key={seatIndex}
        label={label}
        aria-selected={mark !== undefined}
        onPress={() => onSeatPress(seatIndex)}
        style={frame}
      >
        {badge}
      </Touchable>
    ) : (
      <View key={seatIndex} accessible role="img" aria-label={label} style={frame}>
        {badge}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <View
        style={[styles.tableArea, { width: size, height: size }, hasNames && styles.nameMargin]}
      >
        <View aria-hidden style={styles.tableTop}>
          <TableTop size={tableSize} />
        </View>
        {renderCenter ? renderCenter(tableSize) : <LazySusan tableSize={tableSize} />}
        {seats.map(renderSeat)}
      </View>
      <DoorMarker />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm },
  tableArea: { alignItems: 'center', justifyContent: 'center' },
  nameMargin: { marginVertical: SPACING.lg },
  tableTop: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    boxShadow: '0 8px 16px rgba(40, 20, 5, 0.28)',
    pointerEvents: 'none',
  },
  seat: { position: 'absolute' },
});
