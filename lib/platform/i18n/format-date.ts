import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import type { LanguagePack, Strings } from '@/content/languages';

export type DateStyle = keyof Strings['common']['datePatterns'];

export interface DateFormats {
  /** Formats `instant` in the device's time zone. */
  formatDeviceTime: (instant: Date, style: DateStyle) => string;
  /** Formats `instant` on a clock `offsetSeconds` east of UTC, whatever the device's time zone. */
  formatTimeAtOffset: (instant: Date, offsetSeconds: number, style: DateStyle) => string;
  /** Formats a `YYYY-MM-DD` date, whatever the device's time zone. */
  formatCalendarDate: (date: string, style: DateStyle) => string;
}

export function createDateFormats({ strings, dateLocale }: LanguagePack): DateFormats {
  const patterns = strings.common.datePatterns;

  function formatDeviceTime(instant: Date, style: DateStyle): string {
    return format(instant, patterns[style], { locale: dateLocale });
  }

  function formatTimeAtOffset(instant: Date, offsetSeconds: number, style: DateStyle): string {
    return formatDeviceTime(new UTCDateMini(instant.getTime() + offsetSeconds * 1000), style);
  }

  function formatCalendarDate(date: string, style: DateStyle): string {
    return formatTimeAtOffset(new Date(date), 0, style);
  }

  return { formatDeviceTime, formatTimeAtOffset, formatCalendarDate };
}
