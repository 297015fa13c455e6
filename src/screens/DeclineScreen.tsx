import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TitleCard } from '@/components/ui/TitleCard';
import { useCollection } from '@/hooks/useContent';
import { GLYPHS } from '@/styles/glyphs';
import type { ScreenProps } from '@/types/navigation';

export function DeclineScreen({ navigation }: ScreenProps<'Decline'>) {
  const { t } = useTranslation();
  const declines = useCollection('declines');

  return (
    <Screen title={t('decline.title')}>
      <ScrollBody>
        <TitleCard
          glyph={GLYPHS.tea}
          title={t('decline.introTitle')}
          subtitle={t('decline.intro')}
        />
        {declines.map(({ id, glyph, reason, lines: [firstLine] }) => (
          <ActionRow
            key={id}
            glyph={glyph}
            tone="success"
            title={reason}
            subtitle={firstLine}
            onPress={() => navigation.navigate('PhraseCard', { kind: 'decline', id })}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
