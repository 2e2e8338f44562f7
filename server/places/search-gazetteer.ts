import type { Pool } from 'pg';

import {
  MAX_PLACE_RESULTS,
  MIN_PLACE_QUERY_LENGTH,
  type Place,
  type PlaceQuery,
} from '@/lib/contract/places';
import { containsDevanagari } from '@/lib/contract/search-text';

import { findByName, findByPrefix, findLargeCities, MIN_CITY_WEIGHT } from './name-queries';
import {
  countWords,
  isSpellCheckable,
  listPhrases,
  listQuerySplits,
  listQueryWords,
  type QuerySplit,
} from './parse-query';
import { rankPlaces } from './rank-places';
import type { ScoredPlace, SearchContext } from './scored-place';
import { findByPhoneticKey, findMisspelled } from './spelling-queries';

/** An exact match on the primary name of a town of 10,000 people reaches this score. */
const CONFIDENT_SCORE = 7;
const ANY_PLACE = { maxEditCount: 2, minWeight: 0 };
const LARGE_CITIES = { maxEditCount: 1, minWeight: MIN_CITY_WEIGHT };

/** Places whose name is spelled as in one of `splits`, inside or outside its region. */
async function findNamesakes(context: SearchContext, splits: QuerySplit[]): Promise<ScoredPlace[]> {
  const devanagariSplits = splits.filter(({ name }) => containsDevanagari(name));
  return [
    ...(await findByName(context, splits.slice(0, -1))),
    ...(await findByPrefix(context, splits[splits.length - 1].name)),
    ...(await findByPhoneticKey(context, devanagariSplits)),
  ];
}

/** Indian and Nepali places that sound like a Latin name. `findNamesakes` covers Devanagari. */
function findHomophones(context: SearchContext, splits: QuerySplit[]): Promise<ScoredPlace[]> {
  const latinSplits = splits.filter(({ name }) => !containsDevanagari(name));
  return findByPhoneticKey(context, latinSplits.filter(isSpellCheckable));
}

/** Ranks `matches`, of which none is confident, with the guesses that they could hide. */
async function addGuesses(
  context: SearchContext,
  splits: QuerySplit[],
  matches: ScoredPlace[],
): Promise<ScoredPlace[]> {
  // A misspelled city is often the start of a village's name, so the best one keeps a row.
  const cities = await findMisspelled(context, splits.slice(-1), LARGE_CITIES);
  const matchLimit = MAX_PLACE_RESULTS - Math.min(cities.length, 1);
  const homophones = matches.length < matchLimit ? await findHomophones(context, splits) : [];
  return rankPlaces([...rankPlaces(matches, matchLimit), ...cities, ...homophones]);
}

/** A misspelling ranks below each namesake of as many words, so a page of those would cut it off. */
function hasFullPage({ name }: QuerySplit, namesakes: ScoredPlace[]): boolean {
  const higherRanked = namesakes.filter(
    ({ spelling = '' }) => countWords(spelling) >= countWords(name),
  );
  return higherRanked.length >= MAX_PLACE_RESULTS;
}

async function findPlaces(context: SearchContext, words: string[]): Promise<ScoredPlace[]> {
  const splits = listQuerySplits(words);
  const namesakes = await findNamesakes(context, splits);
  const matches = namesakes.filter(({ isGuess }) => !isGuess);
  if (matches.some(({ score }) => score >= CONFIDENT_SCORE)) return rankPlaces(matches);
  if (matches.length > 0) return addGuesses(context, splits, matches);

  const checkedSplits = splits.filter(
    (split) => isSpellCheckable(split) && !hasFullPage(split, namesakes),
  );
  const guesses = [
    ...(await findMisspelled(context, checkedSplits, ANY_PLACE)),
    ...(await findHomophones(context, checkedSplits)),
  ];
  // The gazetteer has no streets or hospitals, but the query may name their city.
  if (guesses.length === 0) guesses.push(...(await findLargeCities(context, listPhrases(words))));
  return rankPlaces([...namesakes, ...guesses]);
}

export async function searchGazetteer(pool: Pool, { q, region }: PlaceQuery): Promise<Place[]> {
  const words = listQueryWords(q);
  if (words.join(' ').length < MIN_PLACE_QUERY_LENGTH) return [];
  const places = await findPlaces({ pool, preferredCountryCode: region ?? '' }, words);
  return places.map(({ score, spelling, ...place }) => place);
}
