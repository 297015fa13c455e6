import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { useRecords } from '@/contexts/RecordsContext';
import { MAX_HEADCOUNT, MIN_HEADCOUNT } from '@/domain/seating';
import { useBriefing } from '@/hooks/useBriefing';
import { useCollection } from '@/hooks/useContent';
import type { ScreenProps } from '@/types/navigation';
import type { BriefingChoices } from '@/types/records';

const DRINKS = ['tea', 'alcohol'] as const;

export function BriefingFormScreen({ navigation }: ScreenProps<'BriefingForm'>) {
  const { t } = useTranslation();
  const store = useRecords().briefing;
  const scenes = useCollection('sceneGuides');
  const { choices, occasion, briefing } = useBriefing();

  function updateChoices(change: Partial<BriefingChoices>) {
    store.update((current) => ({ ...current, ...change }));
  }

  return (
    <Screen
      title={t('briefing.formTitle')}
      footer={
        <Button
          variant="gold"
          icon="compass"
          label={t('briefing.show')}
          onPress={() => navigation.navigate('Briefing')}
        />
      }
    >
      <ScrollBody>
        <SectionTitle>{t('briefing.occasion')}</SectionTitle>
        <ChipGroup
          options={scenes.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValue={choices.sceneId}
          onSelect={(sceneId) => updateChoices({ sceneId })}
        />
        <SectionTitle>{t('briefing.role')}</SectionTitle>
        <ChipGroup
          options={occasion.roles.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValue={briefing.role.id}
          onSelect={(roleId) => updateChoices({ roleId })}
        />
        <SectionTitle>{t('briefing.headcount')}</SectionTitle>
        <Card>
          <Stepper
            value={choices.headcount}
            min={MIN_HEADCOUNT}
            max={MAX_HEADCOUNT}
            formatValue={(total) => t('briefing.people', { total })}
            onChange={(headcount) => updateChoices({ headcount })}
          />
        </Card>
        <SectionTitle>{t('briefing.drinking')}</SectionTitle>
        {occasion.isAlcoholFree ? (
          <Notice tone="health" text={t('briefing.alcoholFree')} />
        ) : (
          <SegmentedControl
            options={DRINKS.map((value) => ({ value, label: t(`briefing.drinks.${value}`) }))}
            selectedValue={briefing.isDrinking ? 'alcohol' : 'tea'}
            onSelect={(drink) => updateChoices({ isDrinking: drink === 'alcohol' })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
