import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { SPACING, type ColorName } from '@/styles/tokens';
import type { SafetyTopic } from '@/types/content';

const APPEARANCES: Record<SafetyTopic['kind'], { icon: IconName; color: ColorName }> = {
  sign: { icon: 'alert-circle', color: 'danger' },
  do: { icon: 'checkmark-circle', color: 'success' },
  avoid: { icon: 'close-circle', color: 'danger' },
  fact: { icon: 'information-circle', color: 'primary' },
};

export function SafetyTopicCard({ topic, isAccent }: { topic: SafetyTopic; isAccent: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon, color } = APPEARANCES[topic.kind];

  return (
    <Card isAccent={isAccent} style={topic.kind === 'sign' && styles.dangerCard}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={colors[color]} />
        <AppText role="heading" variant="subtitle" color={color} style={styles.title}>
          {topic.title}
        </AppText>
      </View>
      <BulletList items={topic.items} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dangerCard: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}));
