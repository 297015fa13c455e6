import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { GlyphTile } from '@/components/ui/GlyphTile';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useCollection } from '@/hooks/useContent';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { SITUATION_GLYPHS } from '@/styles/glyphs';
import { SPACING } from '@/styles/tokens';
import type { SituationGroup } from '@/types/content';

export function SituationGroupCard({ group }: { group: SituationGroup }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const openEntry = useOpenEntry();
  const situations = useCollection('situations').filter((situation) => situation.group === group);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <GlyphTile glyph={SITUATION_GLYPHS[group]} tone="solid" />
        <AppText role="heading" variant="title" scaling="limited" style={styles.text}>
          {t(`situations.groups.${group}`)}
        </AppText>
      </View>
      {situations.map(({ id, title }) => (
        <Touchable
          key={id}
          label={title}
          onPress={() => openEntry({ kind: 'situation', id })}
          style={[styles.row, styles.dividedRow]}
        >
          <AppText style={styles.text}>{title}</AppText>
          <Icon name="chevron-forward" color={colors.textSecondary} size={18} />
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  text: { flex: 1 },
}));
