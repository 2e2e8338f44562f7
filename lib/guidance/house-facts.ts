import {
  getPlacement,
  getSignOfHouse,
  resolveValue,
  SIGN_RULERS,
  type Chart,
  type ChartWindow,
  type Uncertain,
} from '@/lib/astrology';
import type { AstrologyNames } from '@/lib/i18n/astrology-names';
import { formatList } from '@/lib/i18n/format-list';
import { i18n } from '@/lib/i18n/i18n';

const t = i18n.getFixedT(null, 'guidance');

export interface HouseFact {
  label: string;
  value: Uncertain<string>;
}

/** The sign, occupants and ruler of a natal `house`. `window` must have a birth time. */
export function resolveHouseFacts(
  window: ChartWindow,
  house: number,
  names: AstrologyNames,
): HouseFact[] {
  const getSign = (chart: Chart): number => getSignOfHouse(house, chart.ascendant.sign);

  function describeOccupants(chart: Chart): string {
    const occupants = chart.bodies.filter((placement) => placement.house === house);
    if (occupants.length === 0) return t('houses.noOccupants');
    return formatList(occupants.map(({ body }) => names.getBodyName(body)));
  }

  function describeRuler(chart: Chart): string {
    const ruler = getPlacement(chart, SIGN_RULERS[getSign(chart)]);
    return t('houses.rulerPlacement', {
      body: names.getBodyName(ruler.body),
      house: names.getOrdinal(ruler.house),
    });
  }

  return [
    {
      label: t('houses.sign'),
      value: resolveValue(window, (chart) => names.getSignName(getSign(chart))),
    },
    { label: t('houses.occupants'), value: resolveValue(window, describeOccupants) },
    { label: t('houses.ruler'), value: resolveValue(window, describeRuler) },
  ];
}
