import { normalizeCells } from '../cells/normalize-cells';
import { MAX_BIRTH_COUNT } from '../limits';
import { ChartFileError } from '../problems';
import type { SourceRow } from '../types';

export const AAF_RECORD_PATTERN = /^[ \t]*#A93:/im;

/** "*" marks an unknown value. */
function splitFields(chunk: string): string[] {
  return chunk.split(',').map((field) => field.trim().replace(/^\*$/, ''));
}

function readRecord(record: string, rowNumber: number): SourceRow {
  const [personChunk, ...chunks] = record.split(/^[ \t]*#/m);
  const findChunk = (id: string): string =>
    chunks.find((chunk) => chunk.toUpperCase().startsWith(id))?.slice(id.length) ?? '';
  const [surname, givenName = '', , date = '', time, ...placeParts] = splitFields(personChunk);
  const [julianDay, latitude, longitude, offset, timeType = ''] = splitFields(findChunk('B93:'));

  const cells = normalizeCells({
    name: `${givenName} ${surname}`,
    // AAF dates are always day first. With the year first, they cannot be read in another order.
    date: date.replace(/^(\d+)\. ?(\d+)\. ?(\d{4})[gj]?$/i, '$3-$2-$1'),
    time,
    place: placeParts.filter(Boolean).join(', '),
    latitude,
    longitude,
    note: findChunk('COM:'),
    ...(timeType.toUpperCase() === 'L' ? { offset: 'LMT' } : { offset, daylight: timeType }),
  });
  const calendar = /j$/i.test(date) ? 'julian' : 'gregorian';
  return { rowNumber, cells, calendar, julianDay: Number(julianDay) || undefined };
}

export function readAafRows(text: string): SourceRow[] {
  const [, ...records] = text.split(AAF_RECORD_PATTERN);
  if (records.length > MAX_BIRTH_COUNT) throw new ChartFileError('tooManyBirths');
  return records.map((record, index) => readRecord(record, index + 1));
}
