import { normalizeNumericText, padTwoDigits } from './normalize-input';
import type { ParseResult } from './parse-result';

const MERIDIEM_PATTERN = / ?([ap])\.? ?(?:m\.?)?$/;
/** Birth records often give "0630 hrs". */
const HOURS_SUFFIX_PATTERN = / ?(?:h|hrs?\.?|hours)$/;
/** "630" and "0630". */
const COMPACT_PATTERN = /^(\d{1,2})(\d{2})$/;
/** "6", "6:30", "6.30", "6h30", "6-30", "6 30" and "6:30:00". */
const SEPARATED_PATTERN = /^(\d{1,2})(?: ?[:.,h -] ?(\d{1,2})(?:[:.](\d{2}))?)?$/;

/** Parses a typed time to `HH:mm`. Without am or pm it is read on the 24-hour clock. */
export function parseTimeInput(input: string): ParseResult<string> {
  if (input.trim() === '') return { error: { code: 'time.empty' } };
  const text = normalizeNumericText(input).replace(HOURS_SUFFIX_PATTERN, '');
  if (/^(12(:00)? ?)?noon$/.test(text)) return { value: '12:00' };
  if (/midnight|^24[:.]?00$/.test(text)) return { error: { code: 'time.midnight' } };

  const meridiem = MERIDIEM_PATTERN.exec(text)?.[1];
  const digits = text.replace(MERIDIEM_PATTERN, '');
  const match = COMPACT_PATTERN.exec(digits) ?? SEPARATED_PATTERN.exec(digits);
  if (!match) return { error: { code: 'time.unreadable' } };

  const [, hourText, minuteText = '', secondText = '00'] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour > 23 || minute > 59) return { error: { code: 'time.range' } };
  if (minuteText === '' && !meridiem) return { error: { code: 'time.hourOnly' } };
  if (minuteText.length === 1) return { error: { code: 'time.shortMinutes' } };
  if (secondText !== '00') return { error: { code: 'time.seconds' } };
  if ((meridiem === 'a' && hour > 12) || (meridiem === 'p' && hour === 0)) {
    return { error: { code: 'time.meridiem', values: { hour, meridiem: `${meridiem}m` } } };
  }

  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return { value: `${padTwoDigits(hourOfDay)}:${padTwoDigits(minute)}` };
}
