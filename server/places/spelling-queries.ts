import { MAX_PLACE_RESULTS } from '@/lib/contract/places';
import { containsDevanagari } from '@/lib/contract/search-text';

import type { QuerySplit } from './parse-query';
import { buildPhoneticKey, romanizeName, romanizeWithoutSchwas } from './phonetic-key';
import {
  buildPrefixPatterns,
  buildSplitStatement,
  EXACT_MATCH_BONUS,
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

/** The primary name of a town of 10,000 people. */
const MIN_TOWN_WEIGHT = 5;

export interface SpellingTolerance {
  maxEditCount: number;
  minWeight: number;
}

/** Folds the Latin spellings of one Devanagari letter, and drops spaces and the inherent vowel. */
function foldSpelling(expression: string): string {
  const folded = `replace(replace(replace(${expression}, 'f', 'ph'), 'ee', 'i'), 'oo', 'u')`;
  return `translate(${folded}, 'wyza ', 'vij')`;
}

const IS_TRANSLITERATION = `
  levenshtein(${foldSpelling('name')}, ${foldSpelling('split.spelling')}) <= 1`;

const SELECT_BY_PHONETIC_KEY = buildSplitStatement(
  'spelling text, prefixes text[], key text, devanagari boolean',
  `SELECT ${PLACE_COLUMNS},
          NOT (split.devanagari AND region_words LIKE ALL(split.prefixes) AND ${IS_TRANSLITERATION})
            AS "isGuess",
          weight + (country_code = $2)::int * ${2 * PREFERRED_COUNTRY_BONUS}
            + split.devanagari::int * ${EXACT_MATCH_BONUS}
            - levenshtein(replace(name, 'f', 'ph'), replace(split.spelling, 'f', 'ph'))
              * ${PENALTY_PER_PHONETIC_EDIT} AS score
   FROM place_names JOIN places ON id = place_id
   WHERE phonetic_key = split.key
     AND (split.devanagari OR name <> split.spelling)
     AND (split.devanagari OR region_words LIKE ALL(split.prefixes))
   ORDER BY "isGuess", score DESC, id
   LIMIT ${2 * MAX_PLACE_RESULTS}`,
);

const LENGTH = 'length(split.spelling)';
/** A list, unlike a range, lets the index skip the names below `min_weight`. */
const HAS_ADJACENT_LENGTH = `length(name) = ANY(ARRAY[${LENGTH} - 1, ${LENGTH}, ${LENGTH} + 1])`;
const HAS_SIMILAR_LENGTH = `length(name) BETWEEN ${LENGTH} - $3 AND ${LENGTH} + $3`;

/**
 * Each condition has an index of its own, which bounds the number of names that are compared. The
 * second compares the most names for the fewest hits, so only one split of a query has it.
 */
const CANDIDATE_CONDITIONS = [
  `is_prominent AND left(name, 3) = left(split.spelling, 3) AND ${HAS_ADJACENT_LENGTH}`,
  `split.exhaustive AND is_major AND left(name, 1) = left(split.spelling, 1)
     AND ${HAS_SIMILAR_LENGTH}`,
  `is_major AND right(name, 3) = right(split.spelling, 3) AND ${HAS_SIMILAR_LENGTH}`,
];

/** Places smaller than a town get one edit. */
const EDIT_LIMIT = `(CASE WHEN weight >= ${MIN_TOWN_WEIGHT} THEN $3 ELSE 1 END)`;

const SELECT_SIMILAR_NAMES = CANDIDATE_CONDITIONS.map(
  (condition) => `
    SELECT name, place_id, weight, country_code FROM place_names
    WHERE ${condition} AND weight >= split.min_weight
      AND levenshtein_less_equal(name, split.spelling, ${EDIT_LIMIT}) <= ${EDIT_LIMIT}`,
).join(' UNION ALL ');

const SELECT_MISSPELLED = buildSplitStatement(
  'spelling text, prefixes text[], exhaustive boolean, min_weight real',
  `SELECT ${PLACE_COLUMNS}, true AS "isGuess", score
   FROM (
     SELECT place_id, max(
       weight + (country_code = $2)::int * ${2 * PREFERRED_COUNTRY_BONUS}
         - levenshtein(name, split.spelling) * ${PENALTY_PER_EDIT}::real
     ) AS score
     FROM (${SELECT_SIMILAR_NAMES}) AS candidates
     GROUP BY place_id
   ) AS matches
   JOIN places ON id = place_id
   WHERE region_words LIKE ALL(split.prefixes)
   ORDER BY score DESC, id
   LIMIT ${MAX_PLACE_RESULTS}`,
);

/**
 * Indian and Nepali places that sound like a split's name. A Latin name gives guesses inside the
 * region. A Devanagari one gives matches for its transliterations there, and guesses anywhere.
 */
export async function findByPhoneticKey(
  { pool, preferredCountryCode }: SearchContext,
  splits: QuerySplit[],
): Promise<ScoredPlace[]> {
  const splitRows = splits
    .filter(({ name }) => name.length <= MAX_NAME_LENGTH)
    .map(({ name, regionWords }) => ({
      spelling: romanizeWithoutSchwas(name),
      prefixes: buildPrefixPatterns(regionWords),
      key: buildPhoneticKey(name),
      devanagari: containsDevanagari(name),
    }));
  if (splitRows.length === 0) return [];
  const { rows } = await pool.query<ScoredPlace>({
    name: 'select_places_by_phonetic_key',
    text: SELECT_BY_PHONETIC_KEY,
    values: [JSON.stringify(splitRows), preferredCountryCode],
  });
  return rows;
}

/** Places inside a split's region whose name is within `maxEditCount` edits of the split's. */
export async function findMisspelled(
  { pool, preferredCountryCode }: SearchContext,
  splits: QuerySplit[],
  { maxEditCount, minWeight }: SpellingTolerance,
): Promise<ScoredPlace[]> {
  const splitRows = splits
    .filter(({ name }) => name.length >= MIN_NAME_LENGTH && name.length <= MAX_NAME_LENGTH)
    .map(({ name, regionWords }) => ({
      spelling: romanizeName(name),
      prefixes: buildPrefixPatterns(regionWords),
      exhaustive: splits.length === 1 || !name.includes(' '),
      // To bound a long query's cost, a two-word village with a region is found only by its sound.
      min_weight: name.includes(' ') && regionWords.length > 0 ? MIN_TOWN_WEIGHT : minWeight,
    }));
  if (splitRows.length === 0) return [];
  const { rows } = await pool.query<ScoredPlace>({
    name: 'select_misspelled_places',
    text: SELECT_MISSPELLED,
    values: [JSON.stringify(splitRows), preferredCountryCode, maxEditCount],
  });
  return rows;
}
