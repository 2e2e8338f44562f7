import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ENGLISH_STRINGS } from '@/content/en/strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_STRINGS;
  }
}

const RESOURCES = { en: ENGLISH_STRINGS };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: RESOURCES,
  // Without this, every lookup first misses in the device's own locale, such as en-IN.
  supportedLngs: Object.keys(RESOURCES),
  initAsync: false,
  // React escapes text itself, and the PDF escapes at the point where it builds HTML.
  interpolation: { escapeValue: false },
});
