import { useTranslation } from 'react-i18next';

import { GameScreen } from '@/components/games/GameScreen';
import { ActionRow } from '@/components/ui/ActionRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCollection } from '@/hooks/useContent';
import type { ScreenProps } from '@/types/navigation';

export function TraditionalGamesScreen({ navigation }: ScreenProps<'TraditionalGames'>) {
  const { t } = useTranslation();
  const games = useCollection('gameRules');

  return (
    <GameScreen title={t('traditionalGames.title')}>
      <ScrollBody>
        {games.map(({ id, glyph, name, summary }) => (
          <ActionRow
            key={id}
            glyph={glyph}
            title={name}
            subtitle={summary}
            onPress={() => navigation.navigate('GameRule', { entryId: id })}
          />
        ))}
      </ScrollBody>
    </GameScreen>
  );
}
