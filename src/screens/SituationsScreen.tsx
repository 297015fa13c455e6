import { useTranslation } from 'react-i18next';

import { SituationGroupCard } from '@/components/help/SituationGroupCard';
import { ListBody } from '@/components/ui/ListBody';
import { Screen } from '@/components/ui/Screen';
import type { SituationGroup } from '@/types/content';

const GROUPS: SituationGroup[] = ['arriving', 'toasting', 'pressure', 'table', 'leaving'];

export function SituationsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('situations.title')}>
      <ListBody
        data={GROUPS}
        initialNumToRender={2}
        keyExtractor={(group) => group}
        renderItem={({ item }) => <SituationGroupCard group={item} />}
      />
    </Screen>
  );
}
