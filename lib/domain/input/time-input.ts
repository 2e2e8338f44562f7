import { normalizeTimeText, parseClockReading } from './clock-reading';
import { padTwoDigits } from './normalize-input';
import type { ParseResult } from './parse-result';
import { parseTimeRange } from './time-range-input';

/**
 * Parses a typed time to `HH:mm`, or to `HH:mm:ss` if its seconds are not zero. Without am or pm it
 * is read on the 24-hour clock. Text that can be a range, such as "10-11 pm", is an error.
 */
export function parseTimeInput(input: string): ParseResult<string> {
  if (input.trim() === '') return { error: { code: 'time.empty' } };
  if (parseTimeRange(input)) return { error: { code: 'time.span' } };
  const result = parseClockReading(normalizeTimeText(input));
  if ('error' in result) return result;
  const { hour, minute, second } = result.value;
  const parts = second === 0 ? [hour, minute] : [hour, minute, second];
  return { value: parts.map(padTwoDigits).join(':') };
}
