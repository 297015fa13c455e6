import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { Row } from '@/components/ui/Row';
import { SearchField, type SearchFieldHandle } from '@/components/ui/SearchField';
import { CATEGORY_IDS } from '@/domain/toasts';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useToastFilter } from '@/hooks/useToastFilter';
import { GLYPHS } from '@/styles/glyphs';
import { CONTENT_COLUMN, GUTTER } from '@/styles/tokens';

import { ToastCard } from './ToastCard';

/** The search field, the category chips and the matching toasts. */
export function ToastBrowser() {
  const { t } = useTranslation();
  const searchFieldRef = useRef<SearchFieldHandle>(null);
  const isLargeText = useIsLargeText();
  const { toasts, terms, category, randomToast, ...filter } = useToastFilter();
  const isFiltered = terms.length > 0 || category !== undefined;
  const summary = t('toasts.count', { count: toasts.length });
  useAnnouncement(randomToast?.text ?? (isFiltered ? [...terms, summary].join(', ') : undefined));

  function clearFilter() {
    filter.selectCategory(undefined);
    searchFieldRef.current?.setText('');
  }

  function showRandomToast() {
    Keyboard.dismiss();
    filter.pickRandom();
  }

  return (
    <>
      <Row style={styles.searchRow}>
        <SearchField
          ref={searchFieldRef}
          label={t('toasts.search')}
          onChangeText={filter.changeQuery}
        />
        <Button
          variant="gold"
          icon="shuffle"
          label={t('toasts.random')}
          isIconOnly={isLargeText}
          disabled={toasts.length === 0}
          onPress={showRandomToast}
        />
      </Row>
      <ChipRow
        options={CATEGORY_IDS.map((value) => ({ value, label: t(`toasts.categories.${value}`) }))}
        selectedValue={category}
        onSelect={(value) => filter.selectCategory(value === category ? undefined : value)}
      />
      <ListBody
        scrollResetKey={[terms, category, randomToast?.id].join()}
        data={toasts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ToastCard toast={item} terms={terms} isRandomPick={item === randomToast} />
        )}
        ListHeaderComponent={
          toasts.length > 0 ? (
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            glyph={GLYPHS.search}
            title={t('toasts.noMatch')}
            hint={t('toasts.noMatchHint')}
          >
            <Button label={t('toasts.clearFilter')} onPress={clearFilter} />
          </EmptyState>
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingTop: GUTTER },
  list: { paddingTop: 0 },
});
