import type { CalculationOptions } from '@/lib/domain/astrology';
import type { EditorialReading, ReadingKey } from '@/lib/domain/readings';
import { getPeriodDates } from '@/lib/domain/readings/period-span';
import { NOON } from '@/lib/domain/time/local-clock';
import { describeMethod } from '@/lib/features/chart/describe-method';
import type { Locale } from '@/lib/platform/i18n/locale';

export function formatReadingDates(
  { period, date }: ReadingKey,
  { t, formatCalendarDate }: Locale,
): string {
  if (period === 'day') return formatCalendarDate(date, 'full');
  if (period === 'month') return formatCalendarDate(date, 'monthYear');
  const { firstDate, lastDate } = getPeriodDates(period, date);
  return t('horoscope:weekRange', {
    start: formatCalendarDate(firstDate, 'dayMonth'),
    end: formatCalendarDate(lastDate, 'medium'),
  });
}

/** For example "Taurus, January 2027". */
export function formatReadingTitle(readingKey: ReadingKey, locale: Locale): string {
  return locale.t('horoscope:readingTitle', {
    sign: locale.names.getSignName(readingKey.sign),
    dates: formatReadingDates(readingKey, locale),
  });
}

/** States the origin of the houses, the clock, the ayanamsa and the node. */
export function describeReadingBasis(
  { sign, period }: EditorialReading,
  options: CalculationOptions,
  locale: Locale,
): string {
  return locale.t(period === 'day' ? 'horoscope:factors.dayBasis' : 'horoscope:factors.basis', {
    sign: locale.names.getSignName(sign),
    time: NOON,
    method: describeMethod(options, locale),
  });
}

/** The reading followed by its Lucky Guide, as plain text. */
export function formatSavedReading(reading: EditorialReading, { t, names }: Locale): string {
  const { headline, text, luckyIntention, luckyColor, prompt } = reading;
  const sign = names.getSignName(reading.sign);
  return t('horoscope:savedText', { headline, text, luckyIntention, luckyColor, prompt, sign });
}
