import { useLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n';
import type { Language } from '@/types/content';

import { createRequiredContext } from './createRequiredContext';
import { useRecordValue } from './RecordsContext';

const [LanguageContext, useLanguage] = createRequiredContext<Language>('LanguageContext');
export { useLanguage };

/** Mandarin and Cantonese, as ISO 639 language codes. */
const CHINESE_LANGUAGE_CODES = ['zh', 'yue'];

export function LanguageProvider({ children }: { children: ReactNode }) {
  const preference = useRecordValue('settings').language;
  const [{ languageCode }] = useLocales();
  const systemLanguage = CHINESE_LANGUAGE_CODES.includes(languageCode ?? '') ? 'zh' : 'en';
  const language = preference === 'system' ? systemLanguage : preference;
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
