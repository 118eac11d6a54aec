import { createInstance } from 'i18next';
import { shallowEqual } from 'react-redux';

import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  // The only language so far. With a second, ask expo-localization for the user's.
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings go into native text views, where markup means nothing.
  interpolation: { escapeValue: false },
});

const translate = i18n.t as (key: string, values?: object) => string;
const lastUses = new Map<string, { values?: object; text: string }>();

/**
 * The language is fixed at launch, so nothing needs to subscribe to it. A lookup takes about as long
 * as drawing the text, so it is repeated only when the key's values differ from the last time.
 */
export const t = ((key: string, values?: object) => {
  const last = lastUses.get(key);
  if (last && shallowEqual(last.values, values)) return last.text;
  const text = translate(key, values);
  lastUses.set(key, { values, text });
  return text;
}) as typeof i18n.t;
