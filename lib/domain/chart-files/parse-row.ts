import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { MAX_BIRTH_DATE, MIN_BIRTH_DATE } from '@/lib/contract/records';
import { getBirthLocalTime } from '@/lib/domain/time/local-time';
import type { Zones } from '@/lib/domain/zones';

import { parseOffsetCells } from './cells/offset-cells';
import { parsePlaceCells } from './cells/place-cells';
import { parseTextCells } from './cells/text-cells';
import { parseToleranceCell } from './cells/time-cell';
import { parseTimestampCells } from './cells/timestamp-cells';
import { MAX_VALUE_LENGTH } from './limits';
import { ChartFileError, convertToProblem, type ChartFileProblem } from './problems';
import { resolveClock } from './resolve-clock';
import type { FileBirth, ParseOptions, SourceRow } from './types';

const UNIX_EPOCH_JULIAN_DAY = 2_440_587.5;
/** For a time that is marked as approximate, in a row without a tolerance. */
const ASSUMED_TOLERANCE_MINUTES = '30';

function checkRowShape({ cells, hasExtraCells }: SourceRow): void {
  if (hasExtraCells) throw new ChartFileError('extraCells');
  const { name, place, group, note, ...values } = cells;
  if (Object.values(values).some((text) => text.length > MAX_VALUE_LENGTH)) {
    throw new ChartFileError('longValue');
  }
}

function isJulianDayDifferent(julianDay: number, timestamp: number): boolean {
  const statedTimestamp = (julianDay - UNIX_EPOCH_JULIAN_DAY) * millisecondsInDay;
  return Math.abs(statedTimestamp - timestamp) > millisecondsInMinute;
}

function parseBirth(row: SourceRow, options: ParseOptions, zones: Zones): FileBirth {
  checkRowShape(row);
  const { cells, rowNumber, julianDay } = row;
  const texts = parseTextCells(cells);
  const { date, time, offsetText, warnings } = parseTimestampCells(row, options.dateOrder);
  if (date < MIN_BIRTH_DATE || date > MAX_BIRTH_DATE) throw new ChartFileError('dateRange', date);
  const toleranceText = warnings.includes('approximateTime')
    ? ASSUMED_TOLERANCE_MINUTES
    : cells.tolerance;
  const toleranceMinutes = time === null ? null : parseToleranceCell(toleranceText);

  const place = parsePlaceCells(cells, texts.placeLabel, options.places);
  const statedClock = parseOffsetCells({ offset: offsetText, ...cells }, place.longitude, zones);
  const local = getBirthLocalTime(date, time && time.slice(0, 5));
  const clock = resolveClock({ local, place, clock: statedClock }, options, zones);
  const [offsetSeconds] = clock.possibleOffsets;
  const timestamp = Date.parse(`${date}T${time ?? '00:00:00'}Z`) - offsetSeconds * 1000;
  if (options.now && timestamp > options.now.getTime()) throw new ChartFileError('dateRange', date);

  const { latitude, placeLabel, isPositionApproximate } = place;
  if (time && julianDay && isJulianDayDifferent(julianDay, timestamp)) warnings.push('julianDay');
  if (zones.isRemotePosition(place)) warnings.push('doubtfulPosition');
  return {
    ...texts,
    ...clock,
    rowNumber,
    date,
    time,
    toleranceMinutes,
    offsetSeconds,
    latitude,
    placeLabel,
    isPositionApproximate,
    warnings: [...warnings, ...texts.warnings],
  };
}

export function parseRow(
  row: SourceRow,
  options: ParseOptions,
  zones: Zones,
): FileBirth | ChartFileProblem {
  try {
    return parseBirth(row, options, zones);
  } catch (error) {
    return convertToProblem(error, row.rowNumber, row.cells.name);
  }
}
