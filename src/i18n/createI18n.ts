import { createInstance, type i18n as I18n } from 'i18next';
import { groupDigits } from '../accounting/money';
import { en } from './locales/en';
import { hi } from './locales/hi';

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Starts in the first of `preferredLanguageCodes` that the app has, or in English. */
export function createI18n(preferredLanguageCodes: string[]): I18n {
  const i18n = createInstance();
  i18n.init({
    resources: { en, hi },
    lng: preferredLanguageCodes.find(isLanguage) ?? 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text as text, and the document templates escape their own values.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('grouped', count => groupDigits(String(count)));
  return i18n;
}
