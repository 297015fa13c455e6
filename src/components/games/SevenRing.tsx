import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { BrushText } from '@/components/ui/BrushText';
import { Numeral } from '@/components/ui/Numeral';
import { Ring } from '@/components/ui/Ring';
import { ANSWER_TIMEOUT_MS } from '@/domain/sevenGame';
import type { SevenRun } from '@/hooks/useSevenGame';
import { GLYPHS } from '@/styles/glyphs';

const MAX_SIZE = 300;
/** The ring only displays the time left, so it runs under Reduce Motion too. */
const COUNTDOWN = {
  duration: ANSWER_TIMEOUT_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** The number to answer, inside a ring that empties as its time runs out. */
export function SevenRing({ run, hasTimeLimit }: { run: SevenRun; hasTimeLimit: boolean }) {
  const { t } = useTranslation();
  const size = Math.min(MAX_SIZE, (useWindowDimensions().height - 300) * 0.46);
  const progress = useSharedValue(1);

  useEffect(() => {
    progress.set(run.phase === 'ended' ? 0 : 1);
    if (run.phase === 'running' && hasTimeLimit) progress.set(withTiming(0, COUNTDOWN));
  }, [run, hasTimeLimit, progress]);

  return (
    <Ring size={size} progress={progress}>
      {run.phase === 'ready' && (
        <BrushText size={size * 0.5} color="accentText">
          {GLYPHS.seven}
        </BrushText>
      )}
      {run.phase === 'paused' && (
        <AppText variant="heading" color="textSecondary" scaling="none">
          {t('seven.paused')}
        </AppText>
      )}
      {(run.phase === 'running' || run.phase === 'ended') && (
        <Numeral
          size={size * (run.number < 100 ? 0.46 : 0.34)}
          color={run.phase === 'ended' ? 'danger' : 'text'}
        >
          {run.number}
        </Numeral>
      )}
    </Ring>
  );
}
