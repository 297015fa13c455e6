import { useTheme } from '@/contexts/ThemeContext';
import { splitHighlights } from '@/domain/highlight';

import { TextRun } from './AppText';

/** The content of an `AppText`, with every occurrence of `terms` highlighted. */
export function HighlightedText({ text, terms }: { text: string; terms: string[] }) {
  const { colors } = useTheme();
  const highlightStyle = { color: colors.text, backgroundColor: colors.highlight };

  return splitHighlights(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <TextRun key={index} testID="highlight" style={highlightStyle}>
        {segment.text}
      </TextRun>
    ) : (
      segment.text
    ),
  );
}
