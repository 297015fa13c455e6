import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DisclaimerStatements } from '@/components/legal/DisclaimerStatements';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TitleCard } from '@/components/ui/TitleCard';
import { GLYPHS } from '@/styles/glyphs';
import { SPACING } from '@/styles/tokens';

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('disclaimer.title')}>
      <ScrollBody>
        <TitleCard glyph={GLYPHS.table} title={t('app.name')} subtitle={t('app.subtitle')} />
        <Card style={styles.statements}>
          <DisclaimerStatements />
        </Card>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ statements: { gap: SPACING.xl } });
