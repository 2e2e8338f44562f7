import type { Locale as DateLocale } from 'date-fns';

import { loadContent, type Language } from '@/content/languages';
import type { Body, NAKSHATRA_IDS } from '@/lib/domain/astrology/zodiac';

import type { ReadingTheme } from './editorial-reading';
import type { LunarPhase } from './lunar-phase';

type ByHouse<Value> = Record<number, Value>;

/** Each table has only the bodies that its kind of passage is about. */
type ByBody<Value> = Record<string, Value>;

export interface WeekTheme extends ReadingTheme {
  /** Says that the leading planet is in the house all week. A change of sign replaces it. */
  opening: string;
  observation: string;
  closing: string;
}

/** The passages of one language. docs/horoscopes.md has the rules for writing them. */
export interface HoroscopeContent {
  dateLocale: DateLocale;
  dayOpenings: ByHouse<(ReadingTheme & { text: string })[]>;
  dayNakshatras: Record<(typeof NAKSHATRA_IDS)[number], string[]>;
  dayClosings: ByHouse<Record<LunarPhase, string[]>>;
  weekThemes: ByBody<ByHouse<WeekTheme[]>>;
  /** Keyed by the Sun's house on the first day of the month. */
  monthThemes: ByHouse<(ReadingTheme & { opening: string; closing: string })[]>;
  backgrounds: ByBody<ByHouse<string[]>>;
  events: {
    /** date-fns patterns for `{{when}}`, by period. */
    datePatterns: Record<string, string>;
    houseNames: ByHouse<string>;
    ingresses: ByBody<ByHouse<string>>;
    departures: ByBody<ByHouse<string>>;
    reentries: ByBody<string>;
    stations: ByBody<Record<'retrograde' | 'direct', string[]>>;
  };
  colors: Record<Body, { name: string; hex: string }[]>;
}

export function loadHoroscopeContent(language: Language): Promise<HoroscopeContent> {
  return loadContent(language, 'horoscope');
}
