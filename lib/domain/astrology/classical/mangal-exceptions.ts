import { type DiscreteChart, getPlacement, getPointPosition } from '../cast-chart';
import type { ChartWindow } from '../chart-window';
import { listPossibleValues, resolveValue } from '../uncertainty';
import { SIGN_IDS, type SignId } from '../zodiac';
import { checkMangal, MANGAL_ORIGINS } from './mangal';

const CHART_EXCEPTIONS = [
  'leoOrAquarius',
  'withJupiter',
  'withMoon',
  'jupiterRising',
  'venusRising',
  'signOfHouse',
] as const;
type ChartException = (typeof CHART_EXCEPTIONS)[number];
export type MangalException = ChartException | 'bothPartners';

export interface MangalStatus {
  /** From either origin, or from the Moon alone when there is no birth time. */
  isPresent: boolean;
  /** Empty unless `isPresent`. */
  exceptions: MangalException[];
}

const EXEMPT_SIGNS_BY_HOUSE: Partial<Record<number, SignId[]>> = {
  2: ['gemini', 'virgo'],
  4: ['aries', 'scorpio'],
  7: ['cancer', 'capricorn'],
  8: ['sagittarius', 'pisces'],
  12: ['taurus', 'libra'],
};

export function getMangalStatus(chart: DiscreteChart, hasBirthTime: boolean): MangalStatus {
  const { sign } = getPlacement(chart, 'mars');
  const signId = SIGN_IDS[sign];
  const results = MANGAL_ORIGINS.filter((origin) => hasBirthTime || origin !== 'ascendant')
    .map((origin) => checkMangal(sign, getPointPosition(chart, origin).sign))
    .filter(({ isPresent }) => isPresent);
  if (results.length === 0) return { isPresent: false, exceptions: [] };

  const conditions: Record<ChartException, boolean> = {
    leoOrAquarius: signId === 'leo' || signId === 'aquarius',
    withJupiter: getPlacement(chart, 'jupiter').sign === sign,
    withMoon: getPlacement(chart, 'moon').sign === sign,
    jupiterRising: hasBirthTime && getPlacement(chart, 'jupiter').house === 1,
    venusRising: hasBirthTime && getPlacement(chart, 'venus').house === 1,
    signOfHouse: results.some(({ house }) => EXEMPT_SIGNS_BY_HOUSE[house]?.includes(signId)),
  };
  return { isPresent: true, exceptions: CHART_EXCEPTIONS.filter((id) => conditions[id]) };
}

/** Each status that the birth window allows. */
export function listMangalStatuses(chartWindow: ChartWindow): MangalStatus[] {
  const { hasBirthTime } = chartWindow;
  const statuses = listPossibleValues(
    resolveValue(chartWindow, (chart) => getMangalStatus(chart, hasBirthTime)),
  );
  // Without a birth time, Mangal from the ascendant cannot be ruled out.
  const isUndecided = !hasBirthTime && statuses.every(({ isPresent }) => !isPresent);
  return isUndecided ? [...statuses, { isPresent: true, exceptions: [] }] : statuses;
}

export function addPartnerException(status: MangalStatus, partner: MangalStatus): MangalStatus {
  if (!status.isPresent || !partner.isPresent) return status;
  return { ...status, exceptions: ['bothPartners', ...status.exceptions] };
}
