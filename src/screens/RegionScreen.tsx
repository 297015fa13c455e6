import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TitleCard } from '@/components/ui/TitleCard';
import { useEntry } from '@/hooks/useContent';
import type { ScreenProps } from '@/types/navigation';

export function RegionScreen({ route }: ScreenProps<'Region'>) {
  const { t } = useTranslation();
  const region = useEntry('regions', route.params.entryId);

  return (
    <Screen title={t('seating.regions')}>
      <ScrollBody>
        <TitleCard glyph={region.glyph} title={region.city} subtitle={region.note} />
        <SectionTitle>{t('region.customs')}</SectionTitle>
        <Card>
          <BulletList items={region.customs} />
        </Card>
        <SectionTitle>{t('region.dishes')}</SectionTitle>
        <DividedList>
          {region.dishes.map(({ name, description }) => (
            <View key={name} accessible>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="caption" color="textSecondary">
                {description}
              </AppText>
            </View>
          ))}
        </DividedList>
        <Notice title={t('region.tip')} text={region.tip} />
      </ScrollBody>
    </Screen>
  );
}
