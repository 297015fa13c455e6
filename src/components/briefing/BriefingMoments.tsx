import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DividedList } from '@/components/ui/DividedList';
import type { Briefing } from '@/domain/briefing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/styles/tokens';

export function BriefingMoments({ moments }: Pick<Briefing, 'moments'>) {
  const isSideBySide = !useIsLargeText();
  return (
    <DividedList>
      {moments.map(({ when, text }) => (
        <View key={when} accessible style={isSideBySide && styles.row}>
          <AppText variant="label" color="accentText" style={isSideBySide && styles.when}>
            {when}
          </AppText>
          <AppText style={isSideBySide && styles.text}>{text}</AppText>
        </View>
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  when: { width: 76, lineHeight: 25 },
  text: { flex: 1 },
});
