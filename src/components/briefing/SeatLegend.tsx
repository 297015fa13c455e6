import { StyleSheet, View } from 'react-native';

import { AppText, TextRun } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import type { SeatKind } from '@/domain/seating';
import { useSeatLabels } from '@/hooks/useSeatLabels';
import { SPACING } from '@/styles/tokens';

/** Translates the Chinese badges. Screen readers get the names from the badges themselves. */
export function SeatLegend({ seats }: { seats: SeatKind[] }) {
  const { colors } = useTheme();
  const getSeatLabels = useSeatLabels();

  return (
    <View aria-hidden style={styles.legend}>
      {[...new Set(seats)].map(getSeatLabels).map(({ badge, name }) => (
        <AppText key={badge} variant="footnote" color="textSecondary">
          <TextRun style={{ color: colors.accentText }}>{badge}</TextRun> {name}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
});
