import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrushText } from '@/components/ui/BrushText';
import { useLanguage } from '@/contexts/LanguageContext';
import { getNumeralGlyph } from '@/styles/glyphs';
import { SPACING } from '@/styles/tokens';
import type { Maxim } from '@/types/content';

export function MaximRow({ maxim, isHighlighted }: { maxim: Maxim; isHighlighted: boolean }) {
  const language = useLanguage();
  return (
    <View accessible style={styles.row}>
      <BrushText size={26} color="danger">
        {getNumeralGlyph(maxim.order)}
      </BrushText>
      <View style={styles.text}>
        <AppText
          variant="subtitle"
          color={isHighlighted ? 'danger' : 'text'}
          style={styles[language]}
        >
          {maxim.text}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {maxim.explain}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  zh: { fontSize: 19 },
  // Each line of an English couplet fits on one line of a 390 pt phone at this size.
  en: { fontSize: 15, lineHeight: 22 },
});
