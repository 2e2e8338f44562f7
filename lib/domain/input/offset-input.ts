import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { normalizeNumericText } from './normalize-input';
import type { ParseResult } from './parse-result';

/** Manila's mean time was almost 16 hours behind UTC until 1845. */
const MAX_OFFSET_HOURS = 16;
const OFFSET_PATTERN = /^([+-]?) ?(\d{1,2})(?: ?:? ?([0-5]\d)(?: ?: ?([0-5]\d))?)?$/;

/** Parses "+5:30", "UTC−08:00" or "+0530" to seconds east of UTC. Empty text gives null. */
export function parseOffsetInput(input: string): ParseResult<number | null> {
  const text = normalizeNumericText(input);
  if (text === '') return { value: null };
  if (/\d[.,]\d/.test(text)) return { error: { code: 'offset.decimal' } };

  const offsetText = text.replace(/^(utc|gmt) ?/, '') || '0';
  const match = OFFSET_PATTERN.exec(offsetText);
  if (!match) return { error: { code: 'offset.unreadable' } };

  const [, sign, hours, minutes = '0', seconds = '0'] = match;
  const magnitude =
    Number(hours) * secondsInHour + Number(minutes) * secondsInMinute + Number(seconds);
  if (magnitude === 0) return { value: 0 };
  // Some astrology programs count west as positive, so an unsigned offset is ambiguous.
  if (sign === '') return { error: { code: 'offset.sign' } };
  if (magnitude > MAX_OFFSET_HOURS * secondsInHour) {
    return { error: { code: 'offset.range', values: { maxHours: MAX_OFFSET_HOURS } } };
  }
  return { value: sign === '-' ? -magnitude : magnitude };
}
