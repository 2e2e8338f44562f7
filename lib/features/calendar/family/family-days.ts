import { addDays } from 'date-fns/addDays';

import { findAnniversary, type AnniversaryOccurrence } from '@/lib/domain/calendar/anniversaries';
import { listLunarMonths } from '@/lib/domain/calendar/lunar-months';
import type { PlaceCalendar } from '@/lib/domain/calendar/place-calendar';
import type { DateRange } from '@/lib/domain/time/calendar-month';

import type { FamilyDate } from './family-date';

/** The day on which one candidate of a family date falls in one year. */
export interface FamilyDay extends AnniversaryOccurrence {
  /** Unique, and unchanged by an edit or an import of the record, or by a change of place. */
  key: string;
  date: string;
  familyDate: FamilyDate;
  candidateIndex: number;
}

/** A month's first or last tithi can be kept on a date just outside the month. */
const MONTH_MARGIN_DAYS = 2;

/** An import replaces `id` but keeps `createdAt`, which only a conflict copy shares. */
function getRecordKey({ id, createdAt }: FamilyDate, familyDates: readonly FamilyDate[]): string {
  const hasCopy = familyDates.some((other) => other.createdAt === createdAt && other.id !== id);
  return hasCopy ? id : `family-${Date.parse(createdAt)}`;
}

/** In date order. */
export function listFamilyDays(
  familyDates: readonly FamilyDate[],
  { from, to }: DateRange,
  calendar: PlaceCalendar,
): FamilyDay[] {
  if (familyDates.length === 0) return [];
  const span = calendar.getCivilSpan(from, to);
  const months = listLunarMonths(
    { from: addDays(span.from, -MONTH_MARGIN_DAYS), to: addDays(span.to, MONTH_MARGIN_DAYS) },
    calendar.luminaries,
  );
  const listDaysOf = (familyDate: FamilyDate): FamilyDay[] => {
    const isShraddha = familyDate.occasion === 'shraddha';
    return familyDate.candidates.flatMap((candidate, candidateIndex) =>
      months
        .flatMap((month) => findAnniversary(candidate, { isShraddha }, month, calendar) ?? [])
        .map((occurrence) => ({
          ...occurrence,
          key: [
            getRecordKey(familyDate, familyDates),
            occurrence.basis.month.shakaYear,
            candidateIndex,
          ].join('-'),
          date: occurrence.decision.day.date,
          familyDate,
          candidateIndex,
        })),
    );
  };
  return familyDates
    .flatMap(listDaysOf)
    .filter(({ date }) => from <= date && date <= to)
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
}
