import { monthsInYear } from 'date-fns/constants';
import isEqual from 'fast-deep-equal';

import type { DateParts } from '@/lib/domain/input/date-input';
import { parseSelectableDate } from '@/lib/domain/input/selectable-date';
import type { DateRange } from '@/lib/domain/time/calendar-month';
import { getComingMonths } from '@/lib/domain/time/supported-dates';
import { describeInputError } from '@/lib/features/pickers/input-errors';
import type { Locale } from '@/lib/platform/i18n/locale';
import type { Choices } from '@/lib/platform/settings/choices';

export const PRESET_MONTH_COUNTS = [1, 3, 6, 12];
/** Longer than Chaturmas, so that a first search for a marriage date is rarely empty. */
const DEFAULT_MONTH_COUNT = 6;
const MAX_SEARCH_YEARS = 3;

type RangeResult = { range: DateRange } | { field: keyof DateRange; message: string };

/**
 * A remembered preset starts on `today`. A typed range expires after its last day, but never on
 * the day of its selection, so that past dates can be searched.
 */
export function resolveSearchRange(selection: Choices['muhurtaRange'], today: string): DateRange {
  const defaultRange = getComingMonths(today, DEFAULT_MONTH_COUNT);
  if (!selection) return defaultRange;
  const { selectedOn, ...range } = selection;
  const monthCount = PRESET_MONTH_COUNTS.find((count) =>
    isEqual(range, getComingMonths(selectedOn, count)),
  );
  if (monthCount) return getComingMonths(today, monthCount);
  const isExpired = range.to < today && selectedOn < today;
  return isExpired ? defaultRange : range;
}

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
