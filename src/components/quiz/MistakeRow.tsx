import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { TaggedRow } from '@/components/ui/TaggedRow';
import type { MistakeEntry } from '@/domain/mistakes';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import type { UndoableRemoval } from '@/hooks/useUndoableRemoval';
import { SPACING } from '@/styles/tokens';
import type { Mistake } from '@/types/records';

interface MistakeRowProps extends MistakeEntry {
  removal: UndoableRemoval<Mistake>;
}

export const MistakeRow = memo(function MistakeRow({
  mistake,
  question,
  removal,
}: MistakeRowProps) {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();

  return (
    <SwipeRow id={question.id} onRemove={() => removal.removeBySwipe(mistake)}>
      <Card testID={`mistake-${question.id}`} style={styles.card}>
        <View style={styles.header}>
          <Badge>{t('mistakes.missCount', { count: mistake.wrongCount })}</Badge>
          <IconButton
            icon="trash-outline"
            label={t('mistakes.remove')}
            onPress={() => removal.removeByButton(mistake)}
          />
        </View>
        <AppText variant="subtitle">{question.stem}</AppText>
        <TaggedRow
          tone="danger"
          tag={t('mistakes.yourAnswer')}
          text={question.options[mistake.chosenIndex] ?? ''}
          isStacked
        />
        <TaggedRow
          tone="success"
          tag={t('quiz.verdicts.right')}
          text={question.options[question.answerIndex] ?? ''}
          isStacked
        />
        <AppText variant="caption" color="textSecondary">
          {question.explanation}
        </AppText>
        <Button
          variant="outline"
          icon="book-outline"
          label={t('mistakes.openHandbook')}
          onPress={() => openEntry(question.source)}
        />
      </Card>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
});
