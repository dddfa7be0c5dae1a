import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type Language, LANGUAGES } from '@beehive/core/languages';

import { languageDetector } from './platform';
import { TEXTS } from './texts';

export const i18n = createInstance();

void i18n
  .use(languageDetector)
  .use(initReactI18next)
  .init({
    resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: TEXTS[language] }])),
    supportedLngs: LANGUAGES,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });

export function currentLanguage(): Language {
  return LANGUAGES.find((language) => language === i18n.language) ?? 'en';
}
