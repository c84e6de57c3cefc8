// Hermes has no Intl.PluralRules, which i18next needs for Polish plurals.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { pl } from './pl';

export type Language = 'pl' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function resolveLanguage(preference: Language | 'system'): Language {
  if (preference !== 'system') return preference;
  return getLocales()[0].languageCode === 'pl' ? 'pl' : 'en';
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: resolveLanguage('system'),
    resources: { pl: { translation: pl }, en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, so escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
