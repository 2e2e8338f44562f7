import { enUS } from 'date-fns/locale/en-US';

import { ENGLISH_STRINGS } from './strings';

export const ENGLISH = {
  strings: ENGLISH_STRINGS,
  dateLocale: enUS,
  /** Long text, which loads on first use. */
  contentLoaders: {
    articles: async () => (await import('./learn/articles')).ARTICLES,
    calendar: () => import('./calendar'),
    countries: async () => (await import('./countries.json')).default,
    credits: () => import('./information/credits.json'),
    forYou: () => import('./for-you'),
    glossary: async () => (await import('./learn/glossary')).GLOSSARY,
    guidance: () => import('./guidance'),
    horoscope: () => import('./horoscope'),
    interpretations: () => import('./interpretations'),
    privacy: () => import('./information/privacy.json'),
    transitNotes: () => import('./interpretations/transit-notes.json'),
  },
};
