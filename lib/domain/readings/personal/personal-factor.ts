import type { Body, DashaRange, HouseOrigin, SadeSatiPhase } from '@/lib/domain/astrology';
import type { Eclipse } from '@/lib/domain/calendar/eclipses';
import type { TimeSpan } from '@/lib/domain/time/time-span';

import type { SlowStay } from './slow-stays';

interface FactorFields extends TimeSpan {
  body: Body;
  sign: number;
  /** The house of `sign`, counted from `origin`. */
  house: number;
  origin: HouseOrigin;
  /** False when the factor holds for only part of the birth window. */
  isCertain: boolean;
}

/**
 * An antardasha. `body` is its lord, and `sign` and `house` are the lord's at birth. `from` and `to`
 * are for the stated birth time; `antardasha` has their ranges.
 */
export interface PeriodFactor extends FactorFields {
  kind: 'period';
  mahadasha: DashaRange<Body>;
  antardasha: DashaRange<Body>;
}

export type TransitFactor = FactorFields & SlowStay & { kind: 'transit' };

/** A slow body's stay in a sign that has a meaning of its own for this chart. */
export type CycleFactor = FactorFields &
  SlowStay &
  (
    | { kind: 'return'; /** 1 for the first return. */ ordinal: number }
    | { kind: 'reversal' }
    | { kind: 'sade-sati'; phase: SadeSatiPhase }
  );

/** `sign` is the Moon's at the eclipse's peak, and `body` is the eclipsed one. */
export interface EclipseFactor extends FactorFields {
  kind: 'eclipse';
  eclipse: Eclipse;
}

/** The Moon's stay in a sign. Its `origin` is always the birth Moon. */
export interface MoonFactor extends FactorFields {
  kind: 'moon';
}

export type PersonalFactor =
  PeriodFactor | CycleFactor | TransitFactor | EclipseFactor | MoonFactor;

/** Identifies a factor among those of one chart at one instant. Saved items and journal answers store it. */
export function getFactorId(factor: PersonalFactor): string {
  switch (factor.kind) {
    case 'period':
      return `period-${factor.mahadasha.lord}-${factor.body}`;
    case 'return':
      return `${factor.body}-return`;
    case 'reversal':
      return 'nodal-reversal';
    case 'sade-sati':
      return `sade-sati-${factor.phase}`;
    case 'eclipse':
      return `eclipse-in-house-${factor.house}`;
    default:
      return `${factor.body}-in-house-${factor.house}`;
  }
}
