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

const translate = i18n.t as (key: string, values?: object) => string;
const fixedTexts = new Map<string, string>();

/**
 * The language is fixed at launch, so nothing needs to subscribe to it, and a text without values
 * is looked up only once. A lookup takes about as long as drawing the text.
 */
export const t = ((key: string, values?: object) => {
  if (values) return translate(key, values);
  const text = fixedTexts.get(key) ?? translate(key);
  fixedTexts.set(key, text);
  return text;
}) as typeof i18n.t;
