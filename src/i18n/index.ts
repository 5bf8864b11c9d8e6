import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { fr } from './fr';

export type Language = 'en' | 'fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Returns the supported language for a BCP 47 `languageTag`, English by default. */
export function getLanguage(languageTag: string): Language {
  return languageTag.split('-')[0] === 'fr' ? 'fr' : 'en';
}
