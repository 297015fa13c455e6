import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutPhrase } from '@/domain/phraseLayout';
import type { Phrase } from '@/types/content';

const METRICS = {
  /** A cell is at least as wide as a long syllable such as "zhuāng" at 12 pt. */
  withPinyin: { rowAspect: 1.75, minCellWidth: 38, maxCellWidth: 104 },
  plain: { rowAspect: 1.45, minCellWidth: 30, maxCellWidth: 104 },
};

interface PhraseTextProps {
  phrase: Phrase;
  hasPinyin: boolean;
  width: number;
  height: number;
}

/** The Chinese of a phrase, one clause to a row, as large as `width` and `height` allow. */
export function PhraseText({ phrase, hasPinyin, width, height }: PhraseTextProps) {
  const metrics = hasPinyin ? METRICS.withPinyin : METRICS.plain;
  const { rows, cellWidth } = layoutPhrase(phrase, { ...metrics, width, height });
  const characterStyle = { fontSize: cellWidth * 0.9, lineHeight: cellWidth * 1.15 };
  const pinyinStyle = { fontSize: Math.max(12, cellWidth * 0.31), lineHeight: cellWidth * 0.46 };

  return (
    <View
      accessible
      role="img"
      aria-label={phrase.chinese}
      accessibilityLanguage="zh-CN"
      style={{ gap: cellWidth * (hasPinyin ? 0.14 : 0.3) }}
    >
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({ character, pinyin }, cellIndex) => (
            <View key={cellIndex} style={[styles.cell, { minWidth: cellWidth }]}>
              {hasPinyin && (
                <AppText color="accentText" scaling="none" style={pinyinStyle}>
                  {pinyin}
                </AppText>
              )}
              <AppText variant="display" scaling="none" style={characterStyle}>
                {character}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  cell: { alignItems: 'center', justifyContent: 'flex-end' },
});
