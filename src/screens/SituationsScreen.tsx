import { useTranslation } from 'react-i18next';

import { SituationGroupCard } from '@/components/help/SituationGroupCard';
import { Deferred } from '@/components/ui/Deferred';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export function SituationsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('situations.title')}>
      <ScrollBody>
        <SituationGroupCard group="arriving" />
        <SituationGroupCard group="toasting" />
        <Deferred>
          <SituationGroupCard group="pressure" />
          <SituationGroupCard group="table" />
          <SituationGroupCard group="leaving" />
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
