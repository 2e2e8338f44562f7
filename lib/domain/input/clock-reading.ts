import type { ParseResult } from './parse-result';

const MERIDIEM_PATTERN = / ?([ap])\.? ?(?:m\.?)?$/;
/** Birth records often give "0630 hrs". */
const HOURS_SUFFIX_PATTERN = / ?(?:h|hrs?\.?|hours)$/;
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

/** Parses one time of day from the output of `normalizeNumericText`. */
export function parseClockReading(normalizedText: string): ParseResult<ClockReading> {
  const text = normalizedText.replace(HOURS_SUFFIX_PATTERN, '');
  if (/^(12(:00)? ?)?noon$/.test(text)) return parseClockReading('12 pm');
  if (/midnight|^24[:.]?00$/.test(text)) return { error: { code: 'time.midnight' } };

  const meridiem = MERIDIEM_PATTERN.exec(text)?.[1];
  const digits = text.replace(MERIDIEM_PATTERN, '');
  const match = COMPACT_PATTERN.exec(digits) ?? SEPARATED_PATTERN.exec(digits);
  if (!match) return { error: { code: 'time.unreadable' } };

  const [, hourText, minuteText = '', secondText = ''] = match;
  const [hour, minute, second] = [hourText, minuteText, secondText].map(Number);
  if (hour > 23 || minute > 59 || second > 59) return { error: { code: 'time.range' } };
  if (minuteText === '' && !meridiem) return { error: { code: 'time.hourOnly' } };
  if (minuteText.length === 1) return { error: { code: 'time.shortMinutes' } };
  if ((meridiem === 'a' && hour > 12) || (meridiem === 'p' && hour === 0)) {
    return { error: { code: 'time.meridiem', values: { hour, meridiem: `${meridiem}m` } } };
  }

  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return { value: { hour: hourOfDay, minute, second, hasMeridiem: meridiem !== undefined } };
}
