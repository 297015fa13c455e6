import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DividedList } from '@/components/ui/DividedList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { BombGame } from '@/domain/numberBomb';
import { SPACING } from '@/styles/tokens';

/** The guesses so far, latest first. */
export function BombGuessList({ game: { guesses, secret } }: { game: BombGame }) {
  const { t } = useTranslation();

  function describeGuess(value: number): string {
    if (value === secret) return t('numberBomb.hit');
    return t(value < secret ? 'numberBomb.tooLow' : 'numberBomb.tooHigh');
  }

  return (
    <>
      <SectionTitle>{t('numberBomb.guesses')}</SectionTitle>
      <DividedList>
        {guesses.length === 0 ? (
          <AppText color="textSecondary">{t('numberBomb.noGuesses')}</AppText>
        ) : (
          [...guesses].reverse().map(({ playerIndex, value }) => (
            <View key={value} accessible style={styles.row}>
              <AppText scaling="limited" style={styles.cell}>
                {t('games.player', { number: playerIndex + 1 })}
              </AppText>
              <AppText variant="title" color="accentText">
                {value}
              </AppText>
              <AppText
                variant="caption"
                color={value === secret ? 'danger' : 'textSecondary'}
                style={[styles.cell, styles.verdict]}
              >
                {describeGuess(value)}
              </AppText>
            </View>
          ))
        )}
      </DividedList>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cell: { flex: 1 },
  verdict: { textAlign: 'right' },
});
