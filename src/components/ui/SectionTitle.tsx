import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { BRAND_COLORS, SPACING } from '@/styles/tokens';

import { AppText } from './AppText';

const RULE_COLORS = [BRAND_COLORS.gold, `${BRAND_COLORS.gold}00`] as const;

/** A serif heading followed by a fading gold rule. */
export function SectionTitle({ children }: { children: string }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="subtitle" color="sectionTitle" style={styles.title}>
        {children}
      </AppText>
      <LinearGradient
        colors={RULE_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.rule}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.xs },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 2 },
});
