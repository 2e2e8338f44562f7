import {
  type AstroTime,
  Body,
  type EclipseKind,
  GeoMoon,
  GeoVector,
  type GlobalSolarEclipseInfo,
} from 'astronomy-engine';

/** What one place sees at one instant. */
export type EclipsePhaseType = `${EclipseKind}`;
/** A hybrid eclipse is total along part of its track, and annular along the rest. */
export type EclipseType = EclipsePhaseType | 'hybrid';

const SUN_RADIUS_KM = 695_700;
/** To the floors of the valleys on its limb, through which the last sunlight passes. */
const MOON_RADIUS_KM = 1736.65;
const EARTH_RADIUS_KM = { equatorial: 6378.14, polar: 6356.75 };
/** The mean speed of the Moon's shadow, relative to the Earth's centre. */
const SHADOW_KM_PER_DAY = 84_000;

/** At the distance of the Earth's limb. Negative when the umbra ends before it. */
function computeUmbraRadiusKm(time: AstroTime): number {
  const moonDistance = GeoMoon(time).Length();
  const sunDistance = GeoVector(Body.Sun, time, true).Length();
  const distanceRatio = moonDistance / (sunDistance - moonDistance);
  return MOON_RADIUS_KM - (SUN_RADIUS_KM - MOON_RADIUS_KM) * distanceRatio;
}

/** The type over the whole Earth. The library's `kind` holds only on the shadow's axis at `peak`. */
export function classifySolarEclipse({
  kind,
  peak,
  distance,
}: GlobalSolarEclipseInfo): EclipseType {
  if (kind === 'partial') {
    // The axis misses the Earth, but the umbra's edge can still touch a polar region.
    const umbraRadius = computeUmbraRadiusKm(peak);
    if (distance - Math.abs(umbraRadius) > EARTH_RADIUS_KM.polar) return 'partial';
    return umbraRadius > 0 ? 'total' : 'annular';
  }
  if (kind === 'annular') return 'annular';

  const halfTrackDays =
    Math.sqrt(EARTH_RADIUS_KM.equatorial ** 2 - distance ** 2) / SHADOW_KM_PER_DAY;
  const trackEnds = [peak.AddDays(-halfTrackDays), peak.AddDays(halfTrackDays)];
  return trackEnds.some((time) => computeUmbraRadiusKm(time) < 0) ? 'hybrid' : 'total';
}
