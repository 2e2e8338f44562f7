import { DEG2RAD } from 'astronomy-engine';

/**
 * The Moon's speed in longitude, in degrees per day, `days` (TT) after J2000. It is the derivative
 * of the largest periodic terms of the longitude, and is within 0.07° a day of the true speed.
 */
export function estimateMoonRate(days: number): number {
  const elongation = (297.8502 + 12.19074912 * days) * DEG2RAD;
  const solarAnomaly = (357.5291 + 0.98560028 * days) * DEG2RAD;
  const anomaly = (134.9634 + 13.06499295 * days) * DEG2RAD;
  const argumentOfLatitude = (93.2721 + 13.22935024 * days) * DEG2RAD;
  return (
    13.1764 +
    1.434 * Math.cos(anomaly) +
    0.2801 * Math.cos(2 * elongation) +
    0.2516 * Math.cos(2 * elongation - anomaly) +
    0.0974 * Math.cos(2 * anomaly) -
    0.0528 * Math.cos(2 * argumentOfLatitude) +
    0.0348 * Math.cos(2 * elongation + anomaly) +
    0.0187 * Math.cos(2 * elongation - solarAnomaly)
  );
}
