import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Seal } from '@/components/ui/Seal';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ModalSheet } from '@/components/ui/Sheet';
import { useLanguage } from '@/contexts/LanguageContext';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGE_OPTIONS } from '@/i18n';
import { GLYPHS } from '@/styles/glyphs';
import { SPACING } from '@/styles/tokens';

import { DisclaimerStatements } from './DisclaimerStatements';

/** Covers the app until the disclaimer is acknowledged. Android's back does not dismiss it. */
export function FirstLaunchSheet() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [settings, updateSettings] = useSettings();
  if (settings.disclaimerAck) return null;

  return (
    <ModalSheet
      footer={
        <Button
          label={t('disclaimer.acknowledge')}
          onPress={() => updateSettings({ disclaimerAck: true })}
        />
      }
    >
      <View style={styles.titleRow}>
        <Seal text={GLYPHS.wordmark} size={18} />
        <AppText role="heading" variant="heading" scaling="limited" style={styles.title}>
          {t('disclaimer.welcome')}
        </AppText>
      </View>
      <SegmentedControl
        options={LANGUAGE_OPTIONS}
        selectedValue={language}
        onSelect={(value) => updateSettings({ language: value })}
      />
      <DisclaimerStatements />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
