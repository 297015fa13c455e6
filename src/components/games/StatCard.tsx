import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/styles/tokens';

export function StatCard({ label, value }: { label: string; value: number }) {
  return (
    <Card accessible role="group" aria-label={`${label} ${value}`} style={styles.card}>
      <AppText variant="heading" color="accentText" scaling="limited" isCentered>
        {value}
      </AppText>
      <AppText variant="footnote" color="textSecondary" scaling="limited" isCentered>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: 0, padding: SPACING.sm } });
