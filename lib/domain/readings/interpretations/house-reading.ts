import {
  getHouse,
  getPlacement,
  getPointPosition,
  getSignOfHouse,
  listPossibleValues,
  resolveValue,
  SIGN_RULERS,
  type ChartWindow,
  type DiscreteChart,
} from '@/lib/domain/astrology';

import type { PossibleSubject } from './chart-subjects';
import { getSubjectId, type HouseSubject } from './subjects';

/** The point whose sign is the 1st house, and which of its possible signs to assume. */
export interface FirstHouse {
  origin: 'ascendant' | 'moon';
  sign: number;
}

export interface HouseReading {
  house: number;
  sign: number;
  /** False when the sign of the 1st house changes within the window. */
  isSignCertain: boolean;
  /** The placement of the house's ruler, then its occupants. */
  subjects: PossibleSubject<HouseSubject>[];
}

function listRulerAndOccupants(
  chart: DiscreteChart,
  house: number,
  { origin, sign: firstSign }: FirstHouse,
): HouseSubject[] {
  const isFromMoon = origin === 'moon';
  const houseSign = getSignOfHouse(house, firstSign);
  const ruler = SIGN_RULERS[houseSign];
  const rulerHouse = getHouse(getPlacement(chart, ruler).sign, firstSign);
  // Every Moon is in the 1st house from itself, so it is no occupant when it is the origin.
  const occupants = chart.bodies.filter(({ body, sign }) => sign === houseSign && body !== origin);
  return [
    { kind: 'ruler', point: ruler, ruledHouse: house, house: rulerHouse, isFromMoon },
    ...occupants.map(({ body }) => ({ kind: 'house', point: body, house, isFromMoon }) as const),
  ];
}

/** A subject is certain only if it holds across the whole window, whatever `firstHouse` assumes. */
export function readHouse(
  chartWindow: ChartWindow,
  house: number,
  firstHouse: FirstHouse,
): HouseReading {
  const { origin } = firstHouse;
  const variants = listPossibleValues(
    resolveValue(chartWindow, (chart) => {
      const { sign } = getPointPosition(chart, origin);
      return { sign, subjects: listRulerAndOccupants(chart, house, { origin, sign }) };
    }),
  );
  const subjectsById = new Map(
    variants
      .filter(({ sign }) => sign === firstHouse.sign)
      .flatMap(({ subjects }) => subjects)
      .map((subject) => [getSubjectId(subject), subject]),
  );
  return {
    house,
    sign: getSignOfHouse(house, firstHouse.sign),
    isSignCertain: variants.every(({ sign }) => sign === firstHouse.sign),
    subjects: [...subjectsById].map(([id, subject]) => ({
      subject,
      isCertain: variants.every(({ subjects }) => subjects.map(getSubjectId).includes(id)),
    })),
  };
}
