import {
  DUSTHANA_HOUSES,
  KENDRA_HOUSES,
  TRIKONA_HOUSES,
  UPACHAYA_HOUSES,
} from '@/lib/domain/astrology/classical/house-groups';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact, createTermFact, type ArticleFact } from './fact';

const HOUSE_GROUPS = [
  { term: 'kendra', houses: KENDRA_HOUSES },
  { term: 'trikona', houses: TRIKONA_HOUSES },
  { term: 'upachaya', houses: UPACHAYA_HOUSES },
  { term: 'dusthana', houses: DUSTHANA_HOUSES },
] as const;

export function buildHouseArticleFacts(house: number, locale: Locale): ArticleFact[] {
  const { t, names } = locale;
  const groups = HOUSE_GROUPS.filter(({ houses }) => houses.includes(house));
  const oppositeHouse = ((house + 5) % 12) + 1;
  return [
    createFact('opposite', names.getHouseName(oppositeHouse), locale),
    ...groups.map(({ term, houses }) => {
      const others = houses.filter((other) => other !== house).map(names.getOrdinal);
      return createTermFact(
        term,
        t('learn:facts.groupedWith', { houses: locale.formatList(others) }),
        locale,
      );
    }),
  ];
}

export function buildHouseGroupFacts(locale: Locale): ArticleFact[] {
  return HOUSE_GROUPS.map(({ term, houses }) =>
    createTermFact(
      term,
      locale.t('learn:facts.houses', {
        houses: locale.formatList(houses.map(locale.names.getOrdinal)),
      }),
      locale,
    ),
  );
}
