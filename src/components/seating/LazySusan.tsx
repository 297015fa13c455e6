import { StyleSheet, View } from 'react-native';

import { BrushText } from '@/components/ui/BrushText';
import { GLYPHS } from '@/styles/glyphs';
import { RADIUS } from '@/styles/tokens';

/** The glass turntable at the centre of a table whose diameter is `tableSize`. */
export function LazySusan({ tableSize }: { tableSize: number }) {
  const size = tableSize * 0.56;
  return (
    <View style={[styles.glass, { width: size, height: size }]}>
      <BrushText size={size * 0.4} style={styles.glyph}>
        {GLYPHS.table}
      </BrushText>
    </View>
  );
}

const styles = StyleSheet.create({
  glass: {
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.45)',
    backgroundColor: 'rgba(255, 255, 255, 0.14)',
  },
  glyph: { color: '#FBE7A1' },
});
