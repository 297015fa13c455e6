import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADIUS, SPACING } from '@/styles/tokens';

import { AppText } from './AppText';

interface TaggedRowProps {
  tone: 'success' | 'danger';
  /** Carries the meaning of the colour in words. */
  tag: string;
  text: string;
  /** Puts the tag above the text. */
  isStacked: boolean;
}

export function TaggedRow({ tone, tag, text, isStacked }: TaggedRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.box, styles[tone], !isStacked && styles.row]}>
      <AppText variant="label" color={tone} style={styles.tag}>
        {tag}
      </AppText>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', gap: SPACING.sm },
  success: { backgroundColor: colors.successTint },
  danger: { backgroundColor: colors.dangerTint },
  tag: { flexShrink: 0, lineHeight: 23 },
  text: { flexShrink: 1, fontSize: 15, lineHeight: 23 },
}));
