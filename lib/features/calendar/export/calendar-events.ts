import type { ObservanceGroup } from '@/lib/domain/calendar/customs';
import type { Observance } from '@/lib/domain/calendar/observances/find-observances';
import type { Occurrence } from '@/lib/domain/calendar/observances/types';
import type { DateRange } from '@/lib/domain/time/calendar-month';

import type { CalendarContext } from '../calendar-context';
import type { FamilyDate } from '../family/family-date';
import { listFamilyDays, type FamilyDay } from '../family/family-days';
import { getFamilyDayTitle } from '../family/family-text';
import { describeObservanceHour, describeOtherDay, getObservanceName } from '../observance-text';
import { describeSharedPlace } from '../place-time';
import { listObservancesInGroups } from '../select-observances';

/** An all-day event. */
export interface CalendarEvent {
  /** Names the occurrence, not its date, so that a second import updates the event. */
  key: string;
  date: string;
  title: string;
  /** The lines of its description. */
  notes: string[];
}

export interface EventSelection {
  groups: readonly ObservanceGroup[];
  familyDates: readonly FamilyDate[];
}

function listNotes(occurrence: Occurrence, context: CalendarContext): string[] {
  return [
    describeObservanceHour(occurrence, context),
    describeOtherDay(occurrence, context.locale),
    describeSharedPlace(context),
  ].filter((note) => note !== undefined);
}

export function createObservanceEvent(
  observance: Observance,
  context: CalendarContext,
): CalendarEvent {
  const { id, basis, date } = observance;
  const position =
    basis.kind === 'tithi' ? basis.tithi : basis.kind === 'ingress' ? basis.sign : basis.nakshatra;
  return {
    // Without the tradition, so that changing it moves an imported event.
    key: [id.replace(/-(smarta|vaishnava)$/, ''), basis.month.lunation, position].join('-'),
    date,
    title: getObservanceName(observance, context),
    notes: listNotes(observance, context),
  };
}

export function createFamilyEvent(familyDay: FamilyDay, context: CalendarContext): CalendarEvent {
  const { key, date } = familyDay;
  return {
    key,
    date,
    title: getFamilyDayTitle(familyDay, context.locale),
    notes: listNotes(familyDay, context),
  };
}

export function listCalendarEvents(
  range: DateRange,
  { groups, familyDates }: EventSelection,
  context: CalendarContext,
): CalendarEvent[] {
  const observances = listObservancesInGroups(range, groups, context);
  const familyDays = listFamilyDays(familyDates, range, context.calendar);
  return [
    ...observances.map((observance) => createObservanceEvent(observance, context)),
    ...familyDays.map((familyDay) => createFamilyEvent(familyDay, context)),
  ];
}
