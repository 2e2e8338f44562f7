import {
  containsInstant,
  getSpanDuration,
  intersectSpans,
  type TimeSpan,
} from '@/lib/domain/time/time-span';

import { getDayMuhurtas, getDayPart, hasDayPart } from '../day-parts';
import type { SunriseDay, PlaceCalendar } from '../place-calendar';
import type { Decision, PartRule, SunriseRule } from './types';

export function createSunriseRule(muhurtas = 0): SunriseRule {
  return { kind: 'sunrise', muhurtas };
}

export function createPartRule(
  part: PartRule['part'],
  ifBoth: PartRule['ifBoth'],
  ifNeither: PartRule['ifNeither'],
): PartRule {
  return { kind: 'part', part, ifBoth, ifNeither };
}

/** The fraction of `part` that `span` covers. An instant is covered wholly or not at all. */
export function getCoverage(span: TimeSpan, part: TimeSpan): number {
  if (getSpanDuration(part) === 0) return containsInstant(span, part.from) ? 1 : 0;
  const overlap = intersectSpans(span, part);
  return overlap ? getSpanDuration(overlap) / getSpanDuration(part) : 0;
}

/** The days whose sunrise falls in `span`: none, one or two for a tithi. */
export function listSunriseDays(span: TimeSpan, calendar: PlaceCalendar): SunriseDay[] {
  const days: SunriseDay[] = [];
  let day = calendar.getDayAt(span.from);
  while (day.to < span.to) {
    day = calendar.getNextDay(day);
    days.push(day);
  }
  return days;
}

/** Every day that `span` overlaps. */
export function listTouchedDays(span: TimeSpan, calendar: PlaceCalendar): SunriseDay[] {
  return [calendar.getDayAt(span.from), ...listSunriseDays(span, calendar)];
}

export function decideBySunrise(
  { muhurtas }: SunriseRule,
  span: TimeSpan,
  calendar: PlaceCalendar,
): Decision {
  const part = 'sunrise';
  const [startDay, first, second] = listTouchedDays(span, calendar);
  if (!first) return { day: startDay, part, reason: 'noSunrise' };
  if (second) return { day: first, part, reason: 'firstOfBoth', otherDay: second };
  const related = { kind: 'minimum', ...getDayMuhurtas(first, 1, muhurtas) } as const;
  return span.to > related.to
    ? { day: first, part, reason: 'onlyDay' }
    : { day: startDay, part, reason: 'tooShortAfterSunrise', otherDay: first, related };
}

export function decideByPart(rule: PartRule, span: TimeSpan, calendar: PlaceCalendar): Decision {
  const { part, ifBoth, ifNeither } = rule;
  const getPart = (day: SunriseDay): TimeSpan => getDayPart(part, day, calendar);

  let day = calendar.getDayAt(span.from);
  while (getPart(day).to < span.from) day = calendar.getNextDay(day);
  const coverage = getCoverage(span, getPart(day));
  const [first, second] =
    coverage > 0 ? [day, calendar.getNextDay(day)] : [calendar.getPreviousDay(day), day];

  if (![first, second].every((candidate) => hasDayPart(part, candidate, calendar))) {
    const decision = decideByPart({ ...rule, part: 'pradosha' }, span, calendar);
    return { ...decision, isMoonriseMissing: true };
  }

  const choose = (isFirst: boolean, reason: Decision['reason']): Decision =>
    isFirst
      ? { day: first, part, reason, otherDay: second }
      : { day: second, part, reason, otherDay: first };
  if (coverage === 0) return choose(ifNeither === 'first', `${ifNeither}OfNeither`);

  const secondCoverage = getCoverage(span, getPart(second));
  if (secondCoverage === 0) return { day, part, reason: 'onlyDay' };
  if (ifBoth !== 'longer') return choose(ifBoth === 'first', `${ifBoth}OfBoth`);
  if (coverage === secondCoverage) return choose(false, 'secondOfBoth');
  return choose(coverage > secondCoverage, 'longerOfBoth');
}
