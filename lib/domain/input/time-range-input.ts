import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { normalizeTimeText, parseClockReading } from './clock-reading';
import { padTwoDigits } from './normalize-input';

const RANGE_PATTERN = /^(?:between |from )?(.+?) ?(?:[-~/]|to|and|or|से|और|या) ?(.+)$/;
/** After the hyphen of "6-00" or "6-15 pm" stand minutes, not an hour. */
const MINUTES_PATTERN = /^00$|^(00|1[3-9]|2\d) ?[ap]/;
const HOUR_ONLY_PATTERN = /^\d{1,2}$/;
const MINUTES_IN_HALF_DAY = minutesInDay / 2;
const MAX_RANGE_LENGTH = 60;

export interface TimeRange {
  /** The middle of the range, as `HH:mm`. */
  time: string;
  /** The distance from `time` to the further end. */
  toleranceMinutes: number;
  crossesMidnight: boolean;
}

/** The minutes of the day that one end can mean: two for an hour up to 12 without am or pm. */
function listEndMinutes(text: string): number[] {
  const result = parseClockReading(HOUR_ONLY_PATTERN.test(text) ? `${text}:00` : text);
  if ('error' in result) return result.error.code === 'time.midnight' ? [0] : [];
  const { hour, minute, hasMeridiem } = result.value;
  const minuteOfDay = hour * minutesInHour + minute;
  if (hasMeridiem || hour === 0 || hour > 12) return [minuteOfDay];
  return [minuteOfDay, (minuteOfDay + MINUTES_IN_HALF_DAY) % minutesInDay];
}

/**
 * Parses "10-11 pm", "11 to 1 pm" or "between 6:30 and 7". Of the possible readings it takes the
 * shortest, and then the one on the 24-hour clock. Null for text that is not a range.
 */
export function parseTimeRange(input: string): TimeRange | null {
  const match = input.length <= MAX_RANGE_LENGTH && RANGE_PATTERN.exec(normalizeTimeText(input));
  if (!match || MINUTES_PATTERN.test(match[2])) return null;
  const [range] = listEndMinutes(match[1])
    .flatMap((start) =>
      listEndMinutes(match[2]).map((end) => ({
        start,
        length: (end - start + minutesInDay) % minutesInDay,
      })),
    )
    .sort((first, second) => first.length - second.length);
  if (!range) return null;

  const middle = (range.start + Math.floor(range.length / 2)) % minutesInDay;
  return {
    time: [Math.floor(middle / minutesInHour), middle % minutesInHour].map(padTwoDigits).join(':'),
    toleranceMinutes: Math.ceil(range.length / 2),
    crossesMidnight: range.start + range.length > minutesInDay,
  };
}
