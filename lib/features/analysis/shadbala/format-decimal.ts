import type { ValueRange } from '@/lib/domain/astrology';
import type { Locale } from '@/lib/platform/i18n/locale';

function formatDecimal(value: number, digits: number): string {
  const magnitude = Math.abs(value).toFixed(digits);
  return value < 0 && Number(magnitude) > 0 ? `−${magnitude}` : magnitude;
}

/** For example "−3.5 to 2.0". A dash between the bounds would read as a minus sign. */
export function formatDecimalRange(
  { min, max }: Pick<ValueRange, 'min' | 'max'>,
  digits: number,
  { t }: Locale,
): string {
  const [start, end] = [formatDecimal(min, digits), formatDecimal(max, digits)];
  return start === end ? start : t('study:shadbala.range', { start, end });
}
