import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GameScreen } from '@/components/games/GameScreen';
import { SevenOutcome } from '@/components/games/SevenOutcome';
import { SevenRing } from '@/components/games/SevenRing';
import { StatCard } from '@/components/games/StatCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { ScrollTarget } from '@/components/ui/ScrollTarget';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTapThrottle } from '@/hooks/useTapThrottle';
import { useSevenGame } from '@/hooks/useSevenGame';
import { SPACING } from '@/styles/tokens';

const VARIANTS = ['open', 'hidden'] as const;
/** Shorter than the default, because a fast player answers about three times a second. */
const ANSWER_INTERVAL_MS = 220;
const START_LABELS = {
  ready: 'games.start',
  paused: 'seven.resume',
  ended: 'games.playAgain',
} as const;

export function SevenGameScreen() {
  const { t } = useTranslation();
  const throttleTap = useTapThrottle(ANSWER_INTERVAL_MS);
  const { run, variant, ...game } = useSevenGame();
  const isRunning = run.phase === 'running';
  useAnnouncement(isRunning ? String(run.number) : undefined);

  const controls = isRunning ? (
    <Row>
      {(['say', 'pass'] as const).map((answer) => (
        <Button
          key={answer}
          isLarge
          variant={answer === 'say' ? 'outline' : 'gold'}
          label={t(`seven.${answer}`)}
          onPress={() => throttleTap(() => game.submitAnswer(answer))}
          style={styles.answerButton}
        />
      ))}
    </Row>
  ) : (
    <Button
      isLarge
      variant="gold"
      label={t(START_LABELS[run.phase])}
      onPress={() => throttleTap(game.startRun)}
    />
  );

  return (
    <GameScreen
      title={t('seven.title')}
      action={
        isRunning ? { icon: 'pause', label: t('seven.pause'), onPress: game.pauseRun } : undefined
      }
      footer={controls}
    >
      <ScrollBody contentStyle={styles.content}>
        <SegmentedControl
          options={VARIANTS.map((value) => ({ value, label: t(`seven.variants.${value}.name`) }))}
          selectedValue={variant}
          isDisabled={isRunning || run.phase === 'paused'}
          onSelect={game.selectVariant}
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t(`seven.variants.${variant}.rule`)}
        </AppText>
        <Row>
          <StatCard label={t('seven.currentStreak')} value={game.streak} />
          <StatCard label={t('seven.bestStreak')} value={game.bestStreak} />
        </Row>
        <View style={styles.ringArea}>
          {/* On a short screen, or with large text, the ring starts below the fold. */}
          <ScrollTarget key={run.phase} isActive={run.phase !== 'ready'}>
            <SevenRing run={run} hasTimeLimit={game.hasTimeLimit} />
          </ScrollTarget>
          {run.phase === 'ended' && <SevenOutcome run={run} variant={variant} />}
          {run.phase === 'ready' && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {t(game.hasTimeLimit ? 'seven.timeLimit' : 'seven.noTimeLimit')}
            </AppText>
          )}
        </View>
      </ScrollBody>
    </GameScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  ringArea: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  answerButton: { flex: 1 },
});
