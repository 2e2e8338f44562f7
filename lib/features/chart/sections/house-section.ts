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
} from '@/lib/domain/astrology';
import { getHouseId, type TermId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { ChartSection, Fact } from './chart-section';

function buildHouseFacts(
  chartWindow: ChartWindow,
  house: number,
  { t, names, formatList }: Locale,
): Fact[] {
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

  function createFact(
    label: string,
    term: TermId,
    describe: (chart: DiscreteChart) => string,
    valueTerm?: TermId,
  ): Fact {
    const subject = t('chart:facts.houseSubject', {
      house: names.getHouseName(house),
      fact: label,
    });
    const text = resolveValue(chartWindow, describe);
    return { label, term, figure: { subject, text, term: valueTerm } };
  }

  return [
    createFact(
      t('chart:elements.sign'),
      'sign',
      (chart) => names.getSignName(getSign(chart)),
      SIGN_IDS[getSign(chartWindow.chart)],
    ),
    createFact(t('chart:facts.occupants'), 'planet', describeOccupants),
    createFact(t('chart:facts.aspectingBodies'), 'aspect', describeAspects),
    createFact(
      t('chart:facts.ruler'),
      'house-ruler',
      (chart) => names.getBodyName(getRuler(chart)),
      getRuler(chartWindow.chart),
    ),
    createFact(
      t('chart:facts.rulerHouse'),
      'house-ruler',
      (chart) => names.getHouseName(getRulerHouse(chart)),
      getHouseId(getRulerHouse(chartWindow.chart)),
    ),
  ];
}

/** The sign, occupants and ruler of a natal house. The chart must have a birth time. */
export function createHouseSection(house: number): ChartSection {
  return {
    getTitle: ({ names }) => names.getHouseName(house),
    buildBlocks: ({ chartWindow }, locale) => [
      { kind: 'facts', facts: buildHouseFacts(chartWindow, house, locale) },
    ],
  };
}
