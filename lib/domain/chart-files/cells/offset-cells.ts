import { secondsInHour } from 'date-fns/constants';

import { SECONDS_PER_DEGREE } from '@/lib/domain/astrology/date-line';
import { MAX_POSSIBLE_OFFSETS } from '@/lib/contract/records';
import { parseOffsetInput } from '@/lib/domain/input/offset-input';
import { getParsedValue } from '@/lib/domain/input/parse-result';
import type { Zones } from '@/lib/domain/zones';

import { ChartFileError } from '../problems';
import type { Cells } from '../types';

import { formatSeconds } from './time-cell';

export const OFFSET_SEPARATOR = ' or ';

/** "5w", "1he", "h5e30" and "0e21:48". */
const INFIX_COMPASS_PATTERN = /^h?(\d\d?)h?([ew])(\d\d(?::\d\d)?)?$/;
/** "5:30e" and "5.5 east". */
const SUFFIX_COMPASS_PATTERN = /^([\d:.,]+) ?([ew])(?:ast|est)?$/;
const NAMED_OFFSETS = new Map([
  ['z', 'utc'],
  // Ireland and Israel use the abbreviation too. Their births then contradict the place's zone.
  ['ist', 'utc+5:30'],
]);
/** The values of a CSV column, and the time types of AAF. */
const DAYLIGHT_HOURS = new Map(
  Object.entries({
    0: 0,
    n: 0,
    no: 0,
    false: 0,
    m: 0,
    0.5: 0.5,
    h: 0.5,
    1: 1,
    y: 1,
    yes: 1,
    true: 1,
    w: 1,
    2: 2,
  }),
);

/** Rewrites a compass letter or a name as a signed offset from UTC. */
function replaceCompassLetter(text: string): string {
  const getSign = (letter: string): string => (letter === 'w' ? 'utc-' : 'utc+');
  const infix = INFIX_COMPASS_PATTERN.exec(text);
  if (infix) return `${getSign(infix[2])}${infix[1]}:${infix[3] ?? '00'}`;
  const suffix = SUFFIX_COMPASS_PATTERN.exec(text);
  return suffix ? `${getSign(suffix[2])}${suffix[1]}` : (NAMED_OFFSETS.get(text) ?? text);
}

/** Leaves "5.30" and "5.45" unchanged, and so invalid: their digits are probably minutes. */
function replaceDecimalHours(text: string): string {
  return text.replace(/\d+[.,]\d+$/, (decimal) => {
    const hours = Number(decimal.replace(',', '.'));
    const isUnambiguous = Number.isInteger(hours * 4) || hours !== Number(hours.toFixed(2));
    return isUnambiguous ? formatSeconds(Math.round(hours * secondsInHour)) : decimal;
  });
}

function parseOffsetText(text: string): number {
  const signedText = replaceDecimalHours(replaceCompassLetter(text)).replace(/^(?=\d)/, '+');
  // "330" can be minutes or 3:30.
  const seconds = /^[+-]?\d{3}$/.test(text) ? null : getParsedValue(parseOffsetInput(signedText));
  if (seconds === null) throw new ChartFileError('offset', text);
  return seconds;
}

export interface StatedClock {
  zone: string | null;
  /** Seconds east of UTC, without `daylightSeconds`. Empty if the row states no offset. */
  offsets: number[];
  daylightSeconds: number;
  /** True for a bare number, whose sign depends on the writer's convention. */
  isOffsetUnmarked: boolean;
}

/** Either of the cells `zone` and `offset` can hold an IANA name or an offset. */
export function parseOffsetCells(cells: Cells, longitude: number, zones: Zones): StatedClock {
  const texts = [cells.offset, cells.zone].filter((text) => text !== undefined);
  const zoneText = texts.find((text) => text.includes('/'));
  const offsetText = texts.find((text) => !text.includes('/'));
  const zone = zoneText ? zones.findZoneId(zoneText) : null;
  if (zoneText && !zone && !offsetText) throw new ChartFileError('offset', zoneText);
  const daylightHours = DAYLIGHT_HOURS.get(cells.daylight ?? '0');
  if (daylightHours === undefined) throw new ChartFileError('daylight', cells.daylight);

  const offsets = offsetText
    ?.split(OFFSET_SEPARATOR)
    .map((text) =>
      text === 'lmt' ? Math.round(longitude * SECONDS_PER_DEGREE) : parseOffsetText(text),
    );
  if (offsets && offsets.length > MAX_POSSIBLE_OFFSETS)
    throw new ChartFileError('offset', offsetText);
  return {
    zone,
    offsets: [...new Set(offsets)],
    daylightSeconds: daylightHours * secondsInHour,
    isOffsetUnmarked: !/[a-z]/.test(offsetText ?? ''),
  };
}
