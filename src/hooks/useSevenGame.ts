import { useEffect, useEffectEvent, useState } from 'react';

import { useRecords, useRecordValue } from '@/contexts/RecordsContext';
import { useServices } from '@/contexts/ServicesContext';
import {
  ANSWER_TIMEOUT_MS,
  getBestStreak,
  getExpectedAnswer,
  recordStreak,
  type SevenAnswer,
  type SevenVariant,
} from '@/domain/sevenGame';

import { useInterruption } from './useInterruption';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

/** `number` is the one to answer, so the streak is `number - 1`. */
export type SevenRun = { number: number } & (
  | { phase: 'ready' | 'paused' }
  /** `deadline` and `endTime` are on the `performance.now()` clock. */
  | { phase: 'running'; deadline: number }
  | { phase: 'ended'; cause: 'timeout' | 'wrongAnswer'; isRecord: boolean; endTime: number }
);

const READY_RUN: SevenRun = { phase: 'ready', number: 1 };
/** A late answer lands on "Play again", and must not clear the outcome. */
export const RESTART_DELAY_MS = 800;

export function useSevenGame() {
  const { haptics } = useServices();
  const store = useRecords().gameRecord;
  const [variant, setVariant] = useState<SevenVariant>('open');
  const [run, setRun] = useState<SevenRun>(READY_RUN);
  const bestStreak = getBestStreak(useRecordValue('gameRecord'), variant);
  const hasTimeLimit = !useIsScreenReaderEnabled();
  const streak = run.number - 1;

  function showNumber(number: number) {
    setRun({ phase: 'running', number, deadline: performance.now() + ANSWER_TIMEOUT_MS });
  }

  /** Starts at 1, or resumes a paused run with the full time for its number. */
  function startRun() {
    if (run.phase === 'ended' && performance.now() - run.endTime < RESTART_DELAY_MS) return;
    showNumber(run.phase === 'paused' ? run.number : 1);
  }

  function saveStreak() {
    store.update((record) => recordStreak(record, variant, streak));
  }

  function endRun(cause: 'timeout' | 'wrongAnswer') {
    setRun({
      phase: 'ended',
      number: run.number,
      cause,
      isRecord: streak > bestStreak,
      endTime: performance.now(),
    });
    saveStreak();
  }

  function submitAnswer(answer: SevenAnswer) {
    if (run.phase !== 'running') return;
    haptics.playTick();
    if (hasTimeLimit && performance.now() > run.deadline) endRun('timeout');
    else if (answer !== getExpectedAnswer(run.number, variant)) endRun('wrongAnswer');
    else showNumber(run.number + 1);
  }

  function pauseRun() {
    setRun((current) =>
      current.phase === 'running' ? { phase: 'paused', number: current.number } : current,
    );
  }

  useInterruption(pauseRun);

  const handleTimeout = useEffectEvent(() => run.phase === 'running' && endRun('timeout'));
  useEffect(() => {
    if (run.phase !== 'running' || !hasTimeLimit) return;
    const timer = setTimeout(() => handleTimeout(), run.deadline - performance.now());
    return () => clearTimeout(timer);
  }, [run, hasTimeLimit]);

  // Leaving the screen ends the run like a miss does, so it can set a record.
  const handleLeave = useEffectEvent(saveStreak);
  useEffect(() => () => handleLeave(), []);

  return {
    run,
    variant,
    streak,
    bestStreak,
    hasTimeLimit,
    submitAnswer,
    pauseRun,
    startRun,
    selectVariant(nextVariant: SevenVariant) {
      if (nextVariant === variant) return;
      setVariant(nextVariant);
      setRun(READY_RUN);
    },
  };
}
