// Hermes has no Intl.PluralRules, which i18next needs to choose between `_one` and `_other`.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { en } from '@/locales/en';
import { wordsAtStart } from '@/locales/en/at-start';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Components use `useTranslation()`; this instance serves code outside React. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: wordsAtStart } },
  initAsync: false,
  // React renders strings as text, so escaping would only show entities.
  interpolation: { escapeValue: false },
});
