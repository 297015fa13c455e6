import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhrasePanel } from '@/components/phrase/PhrasePanel';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getPhrases } from '@/content/phrases';
import { getPhraseSource } from '@/content/phraseSources';
import { useLanguage } from '@/contexts/LanguageContext';
import { useCopyText } from '@/hooks/useCopyText';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import type { ScreenProps } from '@/types/navigation';

const DECLINE_STEPS = ['first', 'pressed', 'firm'] as const;

export function PhraseCardScreen({ route: { params: reference } }: ScreenProps<'PhraseCard'>) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [stepIndex, setStepIndex] = useState(0);
  const { title, tip } = getPhraseSource(reference, useLanguage());
  const phrase = getPhrases(reference)[stepIndex];
  useKeepAwakeWhileFocused();
  if (!phrase) throw new Error(`${JSON.stringify(reference)} has no line at index ${stepIndex}.`);

  return (
    <Screen
      kind="task"
      title={title ?? t('phraseCard.title')}
      action={{
        icon: 'copy-outline',
        label: t('common.copy'),
        onPress: () => copyText(phrase.chinese),
      }}
    >
      <ScrollBody>
        {reference.kind === 'decline' && (
          <SegmentedControl
            options={DECLINE_STEPS.map((step, value) => ({
              value,
              label: t(`phraseCard.steps.${step}`),
            }))}
            selectedValue={stepIndex}
            onSelect={setStepIndex}
          />
        )}
        <PhrasePanel phrase={phrase} heightRatio={0.5} />
        {tip && <Notice text={tip} />}
      </ScrollBody>
    </Screen>
  );
}
