import { stripAccents } from '@/lib/contract/search-text';

import type { Town } from './merge-towns';
import type { Region } from './regions';

/** GeoNames adds transliteration marks (Thāne) that these countries' English spellings lack. */
const UNACCENTED_COUNTRY_CODES = new Set(['IN', 'NP', 'PK', 'BD', 'LK', 'BT']);

interface LabelCandidates {
  short: string;
  withDistrict: string;
  withCoordinates: string;
}

export function buildLabelCandidates(
  town: Town,
  { district, state, country }: Region,
): LabelCandidates {
  function joinParts(parts: string[]): string {
    const spellings = UNACCENTED_COUNTRY_CODES.has(town.countryCode)
      ? parts.map(stripAccents)
      : parts;
    return [...new Set(spellings.filter(Boolean))].join(', ');
  }

  const withDistrict = joinParts([town.name, district, state, country]);
  const coordinates = `${town.latitude.toFixed(3)}, ${town.longitude.toFixed(3)}`;
  return {
    short: joinParts([town.name, state, country]),
    withDistrict,
    withCoordinates: `${withDistrict} (${coordinates})`,
  };
}

/** Of namesakes in one district, only the first in the list is labelled without coordinates. */
export function selectUniqueLabels(candidatesByTown: LabelCandidates[]): string[] {
  const townCounts = new Map<string, number>();
  for (const { short } of candidatesByTown) townCounts.set(short, (townCounts.get(short) ?? 0) + 1);

  const usedLabels = new Set<string>();
  return candidatesByTown.map(({ short, withDistrict, withCoordinates }) => {
    if (townCounts.get(short) === 1) return short;
    if (usedLabels.has(withDistrict)) return withCoordinates;
    usedLabels.add(withDistrict);
    return withDistrict;
  });
}
