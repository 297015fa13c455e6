import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DicePlayerCard } from '@/components/games/DicePlayerCard';
import { GameScreen } from '@/components/games/GameScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useServices } from '@/contexts/ServicesContext';
import { DICE_COUNTS, getDiceStatus, getTotal, rollDice, type Roll } from '@/domain/diceGame';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTapThrottle } from '@/hooks/useTapThrottle';

const PLAYER_INDEXES = [0, 1];

export function DiceGameScreen() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const throttleTap = useTapThrottle();
  const [diceCount, setDiceCount] = useState(2);
  const [rolls, setRolls] = useState<Roll[]>([]);
  const status = getDiceStatus(rolls);
  const playerNumber = status.kind === 'tie' ? undefined : status.playerIndex + 1;
  const title = t(`dice.${status.kind}.title`, { number: playerNumber });
  const totals = rolls.map((roll) => t('dice.total', { total: getTotal(roll) }));
  useAnnouncement([...totals, title].join('. '));

  function playTurn() {
    if (status.kind === 'win') return setRolls([]);
    haptics.playTick();
    const earlierRolls = status.kind === 'tie' ? [] : rolls;
    setRolls([...earlierRolls, rollDice(diceCount, Math.random)]);
  }

  function selectDiceCount(nextDiceCount: number) {
    if (nextDiceCount === diceCount) return;
    setDiceCount(nextDiceCount);
    setRolls([]);
  }

  return (
    <GameScreen
      title={t('dice.title')}
      footer={
        <Button
          variant="gold"
          icon="dice-outline"
          label={t(`dice.${status.kind}.action`)}
          onPress={() => throttleTap(playTurn)}
        />
      }
    >
      <ScrollBody>
        <SegmentedControl
          options={DICE_COUNTS.map((count) => ({
            value: count,
            label: t('dice.count', { count }),
          }))}
          selectedValue={diceCount}
          isDisabled={rolls.length === 1}
          onSelect={selectDiceCount}
        />
        <View>
          <AppText role="heading" variant="heading" scaling="limited" isCentered>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {t(`dice.${status.kind}.hint`)}
          </AppText>
        </View>
        {PLAYER_INDEXES.map((playerIndex) => (
          <DicePlayerCard
            key={playerIndex}
            playerIndex={playerIndex}
            diceCount={diceCount}
            roll={rolls[playerIndex]}
            isActive={status.kind === 'turn' && status.playerIndex === playerIndex}
            isWinner={status.kind === 'win' && status.playerIndex === playerIndex}
          />
        ))}
      </ScrollBody>
    </GameScreen>
  );
}
