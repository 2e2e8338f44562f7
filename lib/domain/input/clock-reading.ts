import { getHourOfDay, splitDayPeriod } from './day-period';
import { normalizeNumericText } from './normalize-input';
import type { ParseResult } from './parse-result';

/** Hindi words that add nothing to the digits, as in "शाम को 6 बजे". */
const FILLER_PATTERN = / ?(?:बजे|मिनट|को|में|के बीच|तक)/g;
/** Birth records often give "0630 hrs". */
const HOURS_SUFFIX_PATTERN = / ?(?:h|hrs?\.?|hours)$/;
const MIDNIGHT_PATTERN = /midnight|आधी रात|मध्य ?रात्रि|^रात 12$|^24[:.]?00$/;
/** "630" and "0630". */
const COMPACT_PATTERN = /^(\d{1,2})(\d{2})$/;
/** "6", "6:30", "6.30", "6h30", "6-30", "6 30" and "6:30:45". */
const SEPARATED_PATTERN = /^(\d{1,2})(?: ?[:.,h -] ?(\d{1,2})(?:[:.](\d{2}))?)?$/;

export interface ClockReading {
  /** From 0 to 23. */
  hour: number;
  minute: number;
  second: number;
  hasMeridiem: boolean;
}

/** Also rewrites "6 बजकर 5 मिनट" as "6:05". */
export function normalizeTimeText(text: string): string {
  return normalizeNumericText(text)
    .replace(/ ?बजकर ?(\d+)/g, (_match, minutes: string) => `:${minutes.padStart(2, '0')}`)
    .replace(FILLER_PATTERN, '');
}

/** Parses one time of day from the output of `normalizeTimeText`. */
export function parseClockReading(normalizedText: string): ParseResult<ClockReading> {
  const text = normalizedText.replace(HOURS_SUFFIX_PATTERN, '');
  if (/^(12(:00)? ?)?noon$/.test(text)) return parseClockReading('12 pm');
  if (MIDNIGHT_PATTERN.test(text)) return { error: { code: 'time.midnight' } };

  const { digits, period } = splitDayPeriod(text);
  const match = COMPACT_PATTERN.exec(digits) ?? SEPARATED_PATTERN.exec(digits);
  if (!match) return { error: { code: 'time.unreadable' } };

  const [, hourText, minuteText = '', secondText = ''] = match;
  const [hour, minute, second] = [hourText, minuteText, secondText].map(Number);
  if (hour > 23 || minute > 59 || second > 59) return { error: { code: 'time.range' } };
  if (minuteText === '' && !period) return { error: { code: 'time.hourOnly' } };
  if (minuteText.length === 1) return { error: { code: 'time.shortMinutes' } };

  const hourOfDay = period ? getHourOfDay(hour, period) : hour;
  const is24HourReading = hour === 0 || hour > 12;
  if (period && is24HourReading && hourOfDay !== hour) {
    return { error: { code: 'time.meridiem', values: { hour, meridiem: period.name } } };
  }
  return { value: { hour: hourOfDay, minute, second, hasMeridiem: period !== undefined } };
}
