import { addDays } from 'date-fns/addDays';

import { SIGN_IDS } from '@/lib/domain/astrology/zodiac';

import { createInstantSpan, getDayPart } from '../day-parts';
import type { LunarMonth } from '../lunar-months';
import type { PlaceCalendar } from '../place-calendar';
import { findNakshatraSpan, findSankranti } from '../sky-spans';
import { decideBySunrise } from './general-rules';
import { decideWithMargin } from './tithi-day';
import type { Decision, IngressRule, NakshatraDefinition, Occurrence } from './types';

const KARKA = SIGN_IDS.indexOf('cancer');
const MAKARA = SIGN_IDS.indexOf('capricorn');
const SIDEREAL_MONTH_DAYS = 27;

/** The day of the ingress, or the next one when the ingress comes after `part`. */
function decideByCutoff(
  part: 'sunset' | 'midnight',
  ingress: Date,
  calendar: PlaceCalendar,
): Decision {
  const day = calendar.getDayAt(ingress);
  return ingress > getDayPart(part, day, calendar).to
    ? { day: calendar.getNextDay(day), part, reason: 'ingressAfterPart' }
    : { day, part, reason: 'ingressBeforePart' };
}

function decideIngressDay(
  rule: IngressRule,
  sign: number,
  ingress: Date,
  calendar: PlaceCalendar,
): Decision {
  const part = 'sunrise';
  switch (rule) {
    case 'sankranti':
      if (sign === KARKA) return { day: calendar.getDayAt(ingress), part, reason: 'ingressDay' };
      return decideByCutoff(sign === MAKARA ? 'sunset' : 'midnight', ingress, calendar);
    case 'sunset':
      return decideByCutoff('sunset', ingress, calendar);
    case 'civilDate':
      return { day: calendar.getDay(calendar.getCivilDate(ingress)), part, reason: rule };
    case 'firstSunrise':
      return { day: calendar.getNextDay(calendar.getDayAt(ingress)), part, reason: rule };
    case 'afterSankranti': {
      const sankranti = decideIngressDay('sankranti', sign, ingress, calendar);
      return { day: calendar.getNextDay(sankranti.day), part: sankranti.part, reason: rule };
    }
  }
}

/** The Sun must enter `sign` during `month`. */
export function findIngressOccurrence(
  rule: IngressRule,
  sign: number,
  month: LunarMonth,
  calendar: PlaceCalendar,
): Occurrence {
  const span = createInstantSpan(findSankranti(sign, month.from, calendar.luminaries));
  return {
    basis: { kind: 'ingress', month, sign, span },
    decision: decideWithMargin(span, ({ from }) => decideIngressDay(rule, sign, from, calendar)),
    hour: null,
  };
}

/** The Sun must enter `beforeSign` during `month`. */
export function findNakshatraOccurrence(
  { beforeSign, nakshatra, rule }: NakshatraDefinition,
  month: LunarMonth,
  calendar: PlaceCalendar,
): Occurrence {
  function findOccurrenceNear(instant: Date): Occurrence {
    const span = findNakshatraSpan(nakshatra, instant, calendar.luminaries);
    return {
      basis: { kind: 'nakshatra', month, nakshatra, span },
      decision: decideWithMargin(span, (shifted) => decideBySunrise(rule, shifted, calendar)),
      hour: null,
    };
  }

  const ingress = findSankranti(beforeSign, month.from, calendar.luminaries);
  const nearest = findOccurrenceNear(ingress);
  return nearest.decision.day.from < ingress
    ? nearest
    : findOccurrenceNear(addDays(nearest.basis.span.from, -SIDEREAL_MONTH_DAYS));
}
