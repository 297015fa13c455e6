import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BriefingMoments } from '@/components/briefing/BriefingMoments';
import { BriefingSeat } from '@/components/briefing/BriefingSeat';
import { BriefingTeaLine } from '@/components/briefing/BriefingTeaLine';
import { SpokenLineCard } from '@/components/phrase/SpokenLineCard';
import { AdviceRow } from '@/components/ui/AdviceRow';
import { Badge } from '@/components/ui/Badge';
import { Deferred } from '@/components/ui/Deferred';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useBriefing } from '@/hooks/useBriefing';
import { useEntry } from '@/hooks/useContent';
import { SPACING } from '@/styles/tokens';

export function BriefingScreen() {
  const { t } = useTranslation();
  const { choices, occasion, briefing } = useBriefing();
  const scene = useEntry('sceneGuides', occasion.id);
  const { role, isDrinking } = briefing;

  return (
    <Screen title={t('briefing.title')}>
      <ScrollBody>
        <Row style={styles.choices}>
          <Badge>{scene.name}</Badge>
          <Badge>{role.name}</Badge>
          <Badge>{t('briefing.people', { total: choices.headcount })}</Badge>
          <Badge>{t(`briefing.drinks.${isDrinking ? 'alcohol' : 'tea'}`)}</Badge>
        </Row>
        <BriefingSeat briefing={briefing} seatingNote={occasion.seatingNote} />
        <SectionTitle>{t('briefing.moments')}</SectionTitle>
        <BriefingMoments moments={briefing.moments} />
        <Deferred>
          {isDrinking ? (
            <Notice tone="health" text={t('briefing.drinkingNote')} />
          ) : (
            <BriefingTeaLine occasion={occasion} roleId={role.id} />
          )}
          <SectionTitle>{t('briefing.toasts')}</SectionTitle>
          {role.toastIds.map((id) => (
            <SpokenLineCard key={id} reference={{ kind: 'toast', id }} />
          ))}
          <SectionTitle>{t('briefing.avoid')}</SectionTitle>
          {role.avoid.map((text) => (
            <AdviceRow key={text} kind="avoid" text={text} />
          ))}
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { flexWrap: 'wrap', justifyContent: 'center', marginBottom: SPACING.xs },
});
