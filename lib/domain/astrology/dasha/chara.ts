import { divideCircle } from '../angles';
import { createSeparationBoundary } from '../boundaries';
import type { ChartWindow } from '../chart-window';
import { type ChartSigns, getChartSigns } from '../classical/chart-signs';
import { type CoLordCriterion, type SelectedLord, selectSignLord } from '../classical/co-lords';
import type { KarakaBody } from '../classical/karakas';
import { findBoundaryInstants } from '../resolve-sector';
import {
  combineUncertain,
  mapUncertain,
  resolveStepFunction,
  resolveValue,
  type Uncertain,
} from '../uncertainty';
import { getWindowLongitude } from '../window-sky';
import { getHouse, getSignOfHouse, listPairs, SIGN_IDS, type SignId } from '../zodiac';
import { sumDashaYears } from './dasha-cycle';
import type { DashaShare, DashaSystem } from './dasha-system';

export type ZodiacDirection = 'forwards' | 'backwards';

/** The length of one sign's period, and how it was counted. */
export interface CharaLength extends SelectedLord {
  lordSign: number;
  /** Signs from the period's own to `lordSign`, both included. */
  signCount: number;
  years: number;
}

/** Rahu also stands for Ketu, which has the same degree. */
const CO_LORDS: KarakaBody[] = ['mars', 'saturn', 'rahu'];
const CHARA_CO_LORD_CRITERIA: CoLordCriterion[] = ['away', 'company', 'degree'];
/** Rounds repeat until they cover this age. */
const MIN_CYCLE_YEARS = 108;

/** Forwards from Aries to Gemini and from Libra to Sagittarius. */
export function getCharaCountDirection(sign: number): ZodiacDirection {
  return sign % 6 < 3 ? 'forwards' : 'backwards';
}

/** The direction of the periods that start from `firstSign`, which its 9th sign decides. */
export function getCharaOrderDirection(firstSign: number): ZodiacDirection {
  return getCharaCountDirection(getSignOfHouse(9, firstSign));
}

export function listCharaSigns(firstSign: number): number[] {
  const step = getCharaOrderDirection(firstSign) === 'forwards' ? 1 : -1;
  return SIGN_IDS.map((_, index) => (firstSign + 12 + step * index) % 12);
}

function measureLength(sign: number, signs: ChartSigns, selected: SelectedLord): CharaLength {
  const lordSign = signs[selected.lord];
  const signCount =
    getCharaCountDirection(sign) === 'forwards'
      ? getHouse(lordSign, sign)
      : getHouse(sign, lordSign);
  return { ...selected, lordSign, signCount, years: signCount === 1 ? 12 : signCount - 1 };
}

/** By descending degree in the sign. Unlike `rankByDegree`, it does not reverse Rahu's degree. */
function resolveCoLordRanking(chartWindow: ChartWindow): Uncertain<KarakaBody[]> {
  const ties = listPairs(CO_LORDS).map((pair) =>
    createSeparationBoundary(...pair, divideCircle(12)),
  );
  return resolveStepFunction(chartWindow, findBoundaryInstants(chartWindow, ties), (instant) => {
    const getDegree = (body: KarakaBody): number =>
      getWindowLongitude(chartWindow, body, instant.getTime()) % 30;
    return [...CO_LORDS].sort((left, right) => getDegree(right) - getDegree(left));
  });
}

/** Indexed by sign. */
export function resolveCharaLengths(chartWindow: ChartWindow): Uncertain<CharaLength[]> {
  return combineUncertain(
    [resolveValue(chartWindow, getChartSigns), resolveCoLordRanking(chartWindow)],
    (signs, ranking) =>
      SIGN_IDS.map((_, sign) =>
        measureLength(sign, signs, selectSignLord(sign, signs, ranking, CHARA_CO_LORD_CRITERIA)),
      ),
  );
}

function listMahadashaShares(ascendantSign: number, yearsBySign: number[]): DashaShare<SignId>[] {
  const signs = listCharaSigns(ascendantSign);
  const shares: DashaShare<SignId>[] = [];
  while (sumDashaYears(shares) < MIN_CYCLE_YEARS || shares.length < signs.length) {
    const sign = signs[shares.length % signs.length];
    shares.push({ lord: SIGN_IDS[sign], years: yearsBySign[sign] });
  }
  return shares;
}

/** Jaimini's dasha of signs, by K.N. Rao's method. */
export const CHARA: DashaSystem<SignId> = {
  id: 'chara',
  levelCount: 2,
  resolveSequence: (chartWindow) =>
    combineUncertain(
      [
        resolveValue(chartWindow, (chart) => chart.ascendant.sign),
        mapUncertain(resolveCharaLengths(chartWindow), (lengths) =>
          lengths.map(({ years }) => years),
        ),
      ],
      listMahadashaShares,
    ),
  listSubPeriodShares(lord) {
    const [ownSign, ...otherSigns] = listCharaSigns(SIGN_IDS.indexOf(lord));
    return [...otherSigns, ownSign].map((sign) => ({ lord: SIGN_IDS[sign], years: 1 }));
  },
};
