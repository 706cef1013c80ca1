import { createInstance } from 'i18next';
import en from './locales/en.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Text is never parsed as markup, so a name needs no escaping.
  interpolation: { escapeValue: false },
});
