import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { GLYPHS } from '@/styles/glyphs';

interface SearchSuggestionsProps {
  hasQuery: boolean;
  onSelect: (topic: string) => void;
}

/** Topics to try, before a query and after one that found nothing. */
export function SearchSuggestions({ hasQuery, onSelect }: SearchSuggestionsProps) {
  const { t } = useTranslation();
  const topics = t('search.topics').split('\n');

  return (
    <EmptyState
      isCompact
      glyph={GLYPHS.search}
      title={t(hasQuery ? 'search.nothingFound' : 'search.prompt')}
      hint={t('search.topicsHint')}
    >
      <ChipGroup
        isCentered
        options={topics.map((topic) => ({ value: topic, label: topic }))}
        onSelect={onSelect}
      />
    </EmptyState>
  );
}
