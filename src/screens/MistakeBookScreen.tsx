import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MistakeRow } from '@/components/quiz/MistakeRow';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { Screen } from '@/components/ui/Screen';
import { useRecords } from '@/contexts/RecordsContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { addMistake, removeMistakes } from '@/domain/mistakes';
import { useMistakes } from '@/hooks/useMistakes';
import { useUndoableRemoval } from '@/hooks/useUndoableRemoval';
import { GLYPHS } from '@/styles/glyphs';
import type { ScreenProps } from '@/types/navigation';
import type { Mistake } from '@/types/records';

export function MistakeBookScreen({ navigation }: ScreenProps<'MistakeBook'>) {
  const { t } = useTranslation();
  const store = useRecords().mistakes;
  const showSnackbar = useShowSnackbar();
  const entries = useMistakes();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useUndoableRemoval<Mistake>(
    useCallback(
      ({ questionId }) => store.update((all) => removeMistakes(all, [questionId])),
      [store],
    ),
    useCallback((mistake) => store.update((all) => addMistake(all, mistake)), [store]),
  );

  function clearMistakes() {
    setIsConfirming(false);
    // Only the entries on screen: stored ones that are hidden, or not read yet, are kept.
    const questionIds = entries.map(({ question }) => question.id);
    store.update((mistakes) => removeMistakes(mistakes, questionIds));
    showSnackbar(null);
  }

  function startQuiz() {
    navigation.popTo('Quiz');
    navigation.push('QuizRound', { mode: 'quiz' });
  }

  return (
    <Screen
      title={t('mistakes.title')}
      footer={
        entries.length > 0 && (
          <ButtonRow>
            <Button
              label={t('mistakes.practice')}
              onPress={() => navigation.navigate('QuizRound', { mode: 'practice' })}
            />
            <Button
              variant="destructive"
              label={t('mistakes.clearAll')}
              onPress={() => setIsConfirming(true)}
            />
          </ButtonRow>
        )
      }
    >
      <ListBody
        data={entries}
        initialNumToRender={3}
        keyExtractor={({ question }) => question.id}
        renderItem={({ item }) => <MistakeRow {...item} removal={removal} />}
        ListEmptyComponent={
          <EmptyState
            glyph={GLYPHS.mistakes}
            title={t('mistakes.empty')}
            hint={t('mistakes.emptyHint')}
          >
            <Button label={t('quiz.start')} onPress={startQuiz} />
          </EmptyState>
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('mistakes.clearTitle')}
          message={t('mistakes.clearMessage')}
          confirmLabel={t('mistakes.clearConfirm')}
          onConfirm={clearMistakes}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
