import { useTranslation } from 'react-i18next';

import { PhrasePanel } from '@/components/phrase/PhrasePanel';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { getPhrases } from '@/content/phrases';
import { useEntry } from '@/hooks/useContent';
import type { ScreenProps } from '@/types/navigation';

export function SituationScreen({ navigation, route }: ScreenProps<'Situation'>) {
  const { t } = useTranslation();
  const { id, title, advice } = useEntry('situations', route.params.entryId);
  const reference = { kind: 'situation', id } as const;

  return (
    <Screen
      title={t('situations.title')}
      footer={
        <Button
          icon="expand-outline"
          label={t('phraseCard.title')}
          onPress={() => navigation.navigate('PhraseCard', reference)}
        />
      }
    >
      <ScrollBody>
        <Card>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText>{advice}</AppText>
        </Card>
        <SectionTitle>{t('situations.sayThis')}</SectionTitle>
        {getPhrases(reference).map((phrase) => (
          <PhrasePanel key={phrase.chinese} phrase={phrase} heightRatio={0.3} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
