import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListBody } from '@/components/ui/ListBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { SearchDocument } from '@/domain/handbookSearch';
import { SPACING } from '@/styles/tokens';

import { SearchResultCard } from './SearchResultCard';

interface SearchResultListProps {
  /** The results of one kind must be adjacent. */
  results: SearchDocument[];
  terms: string[];
}

/** The results, with a section title above the first of each kind. */
export function SearchResultList({ results, terms }: SearchResultListProps) {
  const { t } = useTranslation();
  return (
    <ListBody
      scrollResetKey={terms}
      data={results}
      keyExtractor={({ kind, id }) => `${kind}/${id}`}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          {item.kind !== results[index - 1]?.kind && (
            <SectionTitle>{t(`search.kinds.${item.kind}`)}</SectionTitle>
          )}
          <SearchResultCard document={item} terms={terms} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.md } });
