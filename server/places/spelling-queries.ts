import { MAX_PLACE_RESULTS } from '@/lib/contract/places';

import type { QuerySplit } from './parse-query';
import {
  buildPhoneticKey,
  containsDevanagari,
  romanizeName,
  romanizeWithoutSchwas,
} from './phonetic-key';
import {
  buildPrefixPatterns,
  EXACT_MATCH_BONUS,
  listRegionTerms,
  PLACE_COLUMNS,
  PREFERRED_COUNTRY_BONUS,
  type ScoredPlace,
  type SearchContext,
} from './scored-place';

const PENALTY_PER_EDIT = 2.5;
/** Edits between two spellings of one phonetic key are weaker evidence of a different name. */
const PENALTY_PER_PHONETIC_EDIT = 1;
/** A shorter name is two edits away from thousands of others. */
const MIN_NAME_LENGTH = 4;
/** PostgreSQL's `levenshtein` throws past 255 characters, which romanisation can reach. */
const MAX_NAME_LENGTH = 40;

export interface SpellingTolerance {
  maxEditCount: number;
  minWeight: number;
  /** Whether a major name may differ in both its first three and its last three letters. */
  isExhaustive: boolean;
}

/** Folds the Latin spellings of one Devanagari letter, and drops spaces and the inherent vowel. */
function foldSpelling(expression: string): string {
  const folded = `replace(replace(replace(${expression}, 'f', 'ph'), 'ee', 'i'), 'oo', 'u')`;
  return `translate(${folded}, 'wyza ', 'vij')`;
}

const IS_TRANSLITERATION = `levenshtein(${foldSpelling('name')}, ${foldSpelling('$1')}) <= 1`;

const SELECT_BY_PHONETIC_KEY = `
  SELECT ${PLACE_COLUMNS},
         NOT ($5 AND region_words LIKE ALL($3) AND ${IS_TRANSLITERATION}) AS "isGuess",
         weight + (country_code = $2)::int * ${2 * PREFERRED_COUNTRY_BONUS}
           + $5::int * ${EXACT_MATCH_BONUS}
           - levenshtein(replace(name, 'f', 'ph'), replace($1, 'f', 'ph'))
             * ${PENALTY_PER_PHONETIC_EDIT} AS score
  FROM place_names JOIN places ON id = place_id
  WHERE phonetic_key = $4 AND ($5 OR region_words LIKE ALL($3))
  ORDER BY "isGuess", score DESC, id
  LIMIT ${2 * MAX_PLACE_RESULTS}`;

function buildLengthCondition(maxDifference: string): string {
  return `length(name) BETWEEN length($1) - ${maxDifference} AND length($1) + ${maxDifference}`;
}

/**
 * Each condition has an index of its own, which bounds the number of names that are compared. The
 * second compares the most names for the fewest hits, so `isExhaustive` ($6) switches it.
 */
const CANDIDATE_CONDITIONS = [
  `is_prominent AND left(name, 3) = left($1, 3) AND ${buildLengthCondition('1')}`,
  `$6 AND is_major AND left(name, 1) = left($1, 1) AND ${buildLengthCondition('$4')}`,
  `is_major AND right(name, 3) = right($1, 3) AND ${buildLengthCondition('$4')}`,
];

/** Weight 5 is the primary name of a town of 10,000 people. Smaller places get one edit. */
const EDIT_LIMIT = '(CASE WHEN weight >= 5 THEN $4 ELSE 1 END)';

const SELECT_SIMILAR_NAMES = CANDIDATE_CONDITIONS.map(
  (condition) => `
    SELECT name, place_id, weight, country_code FROM place_names
    WHERE ${condition} AND weight >= $5
      AND levenshtein_less_equal(name, $1, ${EDIT_LIMIT}) <= ${EDIT_LIMIT}`,
).join(' UNION ALL ');

const SELECT_MISSPELLED = `
  SELECT ${PLACE_COLUMNS}, true AS "isGuess", score
  FROM (
    SELECT place_id, max(
      weight + (country_code = $2)::int * ${2 * PREFERRED_COUNTRY_BONUS}
        - levenshtein(name, $1) * ${PENALTY_PER_EDIT}
    ) AS score
    FROM (${SELECT_SIMILAR_NAMES}) AS candidates
    GROUP BY place_id
  ) AS matches
  JOIN places ON id = place_id
  WHERE region_words LIKE ALL($3)
  ORDER BY score DESC, id
  LIMIT ${MAX_PLACE_RESULTS}`;

/**
 * Indian and Nepali places that sound like `name`. A Latin name gives guesses inside the region.
 * A Devanagari one gives matches for its transliterations there, and guesses anywhere.
 */
export async function findByPhoneticKey(
  { pool, preferredCountryCode }: SearchContext,
  { name, regionWords }: QuerySplit,
): Promise<ScoredPlace[]> {
  if (name.length > MAX_NAME_LENGTH) return [];
  const { rows } = await pool.query<ScoredPlace>({
    name: 'select_places_by_phonetic_key',
    text: SELECT_BY_PHONETIC_KEY,
    values: [
      romanizeWithoutSchwas(name),
      preferredCountryCode,
      buildPrefixPatterns(listRegionTerms(regionWords)),
      buildPhoneticKey(name),
      containsDevanagari(name),
    ],
  });
  return rows;
}

export async function findMisspelled(
  { pool, preferredCountryCode }: SearchContext,
  { name, regionWords }: QuerySplit,
  { maxEditCount, minWeight, isExhaustive }: SpellingTolerance,
): Promise<ScoredPlace[]> {
  if (name.length < MIN_NAME_LENGTH || name.length > MAX_NAME_LENGTH) return [];
  const { rows } = await pool.query<ScoredPlace>({
    name: 'select_misspelled_places',
    text: SELECT_MISSPELLED,
    values: [
      romanizeName(name),
      preferredCountryCode,
      buildPrefixPatterns(listRegionTerms(regionWords)),
      maxEditCount,
      minWeight,
      isExhaustive,
    ],
  });
  return rows;
}
