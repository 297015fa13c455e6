import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { GlyphTile } from '@/components/ui/GlyphTile';
import { IconButton } from '@/components/ui/IconButton';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/styles/tokens';
import type { FishRule } from '@/types/content';

interface FishRuleCardProps {
  rule: FishRule;
  isAccent: boolean;
}

export const FishRuleCard = memo(function FishRuleCard({ rule, isAccent }: FishRuleCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Card isAccent={isAccent} style={styles.card}>
      <View style={styles.titleRow}>
        {!isLargeText && <GlyphTile glyph={rule.glyph} />}
        <View accessible style={styles.title}>
          <AppText variant="footnoteStrong" color="accentText">
            {rule.part}
          </AppText>
          <AppText variant="subtitle">{rule.saying}</AppText>
        </View>
        {rule.kind === 'part' && (
          <IconButton
            icon="expand-outline"
            label={`${t('phraseCard.title')}: ${rule.saying}`}
            onPress={() => navigation.navigate('PhraseCard', { kind: 'fish', id: rule.id })}
          />
        )}
      </View>
      <AppText variant="caption" color="textSecondary">
        {rule.rule}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
