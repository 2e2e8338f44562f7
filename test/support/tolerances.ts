/** Allowed longitude error against Swiss Ephemeris, in arcseconds. */
export const TOLERANCE_ARCSECONDS = {
  sun: 3,
  moon: 6,
  mars: 6,
  mercury: 6,
  jupiter: 6,
  venus: 6,
  saturn: 6,
  rahu: 0.5,
  ketu: 0.5,
};

export function getArcsecondError(actualDegrees, expectedDegrees) {
  const difference = Math.abs(actualDegrees - expectedDegrees) % 360;
  return Math.min(difference, 360 - difference) * 3600;
}

export function getSecondsError(actualInstant, expectedIsoInstant) {
  return Math.abs(actualInstant.getTime() - Date.parse(expectedIsoInstant)) / 1000;
}

/** The time in which `body`, at `speed` degrees a day, covers its longitude tolerance. */
export function getCrossingToleranceSeconds(body, speed) {
  return (TOLERANCE_ARCSECONDS[body] / 3600 / Math.abs(speed)) * 86_400;
}
