import { millisecondsInDay } from 'date-fns/constants';

import { convertToLocal } from '@/lib/domain/time/local-time';
import { findNearbyZones, getOffsetAt, listUtcOffsets } from '@/lib/domain/zones';
import ayanamsas from '@/test/fixtures/reference/ayanamsas.json';
import charts from '@/test/fixtures/reference/charts.json';
import { buildProfile } from '@/test/support/records';

// Every printed value comes from Swiss Ephemeris. The app supplies only the zones of the places.

// prettier-ignore
const SIGN_NAMES = [
  ['Aries', 'Taurus', 'Gemini', 'Cancer', 'Leo', 'Virgo', 'Libra', 'Scorpio', 'Sagittarius', 'Capricorn', 'Aquarius', 'Pisces'],
  ['Mesh', 'Vrishabh', 'Mithun', 'Kark', 'Simha', 'Kanya', 'Tula', 'Vrischika', 'Dhanu', 'Makar', 'Kumbh', 'Meen'],
  ['Ar', 'Ta', 'Ge', 'Cn', 'Le', 'Vi', 'Li', 'Sc', 'Sg', 'Cp', 'Aq', 'Pi'],
];
// prettier-ignore
const DASHA_LORDS = [['Ketu', 7], ['Venus', 20], ['Sun', 6], ['Moon', 10], ['Mars', 7], ['Rahu', 18], ['Jupiter', 16], ['Saturn', 19], ['Mercury', 17]];
const YEAR_DAYS = { julian: 365.25, savana: 360, sidereal: 365.256363 };

export const DEFAULT_OPTIONS = { ayanamsa: 'lahiri', node: 'mean', dashaYear: 'julian' };

export const REFERENCE_BIRTHS = charts.cases
  .filter(({ tag }) => tag !== 'first-day')
  .map((chart) => {
    const instant = new Date(chart.utc);
    const place = {
      zone: findNearbyZones(chart.lat, chart.lon)[0],
      latitude: chart.lat,
      longitude: chart.lon,
    };
    return { chart, instant, place, offset: getOffsetAt(instant, place) };
  });

/** The Moon, Rahu and the dashas do not depend on the place, so they hold for any other one. */
export function moveBirth(birth, place) {
  return { ...birth, place, offset: getOffsetAt(birth.instant, place), isMoved: true };
}

/** The profile whose clock time, read at `offsetSeconds`, is the instant of `birth`. */
export function buildBirthProfile({ instant, place }, offsetSeconds) {
  const local = convertToLocal(instant, offsetSeconds);
  const [birthDate, birthTime] = local.split('T');
  const [{ seconds } = getOffsetAt(instant, place)] = listUtcOffsets({ ...place, local });
  return buildProfile({
    birthDate,
    birthTime,
    birthSecond: new Date(instant.getTime() + offsetSeconds * 1000).getUTCSeconds(),
    latitude: place.latitude,
    longitude: place.longitude,
    timeZoneId: place.zone,
    utcOffsetMin: Math.round(seconds / 60),
  });
}

/** How much smaller `ayanamsa` is than Lahiri, on the nearest reference date. */
function getAyanamsaShift(ayanamsa, instant) {
  const reference = ayanamsas.cases[Math.round((instant.getUTCFullYear() - 1800) / 10)];
  return reference.lahiri.true - reference[ayanamsa].true;
}

function printLongitude(longitude, { quantize, notation, unitsPerDegree, signNames }) {
  if (notation === 'decimal' && longitude >= 30)
    return (quantize(longitude * 1000) / 1000).toFixed(3);
  const arcseconds = ((quantize(longitude * unitsPerDegree) * 3600) / unitsPerDegree) % 1_296_000;
  const sign = Math.floor(arcseconds / 108_000);
  const parts = [
    Math.floor(arcseconds / 3600) % 30,
    Math.floor(arcseconds / 60) % 60,
    arcseconds % 60,
  ]
    .slice(0, [1, 60, 3600].indexOf(unitsPerDegree) + 1)
    .map((part) => String(part).padStart(2, '0'));
  const markedParts = parts.map((part, index) => part + '°\'"'[index]);
  if (notation === 'infix') return [parts[0], signNames[sign], ...markedParts.slice(1)].join(' ');
  if (notation === 'signCount') return `${sign}s ${markedParts.join('')}`;
  return `${signNames[sign]} ${notation === 'marks' ? markedParts.join('') : parts.join('-')}`;
}

function printDasha(moon, { instant, offset }, dashaYear, { quantize, printsEndDate }) {
  const nakshatra = (moon * 27) / 360;
  const [lord, lordYears] = DASHA_LORDS[Math.floor(nakshatra) % 9];
  const years = lordYears * (1 - (nakshatra % 1));
  if (printsEndDate) {
    const end = new Date(instant.getTime() + years * YEAR_DAYS[dashaYear] * millisecondsInDay);
    return `${lord} ${convertToLocal(end, offset.seconds).slice(0, 10).split('-').reverse().join('/')}`;
  }
  const days = quantize(years * 360);
  return `${lord} ${Math.floor(days / 360)}Y ${Math.floor(days / 30) % 12}M ${days % 30}D`;
}

/** What a program with `options` prints for `birth`, in a random style. */
export function printChart(birth, { ayanamsa, node, dashaYear }, random, styleOverrides) {
  const style = {
    quantize: random.pickItem([Math.floor, Math.round]),
    notation: random.pickItem(['marks', 'hyphens', 'infix', 'signCount', 'decimal']),
    unitsPerDegree: Number(random.pickWeighted({ 1: 1, 60: 4, 3600: 5 })),
    signNames: random.pickItem(SIGN_NAMES),
    printsEndDate: random.pickItem([true, false]),
    ...styleOverrides,
  };
  const { ascendant, bodies } = birth.chart;
  const [shiftedAscendant, moon, rahu] = [
    ascendant,
    bodies.moon.lon,
    (node === 'mean' ? bodies.rahuMean : bodies.rahuTrue).lon,
  ].map((longitude) => (longitude + getAyanamsaShift(ayanamsa, birth.instant)) % 360);
  return {
    ascendant: birth.isMoved ? '' : printLongitude(shiftedAscendant, style),
    moon: printLongitude(moon, style),
    rahu: printLongitude(rahu, style),
    dasha: printDasha(moon, birth, dashaYear, style),
  };
}

/** Keeps `requiredField`, and each other field with a probability of one half. */
export function selectFields(texts, requiredField, random) {
  const entries = Object.entries(texts).map(([field, text]) => [
    field,
    field === requiredField || random.drawInteger(2) === 0 ? text : '',
  ]);
  return Object.fromEntries(entries);
}
