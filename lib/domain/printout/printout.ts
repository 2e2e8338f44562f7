import type { Body } from '@/lib/domain/astrology';

export const PRINTED_POINTS = ['ascendant', 'moon', 'rahu'] as const;
export type PrintedPoint = (typeof PRINTED_POINTS)[number];

/** The exact values that a program can have printed as one figure. */
export interface PrintedRange {
  min: number;
  max: number;
}

/** Sidereal degrees. "Leo 12.34" has two ranges: decimal degrees, and degrees with minutes. */
export type PrintedLongitude = PrintedRange[];

/** The years left of the first mahadasha, or the `YYYY-MM-DD` dates on which a mahadasha may end. */
export type PrintedDasha = { lord: Body } & ({ years: PrintedRange } | { endDates: string[] });

export type Printout = Partial<Record<PrintedPoint, PrintedLongitude> & { dasha: PrintedDasha }>;

export type PrintoutErrorCode =
  'angle' | 'sign' | 'degreeRange' | 'minuteRange' | 'lord' | 'balance' | 'date';
export type PrintoutResult<Value> = { value: Value } | { error: PrintoutErrorCode };

/** Covers both truncation and rounding to a multiple of `step`. */
export function createPrintedRange(value: number, step: number): PrintedRange {
  return { min: value - step / 2, max: value + step };
}
