import { interpolate } from '@/content/interpolation';
import type { MuhurtaPurpose } from '@/lib/domain/calendar/customs';
import { isAccepted, type AssessedDay } from '@/lib/domain/calendar/muhurta/assess-days';
import type { DaySegment, Factor } from '@/lib/domain/calendar/muhurta/day-segments';
import { isRuleMet, type MuhurtaRule } from '@/lib/domain/calendar/muhurta/rules';
import { containsInstant, joinAdjacentSpans } from '@/lib/domain/time/time-span';
import type { CalendarContext } from '@/lib/features/calendar/calendar-context';
import type { CalendarEvent } from '@/lib/features/calendar/export/calendar-events';
import { describeSharedPlace, formatPlaceSpan } from '@/lib/features/calendar/place-time';
import type { Locale } from '@/lib/platform/i18n/locale';

import { getFactorName, getRuleName } from './rule-text';

export interface RuleVerdict {
  name: string;
  status: 'met' | 'partly' | 'failed';
  details: string[];
}

/** The segments inside the day's windows, or all of them for a rejected day. */
function listRelevantSegments(day: AssessedDay): DaySegment[] {
  if (!isAccepted(day)) return day.segments;
  return day.segments.filter(({ from }) =>
    day.windows.some((windowSpan) => containsInstant(windowSpan, from)),
  );
}

function describeValues(factor: Factor, segments: DaySegment[], locale: Locale): string {
  const values = new Set(segments.map(({ factors }) => factors[factor]));
  return locale.formatList([...values].map((value) => getFactorName(factor, value, locale)));
}

/** The person for whom `rule` is met in the day's windows for only some possible birth times. */
function findUncertainPerson(rule: MuhurtaRule, day: AssessedDay): string | undefined {
  if (!('factor' in rule) || !rule.person || !isAccepted(day)) return undefined;
  const { name, uncertainValues } = rule.person;
  const isUncertain = listRelevantSegments(day).some(({ factors }) =>
    uncertainValues.includes(factors[rule.factor]),
  );
  return isUncertain ? name : undefined;
}

export function describeUncertainty(
  day: AssessedDay,
  rules: MuhurtaRule[],
  locale: Locale,
): string | undefined {
  const names = [...new Set(rules.flatMap((rule) => findUncertainPerson(rule, day) ?? []))];
  return names.length > 0
    ? locale.t('muhurta:day.uncertain', { names: locale.formatList(names) })
    : undefined;
}

export function describeWindows({ windows, date }: AssessedDay, context: CalendarContext): string {
  return context.locale.formatList(
    windows.map((windowSpan) => formatPlaceSpan(windowSpan, date, context)),
  );
}

/** For example "Rohini · Shukla Panchami". */
export function describeLimbs(day: AssessedDay, locale: Locale): string {
  const segments = listRelevantSegments(day);
  return locale.t('muhurta:day.limbs', {
    nakshatras: describeValues('nakshatra', segments, locale),
    tithis: describeValues('tithi', segments, locale),
  });
}

/** Names the first rule that fails all day, if there is one. */
export function describeRejection(
  { segments }: AssessedDay,
  rules: MuhurtaRule[],
  { content }: CalendarContext,
): string {
  const failedRule = rules.find((rule) => !segments.some((segment) => isRuleMet(rule, segment)));
  if (!failedRule) return content.muhurta.noCommonTime;
  const { rejection } = content.muhurta.rules[failedRule.id];
  return 'factor' in failedRule && failedRule.person
    ? interpolate(rejection, { name: failedRule.person.name })
    : rejection;
}

export function createRuleVerdict(
  rule: MuhurtaRule,
  day: AssessedDay,
  context: CalendarContext,
): RuleVerdict {
  const { locale } = context;
  const { t } = locale;
  const name = getRuleName(rule, context);
  const metSegments = day.segments.filter((segment) => isRuleMet(rule, segment));
  const failedSpans = joinAdjacentSpans(
    day.segments.filter((segment) => !isRuleMet(rule, segment)),
  );
  const describeSegments = (segments: DaySegment[]): string | null =>
    'factor' in rule ? describeValues(rule.factor, segments, locale) : null;

  if (metSegments.length === 0) {
    const values = describeSegments(day.segments);
    const detail = values
      ? t('muhurta:verdict.valuesAllDay', { values })
      : t('muhurta:verdict.allDay');
    return { name, status: 'failed', details: [detail] };
  }
  const exclusions = failedSpans.map((span) => {
    const time = formatPlaceSpan(span, day.date, context);
    const values = describeSegments(day.segments.filter(({ from }) => containsInstant(span, from)));
    return values
      ? t('muhurta:verdict.valuesDuring', { values, time })
      : t('muhurta:verdict.during', { time });
  });
  // A day has five padas, and only an avoided one is worth naming.
  const metValues = rule.id === 'pada' ? null : describeSegments(metSegments);
  const uncertainty = describeUncertainty(day, [rule], locale);
  return {
    name,
    status: exclusions.length > 0 || uncertainty ? 'partly' : 'met',
    details: [metValues, ...exclusions, uncertainty].flatMap((detail) => detail ?? []),
  };
}

export function createMuhurtaEvent(
  day: AssessedDay,
  purpose: MuhurtaPurpose,
  context: CalendarContext,
): CalendarEvent {
  const { locale } = context;
  return {
    key: `muhurta-${purpose}-${day.date}`,
    date: day.date,
    title: locale.t(`muhurta:purposes.${purpose}`),
    notes: [
      describeWindows(day, context),
      describeLimbs(day, locale),
      describeSharedPlace(context),
    ],
  };
}
