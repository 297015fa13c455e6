import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Numeral } from '@/components/ui/Numeral';
import { INITIAL_RANGE, type BombGame } from '@/domain/numberBomb';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADIUS, SPACING } from '@/styles/tokens';

/** Whose turn it is, the bounds, and a bar that narrows with them. */
export function BombRange({ game: { low, high, playerIndex } }: { game: BombGame }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const turn = t('games.turn', { number: playerIndex + 1 });
  const summary = `${turn}. ${t('numberBomb.range', { low, high })}`;
  useAnnouncement(summary);

  return (
    <Card isAccent accessible role="group" aria-label={summary} style={styles.card}>
      <AppText variant="subtitle" color="accentText" scaling="limited" isCentered>
        {turn}
      </AppText>
      <Numeral size={44}>{`${low} – ${high}`}</Numeral>
      <View style={styles.track}>
        <View style={{ flex: low - INITIAL_RANGE.low }} />
        <View style={[styles.range, { flex: high - low }]} />
        <View style={{ flex: INITIAL_RANGE.high - high }} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm },
  track: {
    height: 12,
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.border,
  },
  range: { borderRadius: RADIUS.control, backgroundColor: colors.accent },
}));
