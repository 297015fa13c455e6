import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BombGuessForm } from '@/components/games/BombGuessForm';
import { BombGuessList } from '@/components/games/BombGuessList';
import { BombOutcome } from '@/components/games/BombOutcome';
import { BombRange } from '@/components/games/BombRange';
import { BombSetup } from '@/components/games/BombSetup';
import { ForFunNotice } from '@/components/games/ForFunNotice';
import { GameScreen } from '@/components/games/GameScreen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useServices } from '@/contexts/ServicesContext';
import { applyGuess, createBombGame, type BombGame } from '@/domain/numberBomb';

const DEFAULT_PLAYER_COUNT = 4;

export function NumberBombScreen() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [playerCount, setPlayerCount] = useState(DEFAULT_PLAYER_COUNT);
  const [game, setGame] = useState<BombGame | null>(null);
  const title = t('numberBomb.title');
  const startGame = () => setGame(createBombGame(playerCount, Math.random));

  if (!game) {
    return (
      <GameScreen
        title={title}
        footer={<Button variant="gold" label={t('games.start')} onPress={startGame} />}
      >
        <ScrollBody key="setup">
          <BombSetup playerCount={playerCount} onPlayerCountChange={setPlayerCount} />
        </ScrollBody>
      </GameScreen>
    );
  }

  if (game.loss) {
    return (
      <GameScreen
        title={title}
        footer={
          <ButtonRow>
            <Button variant="gold" label={t('games.playAgain')} onPress={startGame} />
            <Button
              variant="outline"
              label={t('numberBomb.changePlayers')}
              onPress={() => setGame(null)}
            />
          </ButtonRow>
        }
      >
        <ScrollBody key="outcome">
          <BombOutcome game={game} />
          <BombGuessList game={game} />
        </ScrollBody>
      </GameScreen>
    );
  }

  // The range and the form come first, so that they stay above the keyboard on a small phone.
  return (
    <GameScreen title={title} hasKeyboard>
      <ScrollBody key="play" keyboardDismissMode="on-drag" automaticallyAdjustKeyboardInsets>
        <BombRange game={game} />
        <BombGuessForm
          game={game}
          onGuess={(guess) => {
            haptics.playTick();
            setGame(applyGuess(game, guess));
          }}
        />
        <ForFunNotice />
        <BombGuessList game={game} />
      </ScrollBody>
    </GameScreen>
  );
}
