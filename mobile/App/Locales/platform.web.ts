import type { LanguageDetectorModule } from 'i18next';

export const languageDetector: LanguageDetectorModule = {
  type: 'languageDetector',
  detect: () => navigator.languages,
  // Called at each change, and screen readers choose their voice by it.
  cacheUserLanguage: (language) => document.documentElement.setAttribute('lang', language),
};
