import { type CalculationOptions, DEFAULT_CALCULATION_OPTIONS } from './calculation-options';
import { SiderealSky } from './ephemeris/sidereal-sky';
import { assertGeoPosition, assertInstant, type GeoPosition } from './input-ranges';
import { BODIES, type Body, getHouse } from './zodiac';
import { type ChartPoint, locateInZodiac, type ZodiacPosition } from './zodiac-position';

export interface BodyPosition extends ZodiacPosition {
  body: Body;
  retrograde: boolean;
}

export interface BodyPlacement extends BodyPosition {
  /** Whole-sign house, 1 to 12. */
  house: number;
}

export interface Chart {
  /** Degrees, including nutation. */
  ayanamsa: number;
  ascendant: ZodiacPosition;
  /** In the order of `BODIES`. */
  bodies: BodyPlacement[];
}

/** The fields of a `Chart` that are constant within a segment of a `ChartWindow`. */
export interface DiscreteChart {
  ascendant: Pick<ZodiacPosition, 'sign'>;
  bodies: Omit<BodyPlacement, 'longitude' | 'degree'>[];
}

export interface ChartInput extends GeoPosition {
  instant: Date;
}

function locateBody(sky: SiderealSky, body: Body): BodyPosition {
  const { angle, rate } = sky.getBodyMotion(body);
  const { longitude, sign, degree, nakshatra, pada } = locateInZodiac(angle);
  return { body, longitude, sign, degree, nakshatra, pada, retrograde: rate < 0 };
}

/** Apparent geocentric sidereal positions, in the order of `BODIES`. */
export function computeBodyPositions(
  instant: Date,
  options: CalculationOptions = DEFAULT_CALCULATION_OPTIONS,
): BodyPosition[] {
  assertInstant('instant', instant);
  const sky = new SiderealSky(instant.getTime(), options);
  return BODIES.map((body) => locateBody(sky, body));
}

/** The sidereal whole-sign chart. Throws a RangeError for an invalid instant or position. */
export function castChart(
  input: ChartInput,
  options: CalculationOptions = DEFAULT_CALCULATION_OPTIONS,
): Chart {
  assertInstant('instant', input.instant);
  assertGeoPosition(input);
  const sky = new SiderealSky(input.instant.getTime(), options);
  const ascendant = locateInZodiac(sky.getPointMotion('ascendant', input).angle);
  const bodies = BODIES.map((body) => {
    const { longitude, sign, degree, nakshatra, pada, retrograde } = locateBody(sky, body);
    const house = getHouse(sign, ascendant.sign);
    return { body, longitude, sign, degree, nakshatra, pada, house, retrograde };
  });
  return { ayanamsa: sky.frame.trueAyanamsa, ascendant, bodies };
}

export function getPlacement<Source extends DiscreteChart>(
  chart: Source,
  body: Body,
): Source['bodies'][number] {
  return chart.bodies[BODIES.indexOf(body)];
}

export function getPointPosition<Source extends DiscreteChart>(
  chart: Source,
  point: ChartPoint,
): Source['ascendant'] | Source['bodies'][number] {
  return point === 'ascendant' ? chart.ascendant : getPlacement(chart, point);
}
