import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/styles/tokens';

/** Children side by side, equally tall and 8 pt apart. */
export function Row({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm } });
