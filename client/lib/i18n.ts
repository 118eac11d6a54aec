import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: getLocales()[0].languageCode ?? 'en',
  supportedLngs: ['en'],
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings go into native text views, where markup means nothing.
  interpolation: { escapeValue: false },
});

/** The language is fixed at launch, so nothing needs to subscribe to it. */
export const t = i18n.t;
