import { addHours } from 'date-fns/addHours';
import { millisecondsInHour } from 'date-fns/constants';

import { type CalculationOptions, DEFAULT_CALCULATION_OPTIONS } from './calculation-options';
import { SiderealSky } from './ephemeris/sidereal-sky';
import { findSunEvent, getPolarSeason } from './ephemeris/sun-horizon';
import { assertGeoPosition, assertInRange, assertInstant, type GeoPosition } from './input-ranges';
import { type Limb, LIMB_BOUNDARIES } from './panchanga-limbs';
import { findCrossings } from './search/find-crossings';

export interface AlmanacInput extends GeoPosition {
  /** Local midnight. */
  dayStart: Date;
  /** The next local midnight. Defaults to 24 hours after `dayStart`. */
  dayEnd?: Date;
  /** The civil date's weekday, 0 for Sunday. */
  weekday?: number;
}

export interface LimbSpan {
  index: number;
  end: Date;
}

export interface Almanac {
  sunrise: Date | null;
  sunset: Date | null;
  /** Set when the date has no sunrise. */
  polar: 'day' | 'night' | null;
  /** Sunrise, or 06:00 when there is none. */
  start: Date;
  /** The next date's `start`. */
  end: Date;
  /** The weekday that runs from `start` to `end`, 0 for Sunday. */
  vara: number;
  rahuKaal: { start: Date; end: Date } | null;
  /** Each list holds every limb that runs between `start` and `end`. */
  tithis: LimbSpan[];
  nakshatras: LimbSpan[];
  yogas: LimbSpan[];
  karanas: LimbSpan[];
}

type AlmanacWithoutWeekday = Omit<Almanac, 'vara' | 'rahuKaal'>;

const START_HOUR_WITHOUT_SUNRISE = 6;

/** No tithi, nakshatra or yoga lasts this long. */
const MAX_LIMB_HOURS = 29;

/** Which eighth of the daylight is Rahu kaal, counted from 1, Sunday to Saturday. */
const RAHU_KAAL_EIGHTHS = [8, 2, 7, 5, 6, 4, 3];

function listLimbSpans(
  limb: Limb,
  start: Date,
  end: Date,
  options: CalculationOptions,
): LimbSpan[] {
  const boundary = LIMB_BOUNDARIES[limb];
  const getAngle = (timestamp: number): number => {
    const sky = new SiderealSky(timestamp, options);
    return boundary.getAngle((body) => sky.getBodyMotion(body).angle);
  };
  const samples = [start, addHours(end, MAX_LIMB_HOURS)].map((instant) => ({
    timestamp: instant.getTime(),
    angle: getAngle(instant.getTime()),
  }));
  const spans = findCrossings(getAngle, samples, boundary.edges).map((crossing) => ({
    index: crossing.from,
    end: crossing.instant,
  }));
  return spans.slice(0, spans.findIndex((span) => span.end >= end) + 1);
}

function computeRahuKaal(sunrise: Date, sunset: Date, vara: number): Almanac['rahuKaal'] {
  const duration = (sunset.getTime() - sunrise.getTime()) / 8;
  const end = sunrise.getTime() + RAHU_KAAL_EIGHTHS[vara] * duration;
  return { start: new Date(end - duration), end: new Date(end) };
}

/**
 * The panchanga of one civil date at one place, from its sunrise to the next. The vara and Rahu kaal
 * need `weekday`: near the date line, as in the two Samoas, one `dayStart` begins different dates.
 */
export function computeDayAlmanac(
  input: AlmanacInput & { weekday: number },
  options?: CalculationOptions,
): Almanac;
export function computeDayAlmanac(
  input: AlmanacInput,
  options?: CalculationOptions,
): AlmanacWithoutWeekday;
export function computeDayAlmanac(
  input: AlmanacInput,
  options: CalculationOptions = DEFAULT_CALCULATION_OPTIONS,
): Almanac | AlmanacWithoutWeekday {
  const { dayStart, dayEnd = addHours(dayStart, 24), weekday } = input;
  const dayDuration = dayEnd.getTime() - dayStart.getTime();
  assertInstant('dayStart', dayStart);
  assertGeoPosition(input);
  assertInRange('The day length in hours', dayDuration / millisecondsInHour, 0, 48);

  const sunrise = findSunEvent('sunrise', input, dayStart, dayDuration);
  const sunset = findSunEvent('sunset', input, sunrise ?? dayStart);
  const start = sunrise ?? addHours(dayStart, START_HOUR_WITHOUT_SUNRISE);
  const end =
    findSunEvent('sunrise', input, dayEnd) ?? addHours(dayEnd, START_HOUR_WITHOUT_SUNRISE);
  const almanac = {
    sunrise,
    sunset,
    polar: sunrise ? null : getPolarSeason(input, start),
    start,
    end,
    tithis: listLimbSpans('tithi', start, end, options),
    nakshatras: listLimbSpans('nakshatra', start, end, options),
    yogas: listLimbSpans('yoga', start, end, options),
    karanas: listLimbSpans('karana', start, end, options),
  };
  if (weekday === undefined) return almanac;

  assertInRange('weekday', weekday, 0, 6);
  const rahuKaal = sunrise && sunset ? computeRahuKaal(sunrise, sunset, weekday) : null;
  return { ...almanac, vara: weekday, rahuKaal };
}

/** The vara at `instant`, given the almanac of its civil date or of the date before. */
export function getVaraAt(instant: Date, { start, end, vara }: Almanac): number {
  if (instant < start) return (vara + 6) % 7;
  return instant < end ? vara : (vara + 1) % 7;
}
