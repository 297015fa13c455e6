import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { classifyNumber, type SevenVariant } from '@/domain/sevenGame';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SevenRun } from '@/hooks/useSevenGame';

interface SevenOutcomeProps {
  run: Extract<SevenRun, { phase: 'ended' }>;
  variant: SevenVariant;
}

/** Says why the run ended, and whether it set a record. */
export function SevenOutcome({ run: { number, cause, isRecord }, variant }: SevenOutcomeProps) {
  const { t } = useTranslation();
  const title = t(isRecord ? 'seven.newRecord' : 'seven.runOver', { streak: number - 1 });
  const rule = t(`seven.reasons.${classifyNumber(number, variant)}`, {
    number,
    factor: number / 7,
  });
  const text = cause === 'timeout' ? t('seven.timeout', { rule }) : rule;
  useAnnouncement(`${title} ${text}`);

  return <Notice tone={isRecord ? 'record' : 'error'} title={title} text={text} />;
}
