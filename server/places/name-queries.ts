import { MAX_PLACE_RESULTS } from '@/lib/contract/places';

import type { QuerySplit } from './parse-query';
import {
  buildPrefixPatterns,
  buildSplitStatement,
  EXACT_MATCH_BONUS,
  PLACE_COLUMNS,
  PREFERRED_COUNTRY_BONUS,
  type ScoredPlace,
  type SearchContext,
} from './scored-place';

/** "sa" starts 30,000 names. Past this many in index order, only major names are read. */
const MAX_SCANNED_NAMES = 300;
/** The primary name of a city of 300,000 people, or another name of a city of three million. */
export const MIN_CITY_WEIGHT = 6.48;
/** A misspelled region usually has its first letters right. */
const REGION_STEM_LENGTH = 4;
const REGION_STEM_BONUS = 5;

const LAST_CODE_POINT = '\u{10FFFF}';

/**
 * The pattern operators, unlike LIKE, can use the prefix indexes in a prepared statement. The
 * subqueries hide the values from the planner, which would otherwise plan again for each prefix.
 */
const HAS_PREFIX = 'name ~>=~ (SELECT $1::text) AND name ~<~ (SELECT $3::text)';

const SELECT_BY_PREFIX = `
  SELECT ${PLACE_COLUMNS}, false AS "isGuess", score
  FROM (
    SELECT place_id, max(
      weight + (name = $1)::int * ${EXACT_MATCH_BONUS}
        + (country_code = $2)::int * ${PREFERRED_COUNTRY_BONUS}
    ) AS score
    FROM (
      (SELECT * FROM place_names WHERE ${HAS_PREFIX}
       ORDER BY name USING ~<~ LIMIT ${MAX_SCANNED_NAMES})
      UNION ALL
      SELECT * FROM place_names WHERE ${HAS_PREFIX} AND is_major
    ) AS candidates
    WHERE NOT is_state_name OR name = $1
    GROUP BY place_id
    ORDER BY score DESC, place_id
    LIMIT ${MAX_PLACE_RESULTS}
  ) AS matches
  JOIN places ON id = place_id`;

const SELECT_BY_NAME = buildSplitStatement(
  'spelling text, prefixes text[], words text[], stems text[]',
  `SELECT ${PLACE_COLUMNS}, NOT region_words LIKE ALL(split.prefixes) AS "isGuess",
          weight + (country_code = $2)::int * ${PREFERRED_COUNTRY_BONUS}
            + (region_words LIKE ALL(split.words))::int * ${EXACT_MATCH_BONUS}
            + (region_words LIKE ANY(split.stems))::int * ${REGION_STEM_BONUS}
            + ${EXACT_MATCH_BONUS} AS score
   FROM place_names JOIN places ON id = place_id
   WHERE name = split.spelling
   ORDER BY "isGuess", score DESC, id
   LIMIT ${MAX_PLACE_RESULTS}`,
);

const SELECT_CITIES = `
  SELECT ${PLACE_COLUMNS}, true AS "isGuess", weight AS score
  FROM place_names JOIN places ON id = place_id
  WHERE name = ANY($1) AND is_major AND weight >= ${MIN_CITY_WEIGHT}`;

export async function findByPrefix(
  { pool, preferredCountryCode }: SearchContext,
  prefix: string,
): Promise<ScoredPlace[]> {
  const { rows } = await pool.query<ScoredPlace>({
    name: 'select_places_by_prefix',
    text: SELECT_BY_PREFIX,
    values: [prefix, preferredCountryCode, prefix + LAST_CODE_POINT],
  });
  return rows;
}

/** Counts code points, because PostgreSQL refuses JSON with an unpaired surrogate. */
function getRegionStem(word: string): string {
  return [...word].slice(0, REGION_STEM_LENGTH).join('');
}

/**
 * Places of exactly a split's name; those outside its region are guesses. Region words match as
 * prefixes, and whole words rank higher: "MA" is a state before it is Marion.
 */
export async function findByName(
  { pool, preferredCountryCode }: SearchContext,
  splits: QuerySplit[],
): Promise<ScoredPlace[]> {
  if (splits.length === 0) return [];
  const splitRows = splits.map(({ name, regionWords }) => ({
    spelling: name,
    prefixes: buildPrefixPatterns(regionWords),
    words: regionWords.map((word) => `% ${word} %`),
    stems: buildPrefixPatterns(regionWords.map(getRegionStem)),
  }));
  const { rows } = await pool.query<ScoredPlace>({
    name: 'select_places_by_name',
    text: SELECT_BY_NAME,
    values: [JSON.stringify(splitRows), preferredCountryCode],
  });
  return rows;
}

export async function findLargeCities(
  { pool }: SearchContext,
  names: string[],
): Promise<ScoredPlace[]> {
  const { rows } = await pool.query<ScoredPlace>({
    name: 'select_large_cities',
    text: SELECT_CITIES,
    values: [names],
  });
  return rows;
}
