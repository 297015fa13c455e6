import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { getEntry } from '@/content/collections';
import { getPinyin } from '@/content/phrases';
import { useLanguage } from '@/contexts/LanguageContext';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { SPACING } from '@/styles/tokens';
import type { GlossaryTerm } from '@/types/content';

export function TermCard({ entry: { id, term, meaning } }: { entry: GlossaryTerm }) {
  const isEnglish = useLanguage() === 'en';
  const openEntry = useOpenEntry();
  const chinese = getEntry('glossary', 'zh', id).term;

  return (
    <PressableCard
      label={isEnglish ? `${chinese}, ${term}. ${meaning}` : `${chinese}, ${meaning}`}
      onPress={() => openEntry({ kind: 'term', id })}
      style={styles.card}
    >
      <View style={styles.termRow}>
        <AppText variant="title">{chinese}</AppText>
        <AppText color="accentText" style={styles.pinyin}>
          {getPinyin(chinese).join(' ')}
        </AppText>
      </View>
      {isEnglish && <AppText variant="bodyStrong">{term}</AppText>}
      <AppText variant="caption" color="textSecondary">
        {meaning}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: SPACING.md },
  termRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
  },
  pinyin: { flexShrink: 1 },
});
