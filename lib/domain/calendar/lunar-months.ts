import { createLuminaries, type Luminaries } from '@/lib/domain/astrology/ephemeris/luminaries';
import { assertInstant } from '@/lib/domain/astrology/input-ranges';
import type { TimeSpan } from '@/lib/domain/time/time-span';

import type { MonthReckoning } from './customs';
import {
  findTithiEnd,
  getLunation,
  getSunSign,
  getTithi,
  MEAN_LUNATION_MS,
  TITHIS_PER_PAKSHA,
} from './sky-spans';

/** An amanta month, from one new Moon to the next. */
export interface LunarMonth extends TimeSpan {
  /** Identifies the month: 0 started on 6 January 2000, and each month adds 1. */
  lunation: number;
  /** 0 (Chaitra) to 11. */
  index: number;
  /** The Sun enters no sign, and the next month has the same `index`. */
  isAdhika: boolean;
  /** When the Sun enters two signs: the index after `index`, which has no month of its own. */
  kshayaIndex: number | null;
  shakaYear: number;
  vikramYear: number;
}

/** A lunar date without a year. */
export interface NamedLunarDate {
  month: Pick<LunarMonth, 'index' | 'isAdhika' | 'kshayaIndex'>;
  /** 1 to 30: 15 is Purnima and 30 is Amavasya. */
  tithi: number;
}

export interface LunarDate extends NamedLunarDate {
  month: LunarMonth;
}

const SHAKA_EPOCH_YEAR = 78;
const VIKRAM_YEARS_AHEAD_OF_SHAKA = 135;

/** Pass `luminaries` with the default ayanamsa, Lahiri: it is part of the calendar's definition. */
export function computeLunarMonth(lunation: number, luminaries: Luminaries): LunarMonth {
  const from = findTithiEnd(lunation, 0, luminaries);
  const to = findTithiEnd(lunation + 1, 0, luminaries);
  const startSign = getSunSign(from, luminaries);
  const ingressCount = (getSunSign(to, luminaries) - startSign + 12) % 12;
  const index = (startSign + 1) % 12;
  const chaitraYear = new Date(from.getTime() - index * MEAN_LUNATION_MS).getUTCFullYear();
  const shakaYear = chaitraYear - SHAKA_EPOCH_YEAR;
  return {
    lunation,
    from,
    to,
    index,
    isAdhika: ingressCount === 0,
    kshayaIndex: ingressCount === 2 ? (index + 1) % 12 : null,
    shakaYear,
    vikramYear: shakaYear + VIKRAM_YEARS_AHEAD_OF_SHAKA,
  };
}

/** Every month that overlaps `span`, in time order. */
export function listLunarMonths(
  span: TimeSpan,
  luminaries: Luminaries = createLuminaries(),
): LunarMonth[] {
  const first = getLunation(span.from, luminaries);
  return Array.from({ length: getLunation(span.to, luminaries) - first + 1 }, (_, offset) =>
    computeLunarMonth(first + offset, luminaries),
  );
}

/** The month and tithi at `instant`, which are the same everywhere on Earth. */
export function getLunarDate(
  instant: Date,
  luminaries: Luminaries = createLuminaries(),
): LunarDate {
  assertInstant('instant', instant);
  return {
    month: computeLunarMonth(getLunation(instant, luminaries), luminaries),
    tithi: getTithi(instant, luminaries),
  };
}

/** The index that names the month. A purnimanta dark half takes the next one, unless it is adhika. */
export function getMonthIndex({ month, tithi }: NamedLunarDate, reckoning: MonthReckoning): number {
  const takesNextName = reckoning === 'purnimanta' && tithi > TITHIS_PER_PAKSHA && !month.isAdhika;
  return takesNextName ? (month.index + 1) % 12 : month.index;
}

/**
 * The indexes whose yearly dates `month` keeps: none when it is adhika, and two with a kshaya.
 * They are also the signs that the Sun enters during it.
 */
export function listRegularIndexes({ index, isAdhika, kshayaIndex }: LunarMonth): number[] {
  if (isAdhika) return [];
  return kshayaIndex === null ? [index] : [index, kshayaIndex];
}
