import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchResultList } from '@/components/search/SearchResultList';
import { SearchSuggestions } from '@/components/search/SearchSuggestions';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SearchField, type SearchFieldHandle } from '@/components/ui/SearchField';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHandbookSearch } from '@/hooks/useHandbookSearch';
import { CONTENT_COLUMN, GUTTER, SPACING } from '@/styles/tokens';

export function SearchScreen() {
  const { t } = useTranslation();
  const searchFieldRef = useRef<SearchFieldHandle>(null);
  const { terms, results, setQuery } = useHandbookSearch();
  const hasQuery = terms.length > 0;
  const summary = t('search.count', { count: results.length });
  useAnnouncement(hasQuery ? [...terms, summary].join(', ') : undefined);

  return (
    <Screen title={t('search.title')}>
      <Row style={styles.searchRow}>
        <SearchField
          ref={searchFieldRef}
          autoFocus
          label={t('search.field')}
          onChangeText={setQuery}
        />
      </Row>
      {results.length > 0 ? (
        <SearchResultList results={results} terms={terms} />
      ) : (
        <ScrollBody keyboardDismissMode="on-drag">
          <SearchSuggestions
            hasQuery={hasQuery}
            onSelect={(topic) => searchFieldRef.current?.setText(topic)}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    ...CONTENT_COLUMN,
    paddingHorizontal: GUTTER,
    paddingTop: GUTTER,
    paddingBottom: SPACING.xs,
  },
});
