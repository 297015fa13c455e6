import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { SPACING } from '@/styles/tokens';

import { Card } from './Card';
import { GoldFlecks } from './GoldFlecks';

interface DividedListProps {
  /** Draws the card as gold-flecked paper. */
  isPaper?: boolean;
  children: ReactNode;
}

/** A card whose children are rows with a hairline between them. */
export function DividedList({ isPaper, children }: DividedListProps) {
  const styles = useStyles();
  return (
    <Card isAccent={isPaper} style={styles.card}>
      {isPaper && <GoldFlecks fleckCount={150} maxRadius={1} opacity={0.35} />}
      {Children.map(children, (child, index) => (
        <View style={[styles.row, index > 0 && styles.dividedRow]}>{child}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: { paddingVertical: SPACING.md },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
