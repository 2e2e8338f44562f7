import { isCalendarAmbiguous, splitDate } from '@/lib/domain/input/date-input';
import type { UtcOffset } from '@/lib/domain/zones';
import {
  describePossibleOffsets,
  describeUtcOffset,
  formatCoordinates,
} from '@/lib/platform/i18n/format-place';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { ParsedBirth } from './birth-schema';
import { formatBirthTime } from './birth-time';

type DayPeriod =
  | 'midnight'
  | 'afterMidnight'
  | 'beforeDawn'
  | 'morning'
  | 'noon'
  | 'afternoon'
  | 'evening'
  | 'night';

function getDayPeriod(time: string): DayPeriod {
  if (time === '00:00') return 'midnight';
  if (time < '01:00') return 'afterMidnight';
  if (time < '04:00') return 'beforeDawn';
  if (time < '12:00') return 'morning';
  if (time === '12:00') return 'noon';
  if (time < '17:00') return 'afternoon';
  return time < '21:00' ? 'evening' : 'night';
}

function describeBirthDate(birthDate: string, { t, formatCalendarDate }: Locale): string {
  const date = formatCalendarDate(birthDate, 'full');
  return isCalendarAmbiguous(splitDate(birthDate))
    ? t('profiles:echo.gregorianDate', { date })
    : date;
}

function describeBirthTime(fields: ParsedBirth['fields'], { t }: Locale): string {
  const clockTime = formatBirthTime(fields);
  if (clockTime === null) return t('profiles:echo.unknownTime');
  const [hour, ...smallerUnits] = clockTime.split(':');
  const time = t(`profiles:echo.periods.${getDayPeriod(clockTime)}`, {
    clock: [Number(hour) % 12 || 12, ...smallerUnits].join(':'),
  });
  if (fields.timeToleranceMin === null) return time;
  return t('profiles:echo.approximateTime', { time, minutes: fields.timeToleranceMin });
}

/** For example "Friday 15 June 1990, 6:30 in the morning, UTC+05:30 · Delhi · 28°37′N 77°13′E". */
export function describeBirthInWords(
  fields: ParsedBirth['fields'],
  offset: UtcOffset,
  locale: Locale,
): string {
  return locale.t(
    fields.placeLabel ? 'profiles:echo.sentenceWithPlace' : 'profiles:echo.sentence',
    {
      date: describeBirthDate(fields.birthDate, locale),
      time: describeBirthTime(fields, locale),
      offset: fields.possibleOffsetsSec
        ? describePossibleOffsets(fields.possibleOffsetsSec, locale)
        : describeUtcOffset(offset, locale),
      place: fields.placeLabel,
      coordinates: formatCoordinates(fields.latitude, fields.longitude, locale),
    },
  );
}
