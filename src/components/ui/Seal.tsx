import { StyleSheet, View } from 'react-native';

import { BRAND_COLORS } from '@/styles/tokens';

import { BrushText } from './BrushText';

/** A vermilion stamp with `text` running downwards. `size` is the size of one character. */
export function Seal({ text, size }: { text: string; size: number }) {
  return (
    <View style={[styles.seal, { padding: size * 0.2, borderRadius: size * 0.2 }]}>
      <BrushText size={size} style={[styles.text, { lineHeight: size * 1.1 }]}>
        {[...text].join('\n')}
      </BrushText>
    </View>
  );
}

const styles = StyleSheet.create({
  seal: { backgroundColor: BRAND_COLORS.vermilion },
  text: { color: BRAND_COLORS.ivory },
});
