import { divideCircle, getSectorIndex } from '../angles';
import { locateInZodiac, type ZodiacPosition } from '../zodiac-position';
import { getSignModality, type SignModality } from './sign-attributes';

/** Parashara's sixteen divisions (shodashavarga). */
export const DIVISIONS = [1, 2, 3, 4, 7, 9, 10, 12, 16, 20, 24, 27, 30, 40, 45, 60] as const;
export type Division = (typeof DIVISIONS)[number];

export const NAVAMSA = 9;
const TRIMSHAMSHA = 30;

// prettier-ignore
const [ARIES, TAURUS, GEMINI, CANCER, LEO, VIRGO, LIBRA, SCORPIO, SAGITTARIUS, CAPRICORN, AQUARIUS, PISCES] =
  [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

/** Tradition counts signs from 1, so Aries is odd. */
function selectByParity<Value>(sign: number, values: { odd: Value; even: Value }): Value {
  return sign % 2 === 0 ? values.odd : values.even;
}

function selectByModality(sign: number, values: Record<SignModality, number>): number {
  return values[getSignModality(sign)];
}

/** Maps `part` (from 0) of `sign` to a sign, before reduction modulo 12. */
type PartRule = (sign: number, part: number) => number;

// prettier-ignore
const PART_RULES: Record<Division, PartRule> = {
  1: (sign) => sign,
  2: (sign, part) => selectByParity(sign, { odd: [LEO, CANCER], even: [CANCER, LEO] })[part],
  3: (sign, part) => sign + 4 * part,
  4: (sign, part) => sign + 3 * part,
  7: (sign, part) => selectByParity(sign, { odd: sign, even: sign + 6 }) + part,
  9: (sign, part) => 9 * sign + part,
  10: (sign, part) => selectByParity(sign, { odd: sign, even: sign + 8 }) + part,
  12: (sign, part) => sign + part,
  16: (sign, part) => selectByModality(sign, { movable: ARIES, fixed: LEO, dual: SAGITTARIUS }) + part,
  20: (sign, part) => selectByModality(sign, { movable: ARIES, fixed: SAGITTARIUS, dual: LEO }) + part,
  24: (sign, part) => selectByParity(sign, { odd: LEO, even: CANCER }) + part,
  27: (sign, part) => 27 * sign + part,
  30: (sign, part) => selectByParity(sign, {
    odd: [ARIES, AQUARIUS, SAGITTARIUS, GEMINI, LIBRA],
    even: [TAURUS, VIRGO, PISCES, CAPRICORN, SCORPIO],
  })[part],
  40: (sign, part) => selectByParity(sign, { odd: ARIES, even: LIBRA }) + part,
  45: (sign, part) => selectByModality(sign, { movable: ARIES, fixed: LEO, dual: SAGITTARIUS }) + part,
  60: (sign, part) => sign + part,
};

/** The degrees at which the five unequal parts start. */
const TRIMSHAMSHA_STARTS = { odd: [0, 5, 10, 18, 25], even: [0, 5, 12, 20, 25] };

/** The part (from 0) of its sign that holds a position. */
function getPartIndex({ sign, degree }: ZodiacPosition, division: Division): number {
  return division === TRIMSHAMSHA
    ? getSectorIndex(degree, selectByParity(sign, TRIMSHAMSHA_STARTS))
    : Math.min(Math.floor((degree * division) / 30), division - 1);
}

/** The degrees of `sign` at which its parts start. */
function listPartDegrees(sign: number, division: Division): number[] {
  return division === TRIMSHAMSHA
    ? selectByParity(sign, TRIMSHAMSHA_STARTS)
    : Array.from({ length: division }, (_, part) => (30 * part) / division);
}

/** The sign (0 to 11) of a sidereal `longitude` in one of `DIVISIONS`. */
export function getDivisionalSign(longitude: number, division: Division): number {
  if (!DIVISIONS.includes(division)) {
    throw new RangeError(`division must be one of ${DIVISIONS.join(', ')}, received ${division}`);
  }
  const position = locateInZodiac(longitude);
  return PART_RULES[division](position.sign, getPartIndex(position, division)) % 12;
}

/** One part of a sign. `from` and `to` are degrees in that sign. */
export interface DivisionPart {
  /** Counted from 1. */
  number: number;
  from: number;
  to: number;
}

export function getDivisionPart(longitude: number, division: Division): DivisionPart {
  const position = locateInZodiac(longitude);
  const starts = listPartDegrees(position.sign, division);
  const index = getPartIndex(position, division);
  return { number: index + 1, from: starts[index], to: starts[index + 1] ?? 30 };
}

/** Degrees in the divisional sign: the position within the part, scaled to 30°. */
export function getDivisionalDegree(longitude: number, division: Division): number {
  const { from, to } = getDivisionPart(longitude, division);
  // Rounding can put a longitude on an edge just below `from`.
  return (30 * Math.max(locateInZodiac(longitude).degree - from, 0)) / (to - from);
}

/** The ascending longitudes at which the parts of `division` start. */
export function listPartStarts(division: Division): number[] {
  return divideCircle(12).flatMap((signStart, sign) =>
    listPartDegrees(sign, division).map((degree) => signStart + degree),
  );
}

/** The ascending longitudes at which `getDivisionalSign` changes. */
export function listDivisionEdges(division: Division): number[] {
  // The last part of a sign can map to the same sign as the first part of the next.
  const margin = 0.01;
  return listPartStarts(division).filter(
    (start) =>
      getDivisionalSign(start - margin, division) !== getDivisionalSign(start + margin, division),
  );
}

/** True when `longitude` has the same sign in the birth chart and in the Navamsa. */
export function isVargottama(longitude: number): boolean {
  return getDivisionalSign(longitude, 1) === getDivisionalSign(longitude, NAVAMSA);
}
