import { padTwoDigits } from '@/lib/domain/input/normalize-input';

/** Absorbs binary rounding, so that 14.35° is 14°21′00″ and not 14°20′59″. */
const ARCSECOND_EPSILON = 1e-6;

/** Truncates a non-negative angle. Rounding could show 30°, which belongs to the next sign. */
export function formatDegree(degree: number, precision: 'minute' | 'second' = 'minute'): string {
  const arcseconds = Math.min(Math.floor((degree % 1) * 3600 + ARCSECOND_EPSILON), 3599);
  const text = `${Math.floor(degree)}°${padTwoDigits(Math.floor(arcseconds / 60))}′`;
  return precision === 'second' ? `${text}${padTwoDigits(arcseconds % 60)}″` : text;
}
