import { NAKSHATRA_IDS } from '@/lib/domain/astrology/zodiac';

import type { MuhurtaPurpose, TravelDirection } from '../customs';
import { TITHIS_PER_PAKSHA } from '../sky-spans';
import type { AvoidedPeriod, DaySegment, Factor } from './day-segments';

/** `content/<language>/calendar/muhurta.json` describes each source. */
export type RuleSource =
  'fitted' | 'convention' | 'drikPanchang' | 'cafeJyotish' | 'astroMuhurat' | 'shirdiAstro';

export interface PeriodRule {
  id: AvoidedPeriod;
  source: RuleSource;
}

export interface FactorRule {
  id: Exclude<Factor, 'moonSign'> | 'direction' | 'tarabala' | 'chandrabala';
  source: RuleSource;
  factor: Factor;
  effect: 'allow' | 'avoid';
  values: number[];
  /** Set for a personal rule. `uncertainValues` are avoided for only some possible birth times. */
  person?: { name: string; uncertainValues: number[] };
}

export type MuhurtaRule = PeriodRule | FactorRule;

type TableFactor = Factor & FactorRule['id'];

function allowValues(factor: TableFactor, values: number[], source: RuleSource): FactorRule {
  return { id: factor, factor, effect: 'allow', values, source };
}

function avoidValues(factor: TableFactor, values: number[], source: RuleSource): FactorRule {
  return { id: factor, factor, effect: 'avoid', values, source };
}

function avoidPeriods(ids: AvoidedPeriod[], source: RuleSource): PeriodRule[] {
  return ids.map((id) => ({ id, source }));
}

function listInBothPakshas(...tithis: number[]): number[] {
  return tithis.flatMap((tithi) => [tithi, tithi + TITHIS_PER_PAKSHA]);
}

/** Almanacs number nakshatras and yogas from 1. */
function convertToIndexes(...numbers: number[]): number[] {
  return numbers.map((number) => number - 1);
}

function getPadaIndex(nakshatra: (typeof NAKSHATRA_IDS)[number], pada: number): number {
  return NAKSHATRA_IDS.indexOf(nakshatra) * 4 + pada - 1;
}

const [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [0, 1, 2, 3, 4, 5, 6];
const BENEFIC_WEEKDAYS = [MONDAY, WEDNESDAY, THURSDAY, FRIDAY];
const MOVING_TITHIS = [...listInBothPakshas(2, 3, 5, 7, 10, 11), 13, 16];
const VISHTI_KARANAS = [7, 14, 21, 28, 35, 42, 49, 56];
const FIXED_KARANAS = [57, 58, 59, 0];
const GANDANTA_PADAS = [
  getPadaIndex('magha', 1),
  getPadaIndex('mula', 1),
  getPadaIndex('revati', 4),
];

const AVOIDED_WEEKDAYS: Record<TravelDirection, number[]> = {
  north: [TUESDAY, WEDNESDAY],
  east: [MONDAY, SATURDAY],
  south: [THURSDAY],
  west: [SUNDAY, FRIDAY],
};

// Longer periods come first, because a rejected day is labelled with its first failed rule.
// prettier-ignore
const PURPOSE_RULES: Record<MuhurtaPurpose, MuhurtaRule[]> = {
  housewarming: [
    allowValues('month', [1, 2, 7, 8, 10, 11], 'fitted'),
    ...avoidPeriods(['adhika', 'jupiter', 'venus'], 'fitted'),
    avoidValues('weekday', [SUNDAY, TUESDAY], 'fitted'),
    allowValues('nakshatra', convertToIndexes(4, 5, 12, 14, 17, 21, 26, 27), 'fitted'),
    allowValues('tithi', MOVING_TITHIS, 'fitted'),
  ],
  marriage: [
    ...avoidPeriods(['chaturmas', 'kharmas', 'adhika', 'jupiter', 'venus'], 'fitted'),
    allowValues('nakshatra', convertToIndexes(4, 5, 10, 12, 13, 15, 17, 19, 21, 26, 27), 'fitted'),
    avoidValues('yoga', convertToIndexes(1, 6, 9, 10, 13, 15, 17, 19, 27), 'fitted'),
    avoidValues('karana', [...VISHTI_KARANAS, ...FIXED_KARANAS], 'fitted'),
    avoidValues('pada', GANDANTA_PADAS, 'fitted'),
  ],
  naming: [
    allowValues('weekday', BENEFIC_WEEKDAYS, 'drikPanchang'),
    allowValues('nakshatra', convertToIndexes(1, 4, 5, 7, 8, 12, 13, 14, 15, 17, 21, 22, 23, 24, 26, 27), 'drikPanchang'),
    allowValues('tithi', listInBothPakshas(1, 2, 3, 5, 7, 10, 11, 12, 13), 'drikPanchang'),
  ],
  vehicle: [
    ...avoidPeriods(['adhika', 'pitruPaksha'], 'fitted'),
    avoidValues('weekday', [TUESDAY, SATURDAY], 'fitted'),
    allowValues('nakshatra', convertToIndexes(4, 5, 7, 8, 13, 14, 15, 17, 22, 23, 24, 27), 'fitted'),
    allowValues('tithi', [...listInBothPakshas(3, 5, 6, 8, 10, 11, 13), 15, 16], 'fitted'),
    ...avoidPeriods(['night'], 'fitted'),
  ],
  work: [
    allowValues('weekday', BENEFIC_WEEKDAYS, 'convention'),
    allowValues('nakshatra', convertToIndexes(1, 4, 5, 8, 12, 13, 14, 17, 21, 26, 27), 'cafeJyotish'),
    avoidValues('tithi', [...listInBothPakshas(4, 9, 14), 30], 'convention'),
  ],
  travel: [
    allowValues('nakshatra', convertToIndexes(1, 5, 7, 8, 13, 17, 22, 23, 27), 'astroMuhurat'),
    allowValues('tithi', MOVING_TITHIS, 'astroMuhurat'),
    avoidValues('yoga', convertToIndexes(17, 27), 'astroMuhurat'),
    avoidValues('karana', VISHTI_KARANAS, 'astroMuhurat'),
  ],
};

/** `direction` applies only to travel, which without it has no rule for the weekday. */
export function listMuhurtaRules(
  purpose: MuhurtaPurpose,
  direction?: TravelDirection | null,
): MuhurtaRule[] {
  const rules = PURPOSE_RULES[purpose];
  if (purpose !== 'travel' || !direction) return rules;
  return [
    { ...avoidValues('weekday', AVOIDED_WEEKDAYS[direction], 'shirdiAstro'), id: 'direction' },
    ...rules,
  ];
}

export function isRuleMet(rule: MuhurtaRule, { factors, periods }: DaySegment): boolean {
  if (!('factor' in rule)) return !periods[rule.id];
  return rule.values.includes(factors[rule.factor]) === (rule.effect === 'allow');
}
