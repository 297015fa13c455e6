import { useTranslation } from 'react-i18next';

import { TermCard } from '@/components/help/TermCard';
import { ListBody } from '@/components/ui/ListBody';
import { Screen } from '@/components/ui/Screen';
import { useCollection } from '@/hooks/useContent';
import type { ScreenProps } from '@/types/navigation';

export function GlossaryScreen({ navigation }: ScreenProps<'Glossary'>) {
  const { t } = useTranslation();
  const terms = useCollection('glossary');

  return (
    <Screen
      title={t('glossary.title')}
      action={{
        icon: 'search',
        label: t('search.title'),
        onPress: () => navigation.navigate('Search'),
      }}
    >
      <ListBody
        data={terms}
        initialNumToRender={8}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TermCard entry={item} />}
      />
    </Screen>
  );
}
