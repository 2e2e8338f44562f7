import type { Pool } from 'pg';

import type { Place } from '@/lib/contract/places';
import { containsDevanagari } from '@/lib/contract/search-text';

import { buildRegionKey } from './phonetic-key';

/** Scores are in the unit of `place_names.weight`: 1 equals a tenfold population. */
export const EXACT_MATCH_BONUS = 2;
export const PREFERRED_COUNTRY_BONUS = 1;

export interface ScoredPlace extends Place {
  isGuess: boolean;
  /** Not sent: the route's response schema omits it. */
  score: number;
}

export interface SearchContext {
  pool: Pool;
  /** Empty if the request names no region. */
  preferredCountryCode: string;
}

export const PLACE_COLUMNS = `
  label, latitude, longitude, time_zone_id AS "timeZoneId",
  nearest_town IS NOT NULL AS "isPositionApproximate", nearest_town AS "nearestTown"`;

/**
 * Runs `select` for each object of the JSON array in $1, which it reads as the row `split` with
 * `columns`. A round trip for each split would cost more than most of the searches themselves.
 */
export function buildSplitStatement(columns: string, select: string): string {
  return `
    SELECT found.* FROM json_to_recordset($1) AS split(${columns}), LATERAL (${select}) AS found`;
}

/** `regionWords` as `places.region_words` spells them. They contain no LIKE wildcards. */
export function listRegionTerms(regionWords: string[]): string[] {
  return regionWords.map((word) => (containsDevanagari(word) ? buildRegionKey(word) : word));
}

export function buildPrefixPatterns(regionTerms: string[]): string[] {
  return regionTerms.map((term) => `% ${term}%`);
}
