import type { UtcOffset } from '@/lib/domain/zones';
import { formatCalendarDate } from '@/lib/platform/i18n/format-date';
import { describeUtcOffset, formatCoordinates } from '@/lib/platform/i18n/format-place';
import { i18n } from '@/lib/platform/i18n/i18n';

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

function describeBirthTime({ birthTime, timeToleranceMin }: ParsedBirth['fields']): string {
  if (birthTime === null) return i18n.t('profiles:echo.unknownTime');
  const [hour, minute] = birthTime.split(':');
  const time = i18n.t(`profiles:echo.periods.${getDayPeriod(birthTime)}`, {
    clock: `${Number(hour) % 12 || 12}:${minute}`,
  });
  if (timeToleranceMin === null) return time;
  return i18n.t('profiles:echo.approximateTime', { time, minutes: timeToleranceMin });
}

/** For example "Friday 15 June 1990, 6:30 in the morning, UTC+05:30 · 28°37′N 77°13′E". */
export function describeBirthInWords(fields: ParsedBirth['fields'], offset: UtcOffset): string {
  return i18n.t('profiles:echo.sentence', {
    date: formatCalendarDate(fields.birthDate, 'full'),
    time: describeBirthTime(fields),
    offset: describeUtcOffset(offset),
    coordinates: formatCoordinates(fields.latitude, fields.longitude),
  });
}
