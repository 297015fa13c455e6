import { useTranslation } from 'react-i18next';

import { TermCard } from '@/components/help/TermCard';
import { ListBody } from '@/components/ui/ListBody';
import { Screen } from '@/components/ui/Screen';
import { useCollection } from '@/hooks/useContent';
import { useSearchAction } from '@/hooks/useSearchAction';

export function GlossaryScreen() {
  const { t } = useTranslation();
  const searchAction = useSearchAction();
  const terms = useCollection('glossary');

  return (
    <Screen title={t('glossary.title')} action={searchAction}>
      <ListBody
        data={terms}
        initialNumToRender={8}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TermCard entry={item} />}
      />
    </Screen>
  );
}
