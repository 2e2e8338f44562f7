import { hi } from 'date-fns/locale/hi';

import { HINDI_STRINGS } from './strings';

export const HINDI = {
  strings: HINDI_STRINGS,
  dateLocale: hi,
  /** Long text, which loads on first use. */
  contentLoaders: {
    articles: async () => (await import('./learn/articles')).ARTICLES,
    calendar: () => import('./calendar'),
    countries: async () => (await import('./countries.json')).default,
    credits: () => import('./information/credits.json'),
    forYou: () => import('./for-you'),
    glossary: async () => (await import('./learn/glossary')).GLOSSARY,
    guidance: () => import('./guidance'),
    // A second import of the date locale would move it into the script that English also loads.
    horoscope: async () => ({ ...(await import('./horoscope')), dateLocale: hi }),
    interpretations: () => import('./interpretations'),
    privacy: () => import('./information/privacy.json'),
    transitNotes: () => import('./interpretations/transit-notes.json'),
  },
};
