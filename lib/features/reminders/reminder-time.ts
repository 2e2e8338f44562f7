import { UTCDateMini } from '@date-fns/utc/date/mini';
import { lightFormat } from 'date-fns/lightFormat';

import type { Locale } from '@/lib/platform/i18n/locale';

export type ClockFormat = '12-hour' | '24-hour';

interface TimeParts {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

export interface TimePartOption {
  value: number;
  label: string;
}

/** A day period is AM or PM. */
export const HOURS_PER_DAY_PERIOD = 12;

/** The `B` token of date-fns prints "evening" until midnight, so later times have their own pattern. */
const NIGHT_START_TIME = '21:00';

function formatParts({ hour = 0, minute = 0 }: Partial<TimeParts>, pattern: string): string {
  return lightFormat(new UTCDateMini(1970, 0, 1, hour, minute), pattern);
}

/** `time` is the stored `HH:mm`. */
export function parseReminderTime(time: string): TimeParts {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}

export function serializeReminderTime(parts: TimeParts): string {
  return formatParts(parts, 'HH:mm');
}

export function formatReminderTime(time: string, clockFormat: ClockFormat, locale: Locale): string {
  const twelveHourStyle = time < NIGHT_START_TIME ? 'twelveHourTime' : 'twelveHourNightTime';
  const style = clockFormat === '24-hour' ? 'time' : twelveHourStyle;
  return locale.formatTimeAtOffset(new Date(`1970-01-01T${time}Z`), 0, style);
}

export function getDayPeriodStart(hour: number): number {
  return hour < HOURS_PER_DAY_PERIOD ? 0 : HOURS_PER_DAY_PERIOD;
}

/** A 12-hour clock lists only the hours in the day period of `selectedHour`. */
export function listHourOptions(clockFormat: ClockFormat, selectedHour: number): TimePartOption[] {
  const pattern = clockFormat === '24-hour' ? 'HH' : 'h';
  const options = Array.from({ length: 24 }, (_, hour) => ({
    value: hour,
    label: formatParts({ hour }, pattern),
  }));
  if (clockFormat === '24-hour') return options;
  const startHour = getDayPeriodStart(selectedHour);
  return options.slice(startHour, startHour + HOURS_PER_DAY_PERIOD);
}

export function listMinuteOptions(): TimePartOption[] {
  return Array.from({ length: 60 }, (_, minute) => ({
    value: minute,
    label: formatParts({ minute }, 'mm'),
  }));
}
