import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { HighlightedText } from '@/components/ui/HighlightedText';
import type { SearchDocument } from '@/domain/handbookSearch';
import { getSupportingTexts } from '@/domain/search';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { SPACING } from '@/styles/tokens';

interface SearchResultCardProps {
  document: SearchDocument;
  terms: string[];
}

/** The title, and the lines or keywords that hold the rest of the match. */
export const SearchResultCard = memo(function SearchResultCard(props: SearchResultCardProps) {
  const { document, terms } = props;
  const { title, lines, keywords } = document;
  const openEntry = useOpenEntry();
  const supportingTexts = getSupportingTexts(title, [...lines, ...keywords], terms);
  const hasLine = supportingTexts.some((text) => lines.includes(text));
  const details = hasLine ? supportingTexts : [...lines.slice(0, 1), ...supportingTexts];

  return (
    <PressableCard
      label={[title, ...details].join(', ')}
      onPress={() => openEntry(document)}
      style={styles.card}
    >
      <AppText variant="bodyStrong">
        <HighlightedText text={title} terms={terms} />
      </AppText>
      {details.map((text) => (
        <AppText key={text} variant="caption" color="textSecondary">
          <HighlightedText text={text} terms={terms} />
        </AppText>
      ))}
    </PressableCard>
  );
});

const styles = StyleSheet.create({ card: { gap: 2, paddingVertical: SPACING.md } });
