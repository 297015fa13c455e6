import { useTranslation } from 'react-i18next';

import { GameScreen } from '@/components/games/GameScreen';
import { ActionRow } from '@/components/ui/ActionRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TitleCard } from '@/components/ui/TitleCard';
import { PLAYABLE_GAMES } from '@/hooks/useOpenEntry';
import { GLYPHS } from '@/styles/glyphs';
import type { ScreenProps } from '@/types/navigation';

const GAMES = [...PLAYABLE_GAMES, { key: 'traditionalGames', screen: 'TraditionalGames' }] as const;

export function GamesScreen({ navigation }: ScreenProps<'Games'>) {
  const { t } = useTranslation();
  return (
    <GameScreen title={t('games.title')}>
      <ScrollBody>
        <TitleCard glyph={GLYPHS.games} title={t('games.introTitle')} subtitle={t('games.intro')} />
        <SectionTitle>{t('games.choose')}</SectionTitle>
        {GAMES.map(({ key, screen }) => (
          <ActionRow
            key={key}
            glyph={GLYPHS[key]}
            title={t(`${key}.title`)}
            subtitle={t(`${key}.summary`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
        <Notice tone="health" text={t('games.forfeit')} />
      </ScrollBody>
    </GameScreen>
  );
}
