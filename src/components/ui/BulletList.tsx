import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { SPACING } from '@/styles/tokens';

import { AppText } from './AppText';

/** Lines of body text, each after a gold diamond. */
export function BulletList({ items }: { items: readonly string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {items.map((item) => (
        <View key={item} style={styles.row}>
          <View style={styles.bullet} />
          <AppText style={styles.text}>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  bullet: {
    width: 7,
    height: 7,
    marginTop: 9,
    backgroundColor: colors.accent,
    transform: [{ rotate: '45deg' }],
  },
  text: { flex: 1 },
}));
