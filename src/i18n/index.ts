// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/types/content';
import type { Option } from '@/types/option';

import en from './locales/en.json';
import zh from './locales/zh.json';

/** The keys of `Messages` without the singular forms, which Chinese does not have. */
type WithoutSingular<Messages> = {
  [Key in keyof Messages as Key extends `${string}_one` ? never : Key]: Messages[Key] extends string
    ? string
    : WithoutSingular<Messages[Key]>;
};

const MESSAGES: Record<Language, WithoutSingular<typeof en>> = { en, zh };

/** Each language is named in itself, whatever the interface language. */
export const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'zh', label: '中文' },
  { value: 'en', label: 'English' },
];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns an instance that is ready at once, so that the first render is translated. */
export function createI18n(language: Language): I18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: MESSAGES[language] } },
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
