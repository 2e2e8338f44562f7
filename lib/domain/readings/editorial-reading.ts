import type { Body } from '@/lib/domain/astrology/zodiac';

import type { LunarPhase } from './lunar-phase';
import type { ReadingPeriod } from './period-span';

/** `house` is counted from the reading's sign. */
export interface BodyInHouse {
  body: Body;
  sign: number;
  house: number;
}

/** The Moon's holds at noon. Any other body's holds for the whole period. */
export type PlacementFactor = BodyInHouse & { kind: 'placement' };

/** `sign` and `house` are those entered at an ingress or a re-entry, and left at a departure. */
export interface EventFactor extends BodyInHouse {
  kind: 'ingress' | 'reentry' | 'departure' | 'retrograde' | 'direct';
  instant: Date;
}

export type TransitFactor = PlacementFactor | EventFactor;

/** A fact about the sky that selected one passage of a reading. */
export type ReadingFactor =
  | TransitFactor
  | { kind: 'nakshatra'; body: 'moon'; nakshatra: number }
  | { kind: 'phase'; body: 'moon'; phase: LunarPhase };

export interface ReadingPassage {
  text: string;
  factor: ReadingFactor;
}

/** The headline and the Lucky Guide that belong to a reading's first passage. */
export interface ReadingTheme {
  headline: string;
  intention: string;
  prompt: string;
}

export interface PassageSelection {
  theme: ReadingTheme;
  paragraphs: ReadingPassage[][];
  colorRuler: Body;
}

export interface EditorialReading {
  id: string;
  sign: number;
  period: ReadingPeriod;
  dateKey: string;
  headline: string;
  /** `passages` joined, with a blank line between paragraphs. */
  text: string;
  passages: ReadingPassage[];
  /** The factor of each passage. */
  factors: ReadingFactor[];
  luckyIntention: string;
  /** The colour's name. */
  luckyColor: string;
  luckyColorHex: string;
  /** The body that tradition links with the colour. */
  colorRuler: Body;
  prompt: string;
}
