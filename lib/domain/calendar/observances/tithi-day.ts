import { addMinutes } from 'date-fns/addMinutes';

import type { TimeSpan } from '@/lib/domain/time/time-span';

import type { LunarDate } from '../lunar-months';
import type { PlaceCalendar } from '../place-calendar';
import { findTithiSpan } from '../sky-spans';
import { decideSmartaEkadashi, decideVaishnavaEkadashi } from './ekadashi';
import {
  decideDiwali,
  decideDussehra,
  decideHoli,
  decideHolikaDahan,
  decideJanmashtami,
  decideVaralakshmi,
  GHATI_MINUTES,
} from './festival-rules';
import { decideByPart, decideBySunrise } from './general-rules';
import type { Decision, SpecialRule, TithiOccurrence, TithiRule } from './types';

const SPECIAL_RULES: Record<
  SpecialRule['kind'],
  (occurrence: TithiOccurrence, calendar: PlaceCalendar) => Decision
> = {
  smartaEkadashi: decideSmartaEkadashi,
  vaishnavaEkadashi: decideVaishnavaEkadashi,
  diwali: decideDiwali,
  holikaDahan: decideHolikaDahan,
  holi: decideHoli,
  janmashtami: decideJanmashtami,
  dussehra: decideDussehra,
  varalakshmi: decideVaralakshmi,
};

/** Also names an `otherDay` when `span` one ghati earlier or later would give a different day. */
export function decideWithMargin(span: TimeSpan, decide: (span: TimeSpan) => Decision): Decision {
  const decision = decide(span);
  if (decision.otherDay) return decision;
  const otherDay = [-GHATI_MINUTES, GHATI_MINUTES]
    .map((shift) => decide({ from: addMinutes(span.from, shift), to: addMinutes(span.to, shift) }))
    .find(({ day }) => day.date !== decision.day.date)?.day;
  return { ...decision, otherDay };
}

/** The civil day on which `rule` keeps one tithi of one month, with the evidence for it. */
export function findTithiDay(
  { month, tithi }: LunarDate,
  rule: TithiRule,
  calendar: PlaceCalendar,
): { basis: { kind: 'tithi' } & TithiOccurrence; decision: Decision } {
  const tithiSpan = findTithiSpan(month.lunation, tithi, calendar.luminaries);
  const decision = decideWithMargin(tithiSpan, (span) => {
    if (rule.kind === 'sunrise') return decideBySunrise(rule, span, calendar);
    if (rule.kind === 'part') return decideByPart(rule, span, calendar);
    return SPECIAL_RULES[rule.kind]({ month, tithi, span }, calendar);
  });
  return { basis: { kind: 'tithi', month, tithi, span: tithiSpan }, decision };
}
