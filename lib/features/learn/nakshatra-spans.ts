import {
  divideCircle,
  locateInZodiac,
  NAKSHATRA_IDS,
  type ZodiacPosition,
} from '@/lib/domain/astrology';

export const PADA_COUNT = NAKSHATRA_IDS.length * 4;
export const PADA_DEGREES = 360 / PADA_COUNT;

/** Midpoints, because rounding can put a pada's exact edge in either neighbour. */
const PADA_MIDPOINTS = divideCircle(PADA_COUNT).map((start) =>
  locateInZodiac(start + PADA_DEGREES / 2),
);

export type SignDegree = Pick<ZodiacPosition, 'sign' | 'degree'>;

/** A nakshatra that ends with its sign ends at degree 30 of that sign. */
export function getNakshatraSpan(nakshatra: number): { start: SignDegree; end: SignDegree } {
  const padas = PADA_MIDPOINTS.filter((pada) => pada.nakshatra === nakshatra);
  const first = padas[0];
  const last = padas[padas.length - 1];
  return {
    start: { sign: first.sign, degree: roundToArcminute(first.degree - PADA_DEGREES / 2) },
    end: { sign: last.sign, degree: roundToArcminute(last.degree + PADA_DEGREES / 2) },
  };
}

/** The three nakshatras that lie wholly or partly in `sign`. */
export function listNakshatrasInSign(sign: number): number[] {
  const padas = PADA_MIDPOINTS.filter((pada) => pada.sign === sign);
  return [...new Set(padas.map((pada) => pada.nakshatra))];
}

function roundToArcminute(degrees: number): number {
  return Math.round(degrees * 60) / 60;
}
