import { secondsInHour } from 'date-fns/constants';

import { normalizeCells } from '../cells/normalize-cells';
import { formatSeconds } from '../cells/time-cell';
import { ChartFileError } from '../problems';
import type { SourceRow } from '../types';

/** Starts each line that Taravali appends for what the format cannot hold. */
export const EXTENSION_PREFIX = 'Taravali:';
const REQUIRED_LINE_COUNT = 7;
const MAX_LINE_COUNT = 30;
/** D.MMmmmm: degrees or hours, minutes, and a decimal fraction of a minute. */
const SEXAGESIMAL_PATTERN = /^([+-]?)(\d{1,3})(?:[.,](?:([0-5]\d?)(\d*))?)?$/;

function parseSexagesimal(text: string): number {
  const match = SEXAGESIMAL_PATTERN.exec(text);
  if (!match) throw new ChartFileError('jhd');
  const [, sign, units, minutes = '', fraction = ''] = match;
  const magnitude = Number(units) + Number(`${minutes.padEnd(2, '0')}.${fraction}`) / 60;
  return sign === '-' ? -magnitude : magnitude;
}

/** Lines 13 and 14 hold the town and country, or planets' longitudes in another layout. */
function readPlaceLabel(lines: string[]): string {
  return lines
    .slice(12, 14)
    .filter((line) => /\p{L}/u.test(line) && line !== 'Unknown')
    .join(', ')
    .replaceAll('^', ' ');
}

/** Reads a Jagannatha Hora file, in which eastern offsets and longitudes are negative. */
export function readJhdRow(text: string, fileName: string): SourceRow {
  const lines = text
    .trim()
    .split(/\r\n?|\n/, MAX_LINE_COUNT)
    .map((line) => line.trim());
  if (lines.length < REQUIRED_LINE_COUNT) throw new ChartFileError('jhd');
  const [month, day, year] = lines;
  const [hours, hoursWest, degreesWest, degreesNorth] = lines
    .slice(3, REQUIRED_LINE_COUNT)
    .map(parseSexagesimal);
  const formatHours = (value: number): string => formatSeconds(Math.round(value * secondsInHour));
  const extensions = lines
    .filter((line) => line.startsWith(EXTENSION_PREFIX))
    .map((line) => line.slice(EXTENSION_PREFIX.length).split('='));

  const cells = normalizeCells({
    name: fileName.replace(/\.jhd$/i, ''),
    day,
    month,
    year,
    time: formatHours(hours),
    offset: `${formatHours(Math.abs(hoursWest))}${hoursWest > 0 ? 'W' : 'E'}`,
    longitude: `${Math.abs(degreesWest).toFixed(8)}${degreesWest > 0 ? 'W' : 'E'}`,
    latitude: degreesNorth.toFixed(8),
    place: readPlaceLabel(lines),
    ...Object.fromEntries(extensions),
  });
  return { rowNumber: null, cells };
}
