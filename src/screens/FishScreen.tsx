import { useTranslation } from 'react-i18next';

import { FishRuleTabs } from '@/components/fish/FishRuleTabs';
import { FishTable } from '@/components/fish/FishTable';
import { AppText } from '@/components/ui/AppText';
import { Deferred } from '@/components/ui/Deferred';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { ScreenProps } from '@/types/navigation';

export function FishScreen({ route }: ScreenProps<'Fish'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('fish.title')}>
      <ScrollBody>
        <FishTable />
        <AppText variant="footnote" color="textSecondary" isCentered>
          {t('fish.variationNote')}
        </AppText>
        <Deferred>
          <FishRuleTabs initialRuleId={route.params?.entryId} />
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
