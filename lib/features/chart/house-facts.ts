import {
  type Body,
  type ChartWindow,
  type DiscreteChart,
  getPlacement,
  getSignOfHouse,
  hasAspectOnSign,
  type Planet,
  resolveValue,
  SIGN_IDS,
  SIGN_RULERS,
  type Uncertain,
} from '@/lib/domain/astrology';
import { getHouseId, type TermId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

export interface HouseFact {
  label: string;
  labelTerm: TermId;
  uncertain: Uncertain<string>;
  /** The glossary term of the value for the stated birth time. */
  term?: TermId;
}

export function buildHouseFacts(
  chartWindow: ChartWindow,
  house: number,
  { t, names, formatList }: Locale,
): HouseFact[] {
  const getSign = (chart: DiscreteChart): number => getSignOfHouse(house, chart.ascendant.sign);
  const getRuler = (chart: DiscreteChart): Planet => SIGN_RULERS[getSign(chart)];
  const getRulerHouse = (chart: DiscreteChart): number =>
    getPlacement(chart, getRuler(chart)).house;
  const formatBodies = (placements: { body: Body }[]): string =>
    formatList(placements.map(({ body }) => names.getBodyName(body))) || t('chart:facts.none');
  const describeOccupants = (chart: DiscreteChart): string =>
    formatBodies(chart.bodies.filter((placement) => placement.house === house));
  const describeAspects = (chart: DiscreteChart): string =>
    formatBodies(chart.bodies.filter((placement) => hasAspectOnSign(placement, getSign(chart))));
  return [
    {
      label: t('chart:elements.sign'),
      labelTerm: 'sign',
      uncertain: resolveValue(chartWindow, (chart) => names.getSignName(getSign(chart))),
      term: SIGN_IDS[getSign(chartWindow.chart)],
    },
    {
      label: t('chart:facts.occupants'),
      labelTerm: 'planet',
      uncertain: resolveValue(chartWindow, describeOccupants),
    },
    {
      label: t('chart:facts.aspectingBodies'),
      labelTerm: 'aspect',
      uncertain: resolveValue(chartWindow, describeAspects),
    },
    {
      label: t('chart:facts.ruler'),
      labelTerm: 'house-ruler',
      uncertain: resolveValue(chartWindow, (chart) => names.getBodyName(getRuler(chart))),
      term: getRuler(chartWindow.chart),
    },
    {
      label: t('chart:facts.rulerHouse'),
      labelTerm: 'house-ruler',
      uncertain: resolveValue(chartWindow, (chart) => names.getHouseName(getRulerHouse(chart))),
      term: getHouseId(getRulerHouse(chartWindow.chart)),
    },
  ];
}
