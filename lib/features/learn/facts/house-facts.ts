import {
  DUSTHANA_HOUSES,
  KENDRA_HOUSES,
  TRIKONA_HOUSES,
  UPACHAYA_HOUSES,
} from '@/lib/domain/astrology/classical/house-groups';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { formatList } from '@/lib/platform/i18n/format-list';
import { i18n } from '@/lib/platform/i18n/i18n';

import { createFact, createTermFact, type ArticleFact } from './fact';

const HOUSE_GROUPS = [
  { term: 'kendra', houses: KENDRA_HOUSES },
  { term: 'trikona', houses: TRIKONA_HOUSES },
  { term: 'upachaya', houses: UPACHAYA_HOUSES },
  { term: 'dusthana', houses: DUSTHANA_HOUSES },
] as const;

export function buildHouseArticleFacts(house: number, names: AstrologyNames): ArticleFact[] {
  const groups = HOUSE_GROUPS.filter(({ houses }) => houses.includes(house));
  const oppositeHouse = ((house + 5) % 12) + 1;
  return [
    createFact('opposite', names.getHouseName(oppositeHouse)),
    ...groups.map(({ term, houses }) => {
      const others = houses.filter((other) => other !== house).map(names.getOrdinal);
      return createTermFact(
        term,
        i18n.t('learn:facts.groupedWith', { houses: formatList(others) }),
        names,
      );
    }),
  ];
}

export function buildHouseGroupFacts(names: AstrologyNames): ArticleFact[] {
  return HOUSE_GROUPS.map(({ term, houses }) =>
    createTermFact(
      term,
      i18n.t('learn:facts.houses', { houses: formatList(houses.map(names.getOrdinal)) }),
      names,
    ),
  );
}
