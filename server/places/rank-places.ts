import { MAX_PLACE_RESULTS } from '@/lib/contract/places';

import type { ScoredPlace } from './scored-place';

/** Four letters outweigh an exact match and an edit. The two of a state's abbreviation do not. */
const BONUS_PER_LETTER = 1.25;

/**
 * A guess gains for each letter after the first word that it reads as part of the name:
 * "Port Blare" is a misspelled Port Blair before it is a Port in an unknown region.
 */
function getRankingScore({ isGuess, score, spelling = '' }: ScoredPlace): number {
  const [, ...laterWords] = spelling.split(' ');
  return isGuess ? score + laterWords.join('').length * BONUS_PER_LETTER : score;
}

function comparePlaces(left: ScoredPlace, right: ScoredPlace): number {
  return (
    Number(left.isGuess) - Number(right.isGuess) || getRankingScore(right) - getRankingScore(left)
  );
}

/** Matches before guesses, then by score. Of a place's duplicates, the first is kept. */
export function rankPlaces(places: ScoredPlace[], limit = MAX_PLACE_RESULTS): ScoredPlace[] {
  const sorted = [...places].sort(comparePlaces);
  const labels = sorted.map(({ label }) => label);
  return sorted.filter(({ label }, index) => labels.indexOf(label) === index).slice(0, limit);
}
