import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { GroupedList } from '@/components/ui/GroupedList';
import { Screen } from '@/components/ui/Screen';
import { useCollection } from '@/hooks/useContent';
import { SITUATION_GLYPHS } from '@/styles/glyphs';
import type { ScreenProps } from '@/types/navigation';

export function SituationsScreen({ navigation }: ScreenProps<'Situations'>) {
  const { t } = useTranslation();
  const situations = useCollection('situations');

  return (
    <Screen title={t('situations.title')}>
      <GroupedList
        items={situations}
        getGroupTitle={({ group }) => t(`situations.groups.${group}`)}
        getKey={({ id }) => id}
        renderItem={({ id, group, title }) => (
          <ActionRow
            glyph={SITUATION_GLYPHS[group]}
            title={title}
            onPress={() => navigation.navigate('Situation', { entryId: id })}
          />
        )}
      />
    </Screen>
  );
}
