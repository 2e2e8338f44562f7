import type { Pool } from 'pg';

import type { Place } from '@/lib/contract/places';

/** Scores are in the unit of `place_names.weight`: 1 equals a tenfold population. */
export const EXACT_MATCH_BONUS = 2;
export const PREFERRED_COUNTRY_BONUS = 1;

export interface ScoredPlace extends Place {
  isGuess: boolean;
  score: number;
  /** The part of the query that was read as the place's name, if the query was split. */
  spelling?: string;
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
    SELECT found.*, split.spelling
    FROM json_to_recordset($1) AS split(${columns}), LATERAL (${select}) AS found`;
}

export function buildPrefixPatterns(regionWords: string[]): string[] {
  return regionWords.map((word) => `% ${word}%`);
}
