import { ChartFileError } from '../problems';
import type { BirthWarning, Cells, DateOrder, SourceRow } from '../types';

import { isSerialDate, parseDateCell } from './date-cell';
import { parseTimeCell } from './time-cell';

const HINDI_WORD = /[\u0900-\u097f]+/.source;
const CLOCK = /\d\d?:[\d:.]+(?: ?[ap]\.?m\.?)?/.source;
/** "6:30 pm" or "शाम 6:30 बजे". */
const TIME = `(?:${HINDI_WORD} )*${CLOCK}(?: ${HINDI_WORD})*`;
/** A date, a time and possibly an offset, as in "1990-06-15t06:30:00+05:30". */
const TIMESTAMP_PATTERN = new RegExp(`^(.*?\\d)(?:t|,? (?:at )?)(${TIME}) ?(.+)?$`);
const SERIAL_TIMESTAMP_PATTERN = /^(\d{5})[.,](\d+)$/;
const APPROXIMATE_MARK_PATTERN = /\(?(?:~|लगभग|करीब|about|around|approx(?:imate(?:ly)?)?\.?)\)?/;
const IST_SUFFIX_PATTERN = /\(?(ist)\)?$/;

/** Separates a time and an offset that the date's cell also holds. */
export function splitDateCell({ date, day, month, year }: Cells): Cells & { date: string } {
  if (!date) return { date: [year, month, day].filter(Boolean).join('-') };
  const serial = SERIAL_TIMESTAMP_PATTERN.exec(date);
  // With three digits, `parseTimeCell` reads the text as a fraction of a day.
  if (serial) return { date: serial[1], time: `0.${serial[2].padEnd(3, '0')}` };
  const timestamp = TIMESTAMP_PATTERN.exec(date);
  return timestamp ? { date: timestamp[1], time: timestamp[2], offset: timestamp[3] } : { date };
}

/** Beside columns for the hour and minute, `time` holds only "am" or "pm". */
function joinTimeCells({ time = '', hour, minute = '', second = '0' }: Cells): string {
  if (!hour) return time;
  if (hour.includes(':') && !minute) return `${hour} ${time}`.trim();
  return `${hour}:${minute && minute.padStart(2, '0')}:${second.padStart(2, '0')} ${time}`.trim();
}

/** Separates the annotations of "approx. 6:30 am ist". */
function splitTimeText(text: string): {
  clockText: string;
  offsetText?: string;
  isApproximate: boolean;
} {
  const exactText = text.replace(APPROXIMATE_MARK_PATTERN, '').trim();
  return {
    clockText: exactText.replace(IST_SUFFIX_PATTERN, '').trim(),
    offsetText: IST_SUFFIX_PATTERN.exec(exactText)?.[1],
    isApproximate: exactText !== text,
  };
}

interface Timestamp {
  date: string;
  time: string | null;
  /** The offset in the date's or the time's cell. */
  offsetText?: string;
  warnings: BirthWarning[];
}

export function parseTimestampCells(row: SourceRow, dateOrder?: DateOrder): Timestamp {
  const dateCell = splitDateCell(row.cells);
  const date = parseDateCell(dateCell.date, row.dateOrder ?? dateOrder, row.calendar);
  const { clockText, offsetText, isApproximate } = splitTimeText(joinTimeCells(row.cells));
  const time = clockText ? parseTimeCell(clockText) : null;
  const warnings: BirthWarning[] = [];
  if (time && isApproximate && !row.cells.tolerance) warnings.push('approximateTime');
  if (isSerialDate(dateCell.date)) warnings.push('serialDate');
  if (row.calendar === 'julian') warnings.push('oldStyle');
  if (!dateCell.time) return { date, time, offsetText, warnings };

  const embeddedTime = parseTimeCell(dateCell.time);
  // Spreadsheets append midnight to a date that has no time.
  if (embeddedTime === '00:00:00') {
    return { date, time, offsetText, warnings: time ? warnings : [...warnings, 'midnight'] };
  }
  if (time && time !== embeddedTime) throw new ChartFileError('date', row.cells.date);
  return { date, time: embeddedTime, offsetText: dateCell.offset, warnings };
}
