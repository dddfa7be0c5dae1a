import { useTranslation } from 'react-i18next';

import type { Language } from '@beehive/core/languages';
import { currentLanguage } from 'App/Locales';

/** The interface language. The component draws again when it changes. */
export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}
