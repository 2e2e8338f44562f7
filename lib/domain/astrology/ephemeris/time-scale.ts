import { AstroTime, DeltaT_EspenakMeeus, SetDeltaTFunction } from 'astronomy-engine';

/** TT − UT in seconds, fitted to Swiss Ephemeris. Rows after 2025 are its forecast. */
const DELTA_T_TABLE = [
  { year: 2005, seconds: 64.7 },
  { year: 2010, seconds: 66.1 },
  { year: 2015, seconds: 67.6 },
  { year: 2020, seconds: 69.4 },
  { year: 2025, seconds: 69.0 },
  { year: 2030, seconds: 69.3 },
  { year: 2050, seconds: 74.6 },
  { year: 2075, seconds: 82.8 },
  { year: 2100, seconds: 93.2 },
];

function computeDeltaT(daysSinceJ2000: number): number {
  const year = 2000 + daysSinceJ2000 / 365.25;
  if (year <= DELTA_T_TABLE[0].year) {
    const centuriesBefore1955 = Math.max(0, (1955 - year) / 100);
    return DeltaT_EspenakMeeus(daysSinceJ2000) + 2 * centuriesBefore1955 ** 2;
  }
  const nextRowIndex = DELTA_T_TABLE.findIndex((row) => row.year >= year);
  // Past the table, the last interval is extrapolated.
  const endIndex = nextRowIndex === -1 ? DELTA_T_TABLE.length - 1 : nextRowIndex;
  const start = DELTA_T_TABLE[endIndex - 1];
  const end = DELTA_T_TABLE[endIndex];
  const fraction = (year - start.year) / (end.year - start.year);
  return start.seconds + fraction * (end.seconds - start.seconds);
}

SetDeltaTFunction(computeDeltaT);

/** `timestamp` is in Unix milliseconds, read as UT1. */
export function createAstroTime(timestamp: number): AstroTime {
  return new AstroTime(new Date(timestamp));
}

/** Julian centuries (TT) since J2000. */
export function getJulianCenturies(time: AstroTime): number {
  return time.tt / 36_525;
}
