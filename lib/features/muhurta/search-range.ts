import { monthsInYear } from 'date-fns/constants';

import type { DateParts } from '@/lib/domain/input/date-input';
import { parseSelectableDate } from '@/lib/domain/input/selectable-date';
import type { DateRange } from '@/lib/domain/time/calendar-month';
import { getComingMonths } from '@/lib/domain/time/supported-dates';
import { describeInputError } from '@/lib/features/pickers/input-errors';
import type { Locale } from '@/lib/platform/i18n/locale';

const MAX_SEARCH_YEARS = 3;

type RangeResult = { range: DateRange } | { field: keyof DateRange; message: string };

export function parseSearchRange(
  parts: Record<keyof DateRange, DateParts>,
  locale: Locale,
): RangeResult {
  const { t } = locale;
  const from = parseSelectableDate(parts.from);
  const to = parseSelectableDate(parts.to);
  if ('error' in from) return { field: 'from', message: describeInputError(from.error, locale) };
  if ('error' in to) return { field: 'to', message: describeInputError(to.error, locale) };
  if (to.value < from.value) return { field: 'to', message: t('muhurta:range.reversed') };
  if (to.value > getComingMonths(from.value, MAX_SEARCH_YEARS * monthsInYear).to) {
    return { field: 'to', message: t('muhurta:range.tooLong', { yearCount: MAX_SEARCH_YEARS }) };
  }
  return { range: { from: from.value, to: to.value } };
}
