import type { Pool } from 'pg';

import {
  MAX_PLACE_RESULTS,
  MIN_PLACE_QUERY_LENGTH,
  type Place,
  type PlaceQuery,
} from '@/lib/contract/places';

import { findByName, findByPrefix, findLargeCities, MIN_CITY_WEIGHT } from './name-queries';
import {
  isSpellCheckable,
  listPhrases,
  listQuerySplits,
  listQueryWords,
  type QuerySplit,
} from './parse-query';
import { containsDevanagari } from './phonetic-key';
import type { ScoredPlace, SearchContext } from './scored-place';
import { findByPhoneticKey, findMisspelled } from './spelling-queries';

/** An exact match on the primary name of a town of 10,000 people reaches this score. */
const CONFIDENT_SCORE = 7;
const ANY_PLACE = { maxEditCount: 2, minWeight: 0 };
const LARGE_CITIES = { maxEditCount: 1, minWeight: MIN_CITY_WEIGHT, isExhaustive: true };

/** Matches before guesses, then by score. Of a place's duplicates, the first is kept. */
function rankPlaces(places: ScoredPlace[], limit = MAX_PLACE_RESULTS): ScoredPlace[] {
  const sorted = [...places].sort(
    (left, right) => Number(left.isGuess) - Number(right.isGuess) || right.score - left.score,
  );
  const labels = sorted.map(({ label }) => label);
  return sorted.filter(({ label }, index) => labels.indexOf(label) === index).slice(0, limit);
}

/** Places whose name is spelled as in `split`, inside or outside its region. */
async function findNamesakes(context: SearchContext, split: QuerySplit): Promise<ScoredPlace[]> {
  const places =
    split.regionWords.length === 0
      ? await findByPrefix(context, split.name)
      : await findByName(context, split);
  if (containsDevanagari(split.name)) places.push(...(await findByPhoneticKey(context, split)));
  return places;
}

/** Places inside the region of `split` whose name is spelled differently. */
async function findSimilar(context: SearchContext, split: QuerySplit): Promise<ScoredPlace[]> {
  // Only one split has a one-word name, so a query gets one exhaustive search.
  const isExhaustive = !split.name.includes(' ');
  const places = await findMisspelled(context, split, { ...ANY_PLACE, isExhaustive });
  if (!containsDevanagari(split.name)) places.push(...(await findByPhoneticKey(context, split)));
  return places;
}

export async function searchGazetteer(pool: Pool, { q, region }: PlaceQuery): Promise<Place[]> {
  const words = listQueryWords(q);
  const query = words.join(' ');
  if (query.length < MIN_PLACE_QUERY_LENGTH) return [];

  const context = { pool, preferredCountryCode: region ?? '' };
  const splits = listQuerySplits(words);
  const namesakes: ScoredPlace[] = [];
  for (const split of splits) namesakes.push(...(await findNamesakes(context, split)));

  const matches = namesakes.filter(({ isGuess }) => !isGuess);
  if (matches.some(({ score }) => score >= CONFIDENT_SCORE)) return rankPlaces(matches);
  if (matches.length > 0) {
    // A misspelled city is often the start of a village's name, so the best one keeps a row.
    const cities = await findMisspelled(context, { name: query, regionWords: [] }, LARGE_CITIES);
    const matchLimit = MAX_PLACE_RESULTS - Math.min(cities.length, 1);
    return rankPlaces([...rankPlaces(matches, matchLimit), ...cities]);
  }

  const guesses: ScoredPlace[] = [];
  for (const split of splits.filter(isSpellCheckable)) {
    guesses.push(...(await findSimilar(context, split)));
  }
  // The gazetteer has no streets or hospitals, but the query may name their city.
  if (guesses.length === 0) guesses.push(...(await findLargeCities(context, listPhrases(words))));
  return rankPlaces([...namesakes, ...guesses]);
}
