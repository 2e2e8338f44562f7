import type { ValueRange } from '@/lib/domain/astrology';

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
