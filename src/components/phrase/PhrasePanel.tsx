import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { GoldFlecks } from '@/components/ui/GoldFlecks';
import { useLanguage } from '@/contexts/LanguageContext';
import { useContentWidth } from '@/hooks/useContentWidth';
import { SPACING } from '@/styles/tokens';
import type { Phrase } from '@/types/content';

import { PhraseText } from './PhraseText';

const HORIZONTAL_PADDING = SPACING.md;

interface PhrasePanelProps {
  phrase: Phrase;
  /** The fraction of the window's height that the Chinese may fill. */
  heightRatio: number;
}

/** A phrase on gold-flecked paper. In English it has pinyin above and the meaning below. */
export function PhrasePanel({ phrase, heightRatio }: PhrasePanelProps) {
  const isEnglish = useLanguage() === 'en';
  const textWidth = useContentWidth() - 2 * HORIZONTAL_PADDING;
  const textHeight = useWindowDimensions().height * heightRatio;

  return (
    <Card isAccent style={styles.panel}>
      <GoldFlecks fleckCount={75} opacity={0.4} />
      <PhraseText phrase={phrase} hasPinyin={isEnglish} width={textWidth} height={textHeight} />
      {isEnglish && (
        <AppText color="textSecondary" isCentered style={styles.meaning}>
          {phrase.english}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xxl,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: SPACING.xl,
  },
  meaning: { fontSize: 18, lineHeight: 27 },
});
