import type { Body } from '@/lib/domain/astrology/zodiac';

import type { LunarPhase } from './lunar-phase';
import type { ReadingPeriod } from './reading-request';

/** `house` is counted from the reading's sign. */
interface BodyInHouse {
  body: Body;
  sign: number;
  house: number;
}

export type PlacementFactor = BodyInHouse & { kind: 'placement' };

/** The two stations, and a retrograde planet's return to the sign that it had left. */
export type RetrogradeEventKind = 'retrograde' | 'direct' | 'reentry';

/** For a change of sign, `sign` and `house` are the ones entered. */
export type EventFactor = BodyInHouse & { kind: 'ingress' | RetrogradeEventKind; instant: Date };

export type TransitFactor = PlacementFactor | EventFactor;

/** A fact about the sky that selected one passage of a reading. */
export type ReadingFactor =
  | TransitFactor
  | { kind: 'nakshatra'; body: 'moon'; nakshatra: number }
  | { kind: 'phase'; body: 'moon'; phase: LunarPhase };

/** The passages that frame a weekly or monthly reading, with their Lucky Guide. */
export interface PeriodTheme {
  opening: string;
  closing: string;
  intention: string;
  prompt: string;
}

/** The passages selected for one sign and period, grouped into paragraphs. */
export interface PassageSelection {
  paragraphs: string[][];
  intention: string;
  prompt: string;
  colorRuler: Body;
  factors: ReadingFactor[];
}

export interface EditorialReading {
  id: string;
  sign: number;
  period: ReadingPeriod;
  dateKey: string;
  text: string;
  luckyIntention: string;
  /** The colour's name. */
  luckyColor: string;
  luckyColorHex: string;
  /** The body that tradition links with the colour. */
  colorRuler: Body;
  prompt: string;
  factors: ReadingFactor[];
}
