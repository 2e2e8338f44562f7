import { createNakshatraSystem, type DashaArc } from './nakshatra-system';

/** Counted from Ardra, without Abhijit. */
const ASHTOTTARI_ARCS: (DashaArc & { years: number })[] = [
  { lord: 'sun', years: 6, nakshatras: [5, 6, 7, 8] },
  { lord: 'moon', years: 15, nakshatras: [9, 10, 11] },
  { lord: 'mars', years: 8, nakshatras: [12, 13, 14, 15] },
  { lord: 'mercury', years: 17, nakshatras: [16, 17, 18] },
  { lord: 'saturn', years: 10, nakshatras: [19, 20, 21] },
  { lord: 'jupiter', years: 19, nakshatras: [22, 23, 24] },
  { lord: 'rahu', years: 12, nakshatras: [25, 26, 0, 1] },
  { lord: 'venus', years: 21, nakshatras: [2, 3, 4] },
];

export const ASHTOTTARI = createNakshatraSystem({
  id: 'ashtottari',
  shares: ASHTOTTARI_ARCS,
  roundCount: 1,
  getArc: (nakshatra) =>
    ASHTOTTARI_ARCS.filter(({ nakshatras }) => nakshatras.includes(nakshatra))[0],
});
