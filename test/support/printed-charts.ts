import { BODIES, DEFAULT_CALCULATION_OPTIONS, locateInZodiac } from '@/lib/domain/astrology';

/** An exact window around a book's longitudes, for which no birth data is known. */
export function buildPrintedWindow(ascendant, longitudes) {
  const instant = new Date(0);
  const chart = {
    ascendant: locateInZodiac(ascendant),
    bodies: BODIES.map((body) => ({ body, ...locateInZodiac(longitudes[body]) })),
  };
  const segment = { from: instant, to: instant, chart };
  return {
    ...segment,
    instant,
    hasBirthTime: true,
    options: DEFAULT_CALCULATION_OPTIONS,
    segments: [segment],
  };
}
