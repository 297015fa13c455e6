import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { Seal } from '@/components/ui/Seal';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { GLYPHS } from '@/styles/glyphs';
import { SPACING } from '@/styles/tokens';

const RANKS = ['novice', 'seasoned', 'master'] as const;

/** The three ranks and the scores that earn them. */
export function RankList() {
  const { t } = useTranslation();
  return (
    <Grid columnCount={useIsLargeText() ? 1 : RANKS.length}>
      {RANKS.map((rank) => (
        <Card key={rank} accessible style={styles.card}>
          <Seal text={GLYPHS[rank]} size={22} />
          <View style={styles.text}>
            <AppText variant="label" isCentered>
              {t(`quiz.ranks.${rank}.title`)}
            </AppText>
            <AppText variant="footnote" color="textSecondary" isCentered>
              {t(`quiz.ranks.${rank}.scores`)}
            </AppText>
          </View>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.xs },
  text: { alignSelf: 'stretch' },
});
