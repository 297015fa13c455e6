import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';
import { parseGuess, type BombGame } from '@/domain/numberBomb';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTapThrottle } from '@/hooks/useTapThrottle';
import { RADIUS, SPACING } from '@/styles/tokens';

interface BombGuessFormProps {
  game: BombGame;
  onGuess: (guess: number) => void;
}

/** Has its own button, because the iOS number pad has no return key. */
export function BombGuessForm({ game, onGuess }: BombGuessFormProps) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const styles = useStyles();
  const throttleTap = useTapThrottle();
  const [input, setInput] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const hint = t('numberBomb.invalidGuess', { min: game.low + 1, max: game.high - 1 });

  function submitGuess() {
    const guess = parseGuess(input, game);
    setIsInvalid(guess === null);
    if (guess === null) return screenReader.announce(hint);
    setInput('');
    onGuess(guess);
  }

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <AppTextInput
          aria-label={t('numberBomb.yourGuess')}
          placeholder={t('numberBomb.yourGuess')}
          autoFocus
          inputMode="numeric"
          submitBehavior="submit"
          value={input}
          onChangeText={setInput}
          onSubmitEditing={() => throttleTap(submitGuess)}
          style={[styles.input, isInvalid && styles.invalidInput]}
        />
        <Button
          label={t('numberBomb.guess')}
          onPress={() => throttleTap(submitGuess)}
          style={styles.button}
        />
      </View>
      {isInvalid && (
        <AppText variant="caption" color="danger">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  form: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm },
  input: {
    paddingHorizontal: SPACING.md,
    fontSize: 18,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  invalidInput: { borderColor: colors.danger },
  button: { minWidth: 96 },
}));
