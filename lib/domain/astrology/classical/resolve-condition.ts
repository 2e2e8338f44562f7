import { getArcDistance, normalizeDegrees } from '../angles';
import { createLongitudeBoundary, createSeparationBoundary } from '../boundaries';
import { getPlacement, type DiscreteChart } from '../cast-chart';
import type { ChartWindow } from '../chart-window';
import { resolveAngleRange } from '../longitude-range';
import { resolveSector } from '../resolve-sector';
import { combineUncertain, mapUncertain, resolveValue, type Uncertain } from '../uncertainty';
import { getNakshatraRuler, getSignOfHouse, isLunarNode, type Body, type Planet } from '../zodiac';
import type { ValueRange } from '../value-range';
import { createBoundaryAngle } from '../window-angle';
import { getAspectDistances, getAspectedHouses, hasAspectOnSign } from './aspects';
import { COMBUSTION_ORBS, isWithinCombustionOrb } from './combustion';
import { getDignity, MOOLATRIKONA_RANGES, type Dignity } from './dignity';
import { resolveVargottama } from './divisional-position';
import { getRuledHouses } from './sign-attributes';

/** A field is null when its rule does not apply to the body, or needs a missing birth time. */
export interface ResolvedCondition {
  dignity: Uncertain<Dignity> | null;
  combust: Uncertain<boolean> | null;
  ruledHouses: Uncertain<number[]> | null;
  aspectedHouses: Uncertain<number[]> | null;
  aspectedSigns: Uncertain<number[]>;
  aspectedBodies: Uncertain<Body[]>;
  aspectingBodies: Uncertain<Body[]>;
  nakshatraRuler: Uncertain<Body>;
  vargottama: Uncertain<boolean>;
}

export function resolveDignity(chartWindow: ChartWindow, planet: Planet): Uncertain<Dignity> {
  const { sign, from, to } = MOOLATRIKONA_RANGES[planet];
  const boundary = createLongitudeBoundary(planet, [30 * sign + from, 30 * sign + to]);
  return mapUncertain(resolveSector(chartWindow, boundary), ({ middle }) =>
    getDignity(planet, middle),
  );
}

function resolveCombustion(chartWindow: ChartWindow, body: Body): Uncertain<boolean> | null {
  const orbs = COMBUSTION_ORBS[body];
  if (!orbs) return null;
  const boundary = createSeparationBoundary(body, 'sun', [orbs.direct, orbs.retrograde]);
  const direction = resolveValue(chartWindow, (chart) => getPlacement(chart, body).retrograde);
  // The boundary's angle is measured from the Sun, which is therefore at longitude 0.
  return combineUncertain(
    [resolveSector(chartWindow, boundary), direction],
    ({ middle }, retrograde) => isWithinCombustionOrb({ body, longitude: middle, retrograde }, 0),
  );
}

/** The shorter arc between `body` and the Sun, in degrees of longitude. */
export function resolveSunDistance(chartWindow: ChartWindow, body: Body): ValueRange {
  const separation = createBoundaryAngle(chartWindow, createSeparationBoundary(body, 'sun', []));
  const { start, end, length } = resolveAngleRange(separation);
  const extremes = [0, 180].filter((angle) => normalizeDegrees(angle - start.longitude) < length);
  const distances = [start.longitude, end.longitude, ...extremes].map((angle) =>
    getArcDistance(angle, 0),
  );
  return {
    value: getArcDistance(separation.getAngle(chartWindow.instant.getTime()), 0),
    min: Math.min(...distances),
    max: Math.max(...distances),
  };
}

function listAspectedBodies(chart: DiscreteChart, body: Body): Body[] {
  const source = getPlacement(chart, body);
  return chart.bodies
    .filter(({ sign }) => hasAspectOnSign(source, sign))
    .map((target) => target.body);
}

function listAspectingBodies(chart: DiscreteChart, body: Body): Body[] {
  const { sign } = getPlacement(chart, body);
  return chart.bodies
    .filter((source) => hasAspectOnSign(source, sign))
    .map((source) => source.body);
}

export function resolveCondition(chartWindow: ChartWindow, body: Body): ResolvedCondition {
  return {
    dignity: isLunarNode(body) ? null : resolveDignity(chartWindow, body),
    combust: resolveCombustion(chartWindow, body),
    ruledHouses:
      chartWindow.hasBirthTime && !isLunarNode(body)
        ? resolveValue(chartWindow, (chart) => getRuledHouses(body, chart.ascendant.sign))
        : null,
    aspectedHouses: chartWindow.hasBirthTime
      ? resolveValue(chartWindow, (chart) =>
          getAspectedHouses(body, getPlacement(chart, body).house),
        )
      : null,
    aspectedSigns: resolveValue(chartWindow, (chart) =>
      getAspectDistances(body).map((distance) =>
        getSignOfHouse(distance, getPlacement(chart, body).sign),
      ),
    ),
    aspectedBodies: resolveValue(chartWindow, (chart) => listAspectedBodies(chart, body)),
    aspectingBodies: resolveValue(chartWindow, (chart) => listAspectingBodies(chart, body)),
    nakshatraRuler: resolveValue(chartWindow, (chart) =>
      getNakshatraRuler(getPlacement(chart, body).nakshatra),
    ),
    vargottama: resolveVargottama(chartWindow, body),
  };
}
