import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ResetRecordsButton } from '@/components/settings/ResetRecordsButton';
import { ActionRow } from '@/components/ui/ActionRow';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGE_OPTIONS } from '@/i18n';
import { GLYPHS } from '@/styles/glyphs';

import appConfig from '../../app.json';

const THEMES = ['light', 'dark', 'system'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [settings, updateSettings] = useSettings();

  return (
    <Screen kind="tab" title={t('tabs.Settings')}>
      <ScrollBody>
        <SectionTitle>{t('settings.theme')}</SectionTitle>
        <SegmentedControl
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          selectedValue={settings.theme}
          onSelect={(theme) => updateSettings({ theme })}
        />
        <SectionTitle>{t('settings.language')}</SectionTitle>
        <SegmentedControl
          options={[...LANGUAGE_OPTIONS, { value: 'system', label: t('settings.systemLanguage') }]}
          selectedValue={settings.language}
          onSelect={(language) => updateSettings({ language })}
        />
        <SectionTitle>{t('settings.about')}</SectionTitle>
        <ActionRow
          glyph={GLYPHS.disclaimer}
          title={t('disclaimer.title')}
          subtitle={t('settings.disclaimerHint')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
        <ActionRow
          glyph={GLYPHS.licenses}
          title={t('settings.licenses')}
          subtitle={t('settings.licensesHint')}
          onPress={() => navigation.navigate('Licenses')}
        />
        <SectionTitle>{t('settings.records')}</SectionTitle>
        <AppText variant="caption" color="textSecondary">
          {t('settings.recordsHint')}
        </AppText>
        <ResetRecordsButton />
        <AppText variant="footnote" color="textSecondary" isCentered>
          {t('settings.version', { version: appConfig.expo.version })}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
