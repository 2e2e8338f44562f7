import type { ValueRange } from '@/lib/domain/astrology';
import type { TimeSpan } from '@/lib/domain/time/time-span';

import type { DateStyle } from './format-date';
import type { Locale } from './locale';

/** "start – end", or a single value when the two read the same. */
export function formatTextRange(start: string, end: string, { t }: Locale): string {
  return start === end ? start : t('chart:range', { start, end });
}

export function formatValueRange(
  { min, max }: ValueRange,
  formatBound: (bound: number) => string,
  locale: Locale,
): string {
  return formatTextRange(formatBound(min), formatBound(max), locale);
}

/** On the device's clock. */
export function formatTimeSpan({ from, to }: TimeSpan, style: DateStyle, locale: Locale): string {
  return formatTextRange(
    locale.formatDeviceTime(from, style),
    locale.formatDeviceTime(to, style),
    locale,
  );
}
