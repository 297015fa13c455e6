import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { GlyphTile } from '@/components/ui/GlyphTile';
import { GoldFlecks } from '@/components/ui/GoldFlecks';
import { Numeral } from '@/components/ui/Numeral';
import type { BombGame } from '@/domain/numberBomb';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { GLYPHS } from '@/styles/glyphs';

export function BombOutcome({ game: { loss, secret, playerIndex } }: { game: BombGame }) {
  const { t } = useTranslation();
  const title = t('numberBomb.loser', { number: playerIndex + 1 });
  const cause = t(loss === 'hit' ? 'numberBomb.hitCause' : 'numberBomb.onlySecretLeftCause', {
    secret,
  });
  useAnnouncement(`${title}. ${cause}`);

  return (
    <Card isAccent style={styles.card}>
      <GoldFlecks fleckCount={120} opacity={0.4} />
      <GlyphTile glyph={GLYPHS.numberBomb} size={56} tone="danger" />
      <Numeral size={64} color="danger">
        {secret}
      </Numeral>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText isCentered>{cause}</AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('games.forfeit')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
