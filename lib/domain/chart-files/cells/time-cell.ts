import { secondsInDay, secondsInHour } from 'date-fns/constants';

import { MAX_TOLERANCE_MINUTES, MIN_TOLERANCE_MINUTES } from '@/lib/contract/limits';
import { padTwoDigits } from '@/lib/domain/input/normalize-input';
import { getParsedValue } from '@/lib/domain/input/parse-result';
import { parseTimeInput } from '@/lib/domain/input/time-input';

import { ChartFileError } from '../problems';

/** Formats a whole, non-negative number of seconds as `HH:mm:ss`. */
export function formatSeconds(seconds: number): string {
  const parts = [Math.floor(seconds / secondsInHour), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map(padTwoDigits).join(':');
}

/** Parses normalised text to `HH:mm:ss`: what the editor accepts, or a spreadsheet's day fraction. */
export function parseTimeCell(text: string): string {
  const fractionDigits = /^0[.,](\d+)$/.exec(text)?.[1];
  // "0.25" can be 00:25 or a quarter of a day.
  if (fractionDigits && fractionDigits.length <= 2) throw new ChartFileError('time', text);
  const clockText = fractionDigits
    ? formatSeconds(Math.round(Number(`0.${fractionDigits}`) * secondsInDay))
    : text.replace(/^1899-12-3[01][ t]/, '').replace(/(:\d\d:\d\d)[.,]\d+/, '$1');
  const time = getParsedValue(parseTimeInput(clockText));
  if (time === null) throw new ChartFileError('time', text);
  return time.length === 'HH:mm'.length ? `${time}:00` : time;
}

/** Minutes on either side of the birth time. Null for an exact time. */
export function parseToleranceCell(text = '0'): number | null {
  const minutes = Number(text.replace('±', ''));
  if (minutes === 0) return null;
  const isInRange = minutes >= MIN_TOLERANCE_MINUTES && minutes <= MAX_TOLERANCE_MINUTES;
  if (!isInRange || !Number.isInteger(minutes)) throw new ChartFileError('tolerance', text);
  return minutes;
}
