import { createNakshatraSystem } from './nakshatra-system';

/** The planets of the eight yoginis, from Mangala to Sankata. */
// prettier-ignore
const YOGINI_LORDS = ['moon', 'sun', 'jupiter', 'mars', 'mercury', 'saturn', 'venus', 'rahu'] as const;

/** Ashwini belongs to the fourth yogini. */
const YOGINI_NAKSHATRA_OFFSET = 3;

export const YOGINI = createNakshatraSystem({
  id: 'yogini',
  shares: YOGINI_LORDS.map((lord, index) => ({ lord, years: index + 1 })),
  roundCount: 3,
  getArc: (nakshatra) => ({
    lord: YOGINI_LORDS[(nakshatra + YOGINI_NAKSHATRA_OFFSET) % YOGINI_LORDS.length],
    nakshatras: [nakshatra],
  }),
});
