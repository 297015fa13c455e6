import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/styles/tokens';

/** Lays children out in equal columns. A child with `flexGrow: 1` fills its row's height. */
export function Grid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const CELL_PADDING = SPACING.xs + 1;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
