import type { UtcOffset } from '@/lib/domain/zones';
import { describeUtcOffset, formatCoordinates } from '@/lib/platform/i18n/format-place';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { ParsedBirth } from './birth-schema';

type DayPeriod =
  'midnight' | 'afterMidnight' | 'morning' | 'noon' | 'afternoon' | 'evening' | 'night';

function getDayPeriod(time: string): DayPeriod {
  if (time === '00:00') return 'midnight';
  if (time < '01:00') return 'afterMidnight';
  if (time < '12:00') return 'morning';
  if (time === '12:00') return 'noon';
  if (time < '17:00') return 'afternoon';
  return time < '21:00' ? 'evening' : 'night';
}

function describeBirthTime(
  { birthTime, timeToleranceMin }: ParsedBirth['fields'],
  { t }: Locale,
): string {
  if (birthTime === null) return t('profiles:echo.unknownTime');
  const [hour, minute] = birthTime.split(':');
  const time = t(`profiles:echo.periods.${getDayPeriod(birthTime)}`, {
    clock: `${Number(hour) % 12 || 12}:${minute}`,
  });
  if (timeToleranceMin === null) return time;
  return t('profiles:echo.approximateTime', { time, minutes: timeToleranceMin });
}

/** For example "Friday 15 June 1990, 6:30 in the morning, UTC+05:30 · 28°37′N 77°13′E". */
export function describeBirthInWords(
  fields: ParsedBirth['fields'],
  offset: UtcOffset,
  locale: Locale,
): string {
  return locale.t('profiles:echo.sentence', {
    date: locale.formatCalendarDate(fields.birthDate, 'full'),
    time: describeBirthTime(fields, locale),
    offset: describeUtcOffset(offset, locale),
    coordinates: formatCoordinates(fields.latitude, fields.longitude, locale),
  });
}
