// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { englishCatalogue } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalogue };
  }
}

const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: englishCatalogue } },
  initAsync: false,
  // Text views do not interpret markup; the report escapes its own HTML.
  interpolation: { escapeValue: false },
});
void i18n.init();

export const t = i18n.getFixedT('en');
