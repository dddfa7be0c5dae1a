import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type Language, LANGUAGES } from '@beehive/core/languages';

import en from './en.json';
import { languageDetector } from './platform';

export const i18n = createInstance();

void i18n
  .use(languageDetector)
  .use(initReactI18next)
  .init({
    resources: { en: { translation: en } },
    supportedLngs: LANGUAGES,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });

export function currentLanguage(): Language {
  return LANGUAGES.find((language) => language === i18n.language) ?? 'en';
}
