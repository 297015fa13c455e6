import type { ReactNode } from 'react';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADIUS, SPACING } from '@/styles/tokens';

import { AppText } from './AppText';

export function Badge({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <AppText variant="footnoteStrong" color="primary" style={styles.badge}>
      {children}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
}));
