import {
  type ChartWindow,
  getHouse,
  mapUncertain,
  type Planet,
  resolvePointSign,
} from '@/lib/domain/astrology';
import { ASHTAKAVARGA_CONTRIBUTORS } from '@/lib/domain/astrology/classical/ashtakavarga';
import { ASHTAKAVARGA_TABLE } from '@/lib/domain/astrology/classical/ashtakavarga-table';
import type { Working } from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact } from '../working-facts';

/** Whether each of the eight gives `planet` a point in `sign`, and from which house. */
export function buildPointsWorking(
  chartWindow: ChartWindow,
  planet: Planet,
  sign: number,
  { t, names, formatList }: Locale,
): Working {
  const name = names.getBodyName(planet);
  const facts = ASHTAKAVARGA_CONTRIBUTORS.map((point) => {
    const contributor = names.getBodyName(point);
    const houses = ASHTAKAVARGA_TABLE[planet][point];
    const text = mapUncertain(resolvePointSign(chartWindow, point), (origin) => {
      const house = getHouse(sign, origin);
      return t(`ashtakavarga:working.${houses.includes(house) ? 'point' : 'noPoint'}`, {
        position: names.getOrdinal(house),
        sign: names.getSignName(origin),
      });
    });
    const positions = formatList(houses.map(names.getOrdinal));
    return createFact(contributor, text, () => ({
      facts: [],
      rule: t('ashtakavarga:working.contributorRule', { name, contributor, positions }),
    }));
  });
  return { facts, rule: t('ashtakavarga:working.rule', { name, sign: names.getSignName(sign) }) };
}
