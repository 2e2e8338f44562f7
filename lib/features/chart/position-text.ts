import type { LongitudeRange, ZodiacPosition } from '@/lib/domain/astrology';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

/** For example "14°20′ Gemini". */
export function formatPosition(
  { degree, sign }: ZodiacPosition,
  { t, names }: Locale,
  precision?: 'second',
): string {
  return t('chart:details.degreeInSign', {
    degree: formatDegree(degree, precision),
    sign: names.getSignName(sign),
  });
}

/** For example "Swati, pada 4". */
export function formatNakshatraPada(
  { nakshatra, pada }: Pick<ZodiacPosition, 'nakshatra' | 'pada'>,
  { t, names }: Locale,
): string {
  return t('chart:details.nakshatraPada', { nakshatra: names.getNakshatraName(nakshatra), pada });
}

function isWithinOneSign({ start, length }: LongitudeRange): boolean {
  return start.degree + length < 30;
}

/** To the minute. It names signs only when the range leaves one. */
export function formatDegreeRange(range: LongitudeRange, locale: Locale): string {
  const { start, end, length } = range;
  if (length >= 360) return locale.t('chart:details.anyDegree');
  if (!isWithinOneSign(range)) {
    return formatTextRange(formatPosition(start, locale), formatPosition(end, locale), locale);
  }
  const bounds = { start: formatDegree(start.degree), end: formatDegree(end.degree) };
  return bounds.start === bounds.end ? bounds.start : locale.t('chart:details.degreeRange', bounds);
}

/** For example "12°10′–16°20′ Gemini", or "14°20′33″ Gemini" for a range without length. */
export function formatPositionRange(range: LongitudeRange, locale: Locale): string {
  if (range.length === 0) return formatPosition(range.start, locale, 'second');
  const degree = formatDegreeRange(range, locale);
  if (!isWithinOneSign(range)) return degree;
  const sign = locale.names.getSignName(range.start.sign);
  return locale.t('chart:details.degreeInSign', { degree, sign });
}
