import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Seal } from '@/components/ui/Seal';
import { getTotal, type Roll } from '@/domain/diceGame';
import { GLYPHS } from '@/styles/glyphs';
import { SPACING } from '@/styles/tokens';

import { Die } from './Die';

interface DicePlayerCardProps {
  playerIndex: number;
  diceCount: number;
  roll?: Roll;
  isActive: boolean;
  isWinner: boolean;
}

export function DicePlayerCard(props: DicePlayerCardProps) {
  const { playerIndex, diceCount, roll, isActive, isWinner } = props;
  const { t } = useTranslation();
  const dieSize = Math.min(96, (useWindowDimensions().height - 300) * 0.16);
  const name = t('games.player', { number: playerIndex + 1 });
  const total = roll ? t('dice.total', { total: getTotal(roll) }) : t('dice.notRolled');

  return (
    <Card
      accessible
      role="group"
      aria-label={`${name}, ${total}`}
      isAccent={isActive || isWinner}
      style={styles.card}
    >
      <View style={styles.header}>
        <AppText variant="subtitle" scaling="limited">
          {name}
        </AppText>
        {isWinner && <Seal text={GLYPHS.winner} size={18} />}
        <AppText
          variant={roll ? 'subtitle' : 'caption'}
          color={roll ? 'accentText' : 'textSecondary'}
          scaling="limited"
          style={styles.total}
        >
          {total}
        </AppText>
      </View>
      <View style={styles.dice}>
        {Array.from({ length: diceCount }, (_, index) => (
          <Die key={index} roll={roll} index={index} size={dieSize} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs, paddingVertical: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  total: { flex: 1, textAlign: 'right' },
  dice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
