/** Each interface language under its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  es: 'Español',
  pl: 'Polski',
  ro: 'Română',
  hu: 'Magyar',
  el: 'Ελληνικά',
  sr: 'Srpski',
  nb: 'Norsk bokmål',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as [Language, ...Language[]];

/** The tag for `Intl`: bare `sr` would mean Cyrillic, and bare `en` American dates. */
export function localeOf(language: Language): string {
  return language === 'sr' ? 'sr-Latn' : language === 'en' ? 'en-GB' : language;
}
