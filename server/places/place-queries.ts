import { distance } from 'fastest-levenshtein';
import type { Pool } from 'pg';

import { MAX_PLACE_RESULTS, type Place } from '@/lib/contract/places';

import { runTransaction } from '../db/database';

const EXACT_MATCH_BONUS = 2;
const PENALTY_PER_EDIT = 1.5;
const MAX_EDIT_DISTANCE = 2;
/** A shorter text is a prefix of, or two edits away from, thousands of names. */
const MIN_DISTINCTIVE_LENGTH = 4;
/** The primary name of a city of 300,000 people, or another name of a city of three million. */
const MIN_CITY_WEIGHT = 6.48;
const LAST_CODE_POINT = '\u{10FFFF}';

export interface ScoredPlace extends Place {
  score: number;
}

/** One way to read a query: a place name, then words of its district, state or country. */
export interface QuerySplit {
  name: string;
  regionWords: string[];
}

const PLACE_COLUMNS = 'label, latitude, longitude, time_zone_id AS "timeZoneId"';

// The pattern operators, unlike LIKE, can use the prefix index in a prepared statement.
const SELECT_BY_PREFIX = `
  SELECT ${PLACE_COLUMNS}, score
  FROM (
    SELECT place_id, max(weight + (name = $1)::int * ${EXACT_MATCH_BONUS}) AS score
    FROM place_names
    WHERE name ~>=~ $1 AND name ~<~ $2
      AND (is_prominent OR name = $1 OR length($1) >= ${MIN_DISTINCTIVE_LENGTH})
      AND (NOT is_state_name OR name = $1)
    GROUP BY place_id
    ORDER BY score DESC, place_id
    LIMIT ${MAX_PLACE_RESULTS}
  ) AS matches
  JOIN places ON id = place_id`;

const SELECT_IN_REGION = `
  SELECT ${PLACE_COLUMNS},
         weight + (region_words LIKE ALL($3))::int * ${EXACT_MATCH_BONUS} AS score
  FROM place_names JOIN places ON id = place_id
  WHERE name = $1 AND region_words LIKE ALL($2)
  ORDER BY score DESC, id
  LIMIT ${MAX_PLACE_RESULTS}`;

const SELECT_SIMILAR = `
  SELECT ${PLACE_COLUMNS}, name, weight
  FROM place_names JOIN places ON id = place_id
  WHERE is_prominent AND abs(length(name) - length($1)) <= ${MAX_EDIT_DISTANCE}
    AND name % $1 AND region_words LIKE ALL($2)
  ORDER BY similarity(name, $1) DESC, weight DESC
  LIMIT 300`;

const SELECT_CITIES = `
  SELECT ${PLACE_COLUMNS}, weight AS score
  FROM place_names JOIN places ON id = place_id
  WHERE name = ANY($1) AND weight >= ${MIN_CITY_WEIGHT} AND NOT is_state_name`;

/** Normalised words contain no LIKE wildcards. */
function buildPrefixPatterns(regionWords: string[]): string[] {
  return regionWords.map((word) => `% ${word}%`);
}

export async function findByPrefix(pool: Pool, prefix: string): Promise<ScoredPlace[]> {
  const { rows } = await pool.query<ScoredPlace>({
    name: 'select_places_by_prefix',
    text: SELECT_BY_PREFIX,
    values: [prefix, prefix + LAST_CODE_POINT],
  });
  return rows;
}

/** Region words match as prefixes. Whole words rank higher: "MA" is a state before it is Marion. */
export async function findInRegion(
  pool: Pool,
  { name, regionWords }: QuerySplit,
): Promise<ScoredPlace[]> {
  const wholeWordPatterns = regionWords.map((word) => `% ${word} %`);
  const { rows } = await pool.query<ScoredPlace>({
    name: 'select_places_in_region',
    text: SELECT_IN_REGION,
    values: [name, buildPrefixPatterns(regionWords), wholeWordPatterns],
  });
  return rows;
}

export async function findLargeCities(pool: Pool, names: string[]): Promise<ScoredPlace[]> {
  const { rows } = await pool.query<ScoredPlace>(SELECT_CITIES, [names]);
  return rows;
}

export async function findMisspelled(
  pool: Pool,
  { name, regionWords }: QuerySplit,
): Promise<ScoredPlace[]> {
  if (name.length < MIN_DISTINCTIVE_LENGTH) return [];
  const { rows } = await runTransaction(pool, async ({ $client }) => {
    // The default of 0.3 misses two swapped letters in a six-letter name.
    await $client.query('SET LOCAL pg_trgm.similarity_threshold = 0.25');
    return $client.query<Place & { name: string; weight: number }>(SELECT_SIMILAR, [
      name,
      buildPrefixPatterns(regionWords),
    ]);
  });
  return rows.flatMap(({ name: candidateName, weight, ...place }) => {
    const editCount = distance(name, candidateName);
    if (editCount > MAX_EDIT_DISTANCE) return [];
    return { ...place, score: weight - editCount * PENALTY_PER_EDIT };
  });
}
