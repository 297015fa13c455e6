import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PhraseCardGrid } from '@/components/help/PhraseCardGrid';
import { ActionRow } from '@/components/ui/ActionRow';
import { Deferred } from '@/components/ui/Deferred';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useCollection } from '@/hooks/useContent';
import { useSearchAction } from '@/hooks/useSearchAction';
import { GLYPHS } from '@/styles/glyphs';

const GUIDES = [
  { key: 'safety', screen: 'Safety', tone: 'danger' },
  { key: 'situations', screen: 'Situations', tone: 'tint' },
  { key: 'glossary', screen: 'Glossary', tone: 'tint' },
] as const;

export function HelpScreen() {
  const { t } = useTranslation();
  const searchAction = useSearchAction();
  const navigation = useNavigation();
  const declines = useCollection('declines');
  const waiterCards = useCollection('waiterCards');

  return (
    <Screen kind="tab" title={t('tabs.Help')} action={searchAction}>
      <ScrollBody>
        <SectionTitle>{t('decline.title')}</SectionTitle>
        <PhraseCardGrid
          kind="decline"
          entries={declines.map(({ id, glyph, reason }) => ({ id, glyph, title: reason }))}
        />
        <SectionTitle>{t('help.waiterCards')}</SectionTitle>
        <PhraseCardGrid kind="waiter" entries={waiterCards} />
        <Deferred>
          <SectionTitle>{t('help.guides')}</SectionTitle>
          {GUIDES.map(({ key, screen, tone }) => (
            <ActionRow
              key={key}
              glyph={GLYPHS[key]}
              tone={tone}
              title={t(`${key}.title`)}
              subtitle={t(`${key}.summary`)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
