import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Numeral } from '@/components/ui/Numeral';
import { Ring } from '@/components/ui/Ring';
import { QUIZ_LENGTH } from '@/domain/quiz';

export function ScoreRing({ score, size }: { score: number; size: number }) {
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(score / QUIZ_LENGTH, { duration: 600 }));
  }, [progress, score]);

  return (
    <Ring size={size} progress={progress}>
      <Numeral size={size * 0.36}>{score}</Numeral>
      <AppText variant="caption" color="textSecondary" scaling="limited">
        {t('quiz.outOf', { total: QUIZ_LENGTH })}
      </AppText>
    </Ring>
  );
}
