import { addDays } from 'date-fns/addDays';

import { assertInterval } from '@/lib/domain/astrology/input-ranges';
import { containsInstant, getInstantAtFraction, type TimeSpan } from '@/lib/domain/time/time-span';

import type { ObservanceGroup, Tradition } from '../customs';
import {
  computeLunarMonth,
  listLunarMonths,
  listRegularIndexes,
  type LunarMonth,
} from '../lunar-months';
import type { PlaceCalendar } from '../place-calendar';
import { TITHIS_PER_MONTH } from '../sky-spans';
import { OBSERVANCE_DEFINITIONS, OBSERVANCE_IDS, type ObservanceId } from './definitions';
import { findObservanceHour } from './observance-hour';
import { findIngressOccurrence, findNakshatraOccurrence } from './solar-rules';
import { findTithiDay } from './tithi-day';
import type { ObservanceDefinition, Occurrence, TithiDefinition } from './types';

export interface Observance extends Occurrence {
  id: ObservanceId;
  /** `YYYY-MM-DD` at the place. */
  date: string;
  group: ObservanceGroup;
  tradition?: Tradition;
}

/** No observance of a tithi is further from it than this. Varalakshmi is up to a week before. */
const TITHI_MARGIN_DAYS = 9;
/** Onam is up to this long before the ingress from which it is found. */
const INGRESS_MARGIN_DAYS = 29;

function isKeptIn(
  month: LunarMonth,
  definition: TithiDefinition,
  calendar: PlaceCalendar,
): boolean {
  if (definition.month === undefined) return true;
  if (!definition.prefersAdhika) return listRegularIndexes(month).includes(definition.month);
  return (
    month.index === definition.month &&
    !computeLunarMonth(month.lunation - 1, calendar.luminaries).isAdhika
  );
}

/** Tithis outside `searchSpan` are skipped. */
function listOccurrences(
  definition: ObservanceDefinition,
  month: LunarMonth,
  searchSpan: TimeSpan,
  calendar: PlaceCalendar,
): Occurrence[] {
  if ('ingressRule' in definition) {
    return listRegularIndexes(month)
      .filter((sign) => definition.sign === undefined || sign === definition.sign)
      .map((sign) => findIngressOccurrence(definition.ingressRule, sign, month, calendar));
  }
  if ('nakshatra' in definition) {
    const hasIngress = listRegularIndexes(month).includes(definition.beforeSign);
    return hasIngress ? [findNakshatraOccurrence(definition, month, calendar)] : [];
  }
  if (!isKeptIn(month, definition, calendar)) return [];
  const { tithis, rule, hour: hourKind } = definition;
  return tithis
    .filter((tithi) =>
      containsInstant(searchSpan, getInstantAtFraction(month, tithi / TITHIS_PER_MONTH)),
    )
    .map((tithi) => {
      const { basis, decision } = findTithiDay({ month, tithi }, rule, calendar);
      const hour = hourKind ? findObservanceHour(hourKind, basis, decision.day, calendar) : null;
      return { basis, decision, hour };
    });
}

/** The observances of every tradition from `from` to `to`, both included, in date order. */
export function findObservances(from: string, to: string, calendar: PlaceCalendar): Observance[] {
  assertInterval(new Date(from), new Date(to));
  const span = calendar.getCivilSpan(from, to);
  const searchSpan = {
    from: addDays(span.from, -TITHI_MARGIN_DAYS),
    to: addDays(span.to, TITHI_MARGIN_DAYS),
  };
  const months = listLunarMonths(
    { from: searchSpan.from, to: addDays(span.to, INGRESS_MARGIN_DAYS) },
    calendar.luminaries,
  );
  return OBSERVANCE_IDS.flatMap((id) => {
    const definition = OBSERVANCE_DEFINITIONS[id];
    const { group = 'festival', tradition } = definition;
    return months
      .flatMap((month) => listOccurrences(definition, month, searchSpan, calendar))
      .map((found) => ({ id, date: found.decision.day.date, group, tradition, ...found }));
  })
    .filter(({ date }) => from <= date && date <= to)
    .sort((left, right) => left.decision.day.from.getTime() - right.decision.day.from.getTime());
}
