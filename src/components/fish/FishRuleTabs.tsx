import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollTarget } from '@/components/ui/ScrollTarget';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCollection } from '@/hooks/useContent';

import { FishRuleCard } from './FishRuleCard';

const RULE_KINDS = ['custom', 'part'] as const;

export function FishRuleTabs({ initialRuleId }: { initialRuleId?: string }) {
  const { t } = useTranslation();
  const rules = useCollection('fishRules');
  const [targetRuleId, setTargetRuleId] = useState(initialRuleId);
  const [kind, setKind] = useState(rules.find(({ id }) => id === targetRuleId)?.kind ?? 'custom');
  const listedKind = useDeferredValue(kind);

  return (
    <>
      <SegmentedControl
        options={RULE_KINDS.map((value) => ({ value, label: t(`fish.tabs.${value}`) }))}
        selectedValue={kind}
        onSelect={(nextKind) => {
          setKind(nextKind);
          setTargetRuleId(undefined);
        }}
      />
      {rules
        .filter((rule) => rule.kind === listedKind)
        .map((rule) => (
          <ScrollTarget key={rule.id} isActive={rule.id === targetRuleId}>
            <FishRuleCard rule={rule} isAccent={rule.id === targetRuleId} />
          </ScrollTarget>
        ))}
    </>
  );
}
