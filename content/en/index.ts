import { enUS } from 'date-fns/locale/en-US';

import { ENGLISH_STRINGS } from './strings';

export const ENGLISH = {
  strings: ENGLISH_STRINGS,
  dateLocale: enUS,
  /** Long text, which loads on first use. */
  contentLoaders: {
    credits: () => import('./information/credits.json'),
    privacy: () => import('./information/privacy.json'),
  },
};
