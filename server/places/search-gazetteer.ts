import type { Pool } from 'pg';

import { MAX_PLACE_RESULTS, MIN_PLACE_QUERY_LENGTH, type Place } from '@/lib/contract/places';

import { normalizePlaceName } from './normalize-name';
import {
  findByPrefix,
  findInRegion,
  findLargeCities,
  findMisspelled,
  type QuerySplit,
  type ScoredPlace,
} from './place-queries';

/** An exact match on the primary name of a town of 1,000 people reaches this score. */
const CONFIDENT_SCORE = 6;
const MAX_NAME_WORD_COUNT = 4;
const REGION_STEM_LENGTH = 3;

function listRegionSplits(query: string): QuerySplit[] {
  const words = query.split(' ');
  const splitCount = Math.min(words.length - 1, MAX_NAME_WORD_COUNT);
  return Array.from({ length: splitCount }, (_, index) => ({
    name: words.slice(0, index + 1).join(' '),
    regionWords: words.slice(index + 1),
  }));
}

/** Every run of up to MAX_NAME_WORD_COUNT consecutive words. */
function listPhrases(query: string): string[] {
  const words = query.split(' ');
  const phrases: string[] = [];
  for (let start = 0; start < words.length; start++) {
    const maxEnd = Math.min(words.length, start + MAX_NAME_WORD_COUNT);
    for (let end = start + 1; end <= maxEnd; end++) phrases.push(words.slice(start, end).join(' '));
  }
  return phrases;
}

function rankMatches(matches: ScoredPlace[]): Place[] {
  const sorted = [...matches].sort((left, right) => right.score - left.score);
  const placesByLabel = new Map(sorted.map(({ score: _score, ...place }) => [place.label, place]));
  return [...placesByLabel.values()].slice(0, MAX_PLACE_RESULTS);
}

export async function searchGazetteer(pool: Pool, rawQuery: string): Promise<Place[]> {
  const query = normalizePlaceName(rawQuery);
  if (query.length < MIN_PLACE_QUERY_LENGTH) return [];

  const regionSplits = listRegionSplits(query);
  const matches = await findByPrefix(pool, query);
  for (const split of regionSplits) matches.push(...(await findInRegion(pool, split)));

  if (!matches.some(({ score }) => score >= CONFIDENT_SCORE)) {
    for (const split of [{ name: query, regionWords: [] }, ...regionSplits]) {
      matches.push(...(await findMisspelled(pool, split)));
    }
  }
  if (matches.length === 0) {
    // The region may be the misspelled part, which its first letters rarely are.
    for (const { name, regionWords } of regionSplits) {
      const stems = regionWords.map((word) => word.slice(0, REGION_STEM_LENGTH));
      matches.push(...(await findInRegion(pool, { name, regionWords: stems })));
    }
  }
  if (matches.length === 0) {
    // The gazetteer has few neighbourhoods and no hospitals, but the query may name their city.
    matches.push(...(await findLargeCities(pool, listPhrases(query))));
  }

  return rankMatches(matches);
}
