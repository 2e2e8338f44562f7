import { addHours } from 'date-fns/addHours';
import { millisecondsInHour } from 'date-fns/constants';

import { getSpanParts, type TimeSpan } from '@/lib/domain/time/time-span';

import { type CalculationOptions, DEFAULT_CALCULATION_OPTIONS } from './calculation-options';
import { Horizon } from './ephemeris/horizon';
import { createLuminaries, type Luminaries } from './ephemeris/luminaries';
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
  /** The first ones between `start` and `end`. */
  moonrise: Date | null;
  moonset: Date | null;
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

/** Which eighth of the daylight each period takes, counted from 1, Sunday to Saturday. */
export const AVOIDED_EIGHTHS = {
  rahuKaal: [8, 2, 7, 5, 6, 4, 3],
  yamaganda: [5, 4, 3, 2, 1, 7, 6],
  gulika: [7, 6, 5, 4, 3, 2, 1],
};

/** Every value of `limb` that runs during `span`, which lasts under ten days, with its real end. */
export function listLimbSpans(limb: Limb, span: TimeSpan, luminaries: Luminaries): LimbSpan[] {
  const boundary = LIMB_BOUNDARIES[limb];
  const getAngle = (timestamp: number): number =>
    boundary.getAngle((body) => luminaries[body].getLongitude(timestamp));
  const samples = [span.from, addHours(span.to, MAX_LIMB_HOURS)].map((instant) => ({
    timestamp: instant.getTime(),
    angle: getAngle(instant.getTime()),
  }));
  const spans = findCrossings(getAngle, samples, boundary.edges).map((crossing) => ({
    index: crossing.from,
    end: crossing.instant,
  }));
  return spans.slice(0, spans.findIndex(({ end }) => end >= span.to) + 1);
}

/** When a date's almanac starts: at `sunrise`, or at 06:00 on a date without one. */
export function getAlmanacStart(sunrise: Date | null, localMidnight: Date): Date {
  return sunrise ?? addHours(localMidnight, START_HOUR_WITHOUT_SUNRISE);
}

function getNext24Hours(from: Date): TimeSpan {
  return { from, to: addHours(from, 24) };
}

function computeRahuKaal(sunrise: Date, sunset: Date, vara: number): Almanac['rahuKaal'] {
  const { from, to } = getSpanParts(
    { from: sunrise, to: sunset },
    8,
    AVOIDED_EIGHTHS.rahuKaal[vara],
  );
  return { start: from, end: to };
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

  const luminaries = createLuminaries(options);
  const horizon = new Horizon(luminaries, input);
  const sunrise = horizon.findRise('sun', { from: dayStart, to: dayEnd });
  const sunset = horizon.findSet('sun', getNext24Hours(sunrise ?? dayStart));
  const day = {
    from: getAlmanacStart(sunrise, dayStart),
    to: getAlmanacStart(horizon.findRise('sun', getNext24Hours(dayEnd)), dayEnd),
  };
  const almanac = {
    sunrise,
    sunset,
    moonrise: horizon.findRise('moon', day),
    moonset: horizon.findSet('moon', day),
    polar: sunrise ? null : horizon.getPolarSeason(day.from),
    start: day.from,
    end: day.to,
    tithis: listLimbSpans('tithi', day, luminaries),
    nakshatras: listLimbSpans('nakshatra', day, luminaries),
    yogas: listLimbSpans('yoga', day, luminaries),
    karanas: listLimbSpans('karana', day, luminaries),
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
