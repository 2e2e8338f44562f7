import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import type { ENGLISH_STRINGS } from '@/content/en/strings';

import { i18n } from './i18n';

export type DateStyle = keyof typeof ENGLISH_STRINGS.common.datePatterns;

/** Formats `instant` in the device's time zone. */
export function formatDeviceTime(instant: Date, style: DateStyle): string {
  return format(instant, i18n.t(`datePatterns.${style}`));
}

/** Formats `instant` on a clock `offsetSeconds` east of UTC, whatever the device's time zone. */
export function formatTimeAtOffset(instant: Date, offsetSeconds: number, style: DateStyle): string {
  return formatDeviceTime(new UTCDateMini(instant.getTime() + offsetSeconds * 1000), style);
}

/** Formats a `YYYY-MM-DD` date, whatever the device's time zone. */
export function formatCalendarDate(date: string, style: DateStyle): string {
  return formatTimeAtOffset(new Date(date), 0, style);
}
