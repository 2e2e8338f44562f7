import { stripAccents } from '../normalize-name';
import type { Town } from './merge-towns';
import type { Region } from './regions';

/** GeoNames adds transliteration marks (Thāne) that these countries' English spellings lack. */
const UNACCENTED_COUNTRY_CODES = new Set(['IN', 'NP', 'PK', 'BD', 'LK', 'BT']);

/** From the shortest to the most specific. */
export function listLabelCandidates(town: Town, { district, state, country }: Region): string[] {
  function joinParts(parts: string[]): string {
    const spellings = UNACCENTED_COUNTRY_CODES.has(town.countryCode)
      ? parts.map(stripAccents)
      : parts;
    return [...new Set(spellings.filter(Boolean))].join(', ');
  }

  const withDistrict = joinParts([town.name, district, state, country]);
  return [
    joinParts([town.name, state, country]),
    withDistrict,
    `${withDistrict} (${town.latitude.toFixed(2)}, ${town.longitude.toFixed(2)})`,
  ];
}

/** Selects, for each town, the shortest of its candidates that fits no other town. */
export function selectUniqueLabels(candidatesByTown: string[][]): string[] {
  const townCounts = new Map<string, number>();
  for (const label of candidatesByTown.flatMap((candidates) => [...new Set(candidates)])) {
    townCounts.set(label, (townCounts.get(label) ?? 0) + 1);
  }
  return candidatesByTown.map(
    (candidates) =>
      candidates.find((label) => townCounts.get(label) === 1) ?? candidates[candidates.length - 1],
  );
}
