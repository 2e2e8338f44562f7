import type { TimeSpan } from '@/lib/domain/time/time-span';

import type { ObservanceGroup, Tradition } from '../customs';
import type { DayPart } from '../day-parts';
import type { LunarDate, LunarMonth } from '../lunar-months';
import type { SunriseDay } from '../place-calendar';

/** The first day whose sunrise the tithi outlasts by `muhurtas`, or else the day it begins. */
export interface SunriseRule {
  kind: 'sunrise';
  muhurtas: number;
}

/** The day whose `part` the tithi touches, with the choices when two days' or none is touched. */
export interface PartRule {
  kind: 'part';
  part: DayPart;
  ifBoth: 'first' | 'second' | 'longer';
  ifNeither: 'first' | 'second';
}

export interface SpecialRule {
  kind:
    | 'smartaEkadashi'
    | 'vaishnavaEkadashi'
    | 'diwali'
    | 'holikaDahan'
    | 'holi'
    | 'janmashtami'
    | 'dussehra'
    | 'varalakshmi';
}

/** Chooses the civil day of a tithi. */
export type TithiRule = SunriseRule | PartRule | SpecialRule;

/** Chooses the civil day of the Sun's entry into a sign. */
export type IngressRule = 'sankranti' | 'sunset' | 'civilDate' | 'firstSunrise' | 'afterSankranti';

export type HourKind = DayPart | 'parana' | 'afterBhadra' | 'bonfire' | 'daylight';

interface CommonFields {
  /** Defaults to `festival`. */
  group?: ObservanceGroup;
  /** Set when only one tradition keeps this date. */
  tradition?: Tradition;
}

export interface TithiDefinition extends CommonFields {
  /** The amanta index. Without it the observance is kept in every month, adhika ones too. */
  month?: number;
  /** When its month is doubled, the observance is kept in the adhika one instead. */
  prefersAdhika?: boolean;
  tithis: number[];
  rule: TithiRule;
  hour?: HourKind;
}

export interface IngressDefinition extends CommonFields {
  /** Without it the observance is kept at every ingress. */
  sign?: number;
  ingressRule: IngressRule;
}

/** The last day of `nakshatra` before the Sun enters `beforeSign`. */
export interface NakshatraDefinition extends CommonFields {
  beforeSign: number;
  nakshatra: number;
  rule: SunriseRule;
}

export type ObservanceDefinition = TithiDefinition | IngressDefinition | NakshatraDefinition;

/** One tithi of one month. */
export interface TithiOccurrence extends LunarDate {
  span: TimeSpan;
}

/** The event in the sky that an observance follows. An ingress has a span without duration. */
export type ObservanceBasis =
  | ({ kind: 'tithi' } & TithiOccurrence)
  | { kind: 'ingress'; month: LunarMonth; sign: number; span: TimeSpan }
  | { kind: 'nakshatra'; month: LunarMonth; nakshatra: number; span: TimeSpan };

/** The clause of a rule that chose the day. */
export type DecisionReason =
  | 'onlyDay'
  | 'firstOfBoth'
  | 'secondOfBoth'
  | 'longerOfBoth'
  | 'firstOfNeither'
  | 'secondOfNeither'
  | 'noSunrise'
  | 'tooShortAfterSunrise'
  | 'outlastsSunset'
  | 'endsBeforeDusk'
  | 'bhadraPastMidnight'
  | 'afterHolikaDahan'
  | 'rohiniAtMidnight'
  | 'rohiniOnLastDay'
  | 'shravanaOnSecondDay'
  | 'fridayBeforePurnima'
  | 'shortDwadashi'
  | 'longDwadashi'
  | 'dashamiAtDawn'
  | 'longFortnight'
  | 'ingressBeforePart'
  | 'ingressAfterPart'
  | 'ingressDay'
  | 'civilDate'
  | 'firstSunrise'
  | 'afterSankranti';

/** The day that a rule chose, and why. */
export interface Decision {
  day: SunriseDay;
  reason: DecisionReason;
  /** The part of the day that the rule examined. */
  part: DayPart;
  /** Set when `part` is pradosha because a day that the rule compared has no moonrise. */
  isMoonriseMissing?: boolean;
  /** The day that lost a close call, which some almanacs give. */
  otherDay?: SunriseDay;
  /** A second span that `reason` depends on. */
  related?: TimeSpan & {
    kind: 'minimum' | 'dwadashi' | 'fortnightEnd' | 'bhadra' | 'rohini' | 'shravana';
  };
}

/** When the observance is kept. For an instant, such as moonrise, `from` equals `to`. */
export interface ObservanceHour extends TimeSpan {
  kind: HourKind;
}

export interface Occurrence {
  basis: ObservanceBasis;
  decision: Decision;
  /** Null when the observance has no hour of its own, and takes the span of its `basis`. */
  hour: ObservanceHour | null;
}
