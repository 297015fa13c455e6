import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { getSupportingTexts } from '@/domain/search';
import { useCopyText } from '@/hooks/useCopyText';
import { SPACING } from '@/styles/tokens';
import type { Toast } from '@/types/content';

import { FavoriteButton } from './FavoriteButton';

interface ToastCardProps {
  toast: Toast;
  terms?: string[];
  isRandomPick?: boolean;
  /** Replaces the heart's toggle, on a screen that offers Undo. */
  onRemove?: () => void;
}

export const ToastCard = memo(function ToastCard(props: ToastCardProps) {
  const { toast, terms = [], isRandomPick, onRemove } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const category = t(`toasts.categories.${toast.category}`);
  const matchedKeywords = getSupportingTexts(`${toast.text}\n${category}`, toast.keywords, terms);
  const openPhraseCard = () => navigation.navigate('PhraseCard', { kind: 'toast', id: toast.id });

  return (
    <Card testID={`toast-${toast.id}`} isAccent={isRandomPick} style={styles.card}>
      <Touchable label={toast.text} onPress={openPhraseCard} style={styles.text}>
        <AppText variant="subtitle">
          <HighlightedText text={toast.text} terms={terms} />
        </AppText>
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.badges}>
          {isRandomPick && <Badge>{t('toasts.randomPick')}</Badge>}
          <Badge>
            <HighlightedText text={category} terms={terms} />
          </Badge>
          {matchedKeywords.map((keyword) => (
            <Badge key={keyword}>
              <HighlightedText text={keyword} terms={terms} />
            </Badge>
          ))}
        </View>
        <View style={styles.actions}>
          <IconButton
            icon="expand-outline"
            label={t('phraseCard.title')}
            onPress={openPhraseCard}
          />
          <IconButton
            icon="copy-outline"
            label={t('common.copy')}
            onPress={() => copyText(toast.text)}
          />
          {onRemove ? (
            <IconButton
              icon="heart"
              color="danger"
              label={t('toasts.removeFavorite')}
              onPress={onRemove}
            />
          ) : (
            <FavoriteButton toastId={toast.id} />
          )}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.md, paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  text: { justifyContent: 'center', paddingRight: SPACING.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  badges: {
    paddingVertical: SPACING.xs,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
  },
  actions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
