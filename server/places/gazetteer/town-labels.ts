import { stripAccents } from '@/lib/contract/search-text';

import { groupBy } from './group-by';
import type { Town } from './merge-towns';
import type { PostalLocality } from './postal-localities';
import { getRegion, type Region } from './regions';

/** GeoNames adds transliteration marks (Thāne) that these countries' English spellings lack. */
const UNACCENTED_COUNTRY_CODES = new Set(['IN', 'NP', 'PK', 'BD', 'LK', 'BT']);

interface LabelCandidates {
  short: string;
  withDistrict: string;
  withCoordinates: string;
}

function joinLabelParts({ countryCode }: Town, parts: string[]): string {
  const spellings = UNACCENTED_COUNTRY_CODES.has(countryCode) ? parts.map(stripAccents) : parts;
  return [...new Set(spellings.filter(Boolean))].join(', ');
}

export function buildLabelCandidates(
  town: Town,
  { district, state, country }: Region,
): LabelCandidates {
  const withDistrict = joinLabelParts(town, [town.name, district, state, country]);
  const coordinates = `${town.latitude.toFixed(3)}, ${town.longitude.toFixed(3)}`;
  return {
    short: joinLabelParts(town, [town.name, state, country]),
    withDistrict,
    withCoordinates: `${withDistrict} (${coordinates})`,
  };
}

/** Of namesakes in one district, only the first in the list is labelled without coordinates. */
export function selectUniqueLabels(candidatesByTown: LabelCandidates[]): string[] {
  const usesByLabel = groupBy(candidatesByTown, ({ short }) => short);
  const usedLabels = new Set<string>();
  return candidatesByTown.map(({ short, withDistrict, withCoordinates }) => {
    if (usesByLabel.get(short)?.length === 1) return short;
    if (usedLabels.has(withDistrict)) return withCoordinates;
    usedLabels.add(withDistrict);
    return withDistrict;
  });
}

/** A label has the district, and also the PIN code if another locality or a town would share it. */
export function buildLocalityLabels(localities: PostalLocality[], townLabels: string[]): string[] {
  const labels = localities.map((locality) => {
    const { district, state, country } = getRegion(locality);
    return joinLabelParts(locality, [locality.name, district || locality.district, state, country]);
  });
  const usesByLabel = groupBy([...townLabels, ...labels], (label) => label);
  return labels.map((label, index) =>
    usesByLabel.get(label)?.length === 1 ? label : `${label} (${localities[index].pinCode})`,
  );
}
