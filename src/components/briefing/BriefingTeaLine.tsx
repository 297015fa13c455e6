import { useTranslation } from 'react-i18next';

import { SpokenLineCard } from '@/components/phrase/SpokenLineCard';
import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useCollection } from '@/hooks/useContent';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import type { BriefingOccasion } from '@/types/content';

interface BriefingTeaLineProps {
  occasion: BriefingOccasion;
  roleId: string;
}

/** The line of a reader who is not drinking, and the cards that give a reason. */
export function BriefingTeaLine({ occasion, roleId }: BriefingTeaLineProps) {
  const { t } = useTranslation();
  const declines = useCollection('declines');
  const openEntry = useOpenEntry();

  return (
    <>
      <SectionTitle>{t('briefing.teaLine')}</SectionTitle>
      <SpokenLineCard reference={{ kind: 'tea-line', sceneId: occasion.id, roleId }} />
      {!occasion.isAlcoholFree && (
        <>
          <AppText variant="caption" color="textSecondary">
            {t('briefing.giveReason')}
          </AppText>
          <ChipGroup
            options={declines
              // This reason presumes that the reader has been drinking.
              .filter(({ id }) => id !== 'had-enough')
              .map(({ id, reason }) => ({ value: id, label: reason }))}
            onSelect={(id) => openEntry({ kind: 'decline', id })}
          />
        </>
      )}
    </>
  );
}
