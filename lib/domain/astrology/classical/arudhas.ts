import type { ChartWindow } from '../chart-window';
import { HOUSE_NUMBERS } from '../houses/cusps';
import { combineUncertain, resolveValue, type Uncertain } from '../uncertainty';
import { getHouse, getSignOfHouse } from '../zodiac';
import { type ChartSigns, getChartSigns } from './chart-signs';
import { type SelectedLord, selectSignLord } from './co-lords';
import { type KarakaBody, resolveDegreeRanking } from './karakas';

/** All fields that name a sign count from 0. */
export interface Arudha extends SelectedLord {
  houseSign: number;
  lordSign: number;
  /** From `houseSign` to `lordSign`, both included. */
  count: number;
  /** Where the second count ends. It differs from `sign` when the exception applies. */
  landingSign: number;
  sign: number;
}

/** The arudha padas of houses 1 to 12. `ranking` is the result of `rankByDegree`. */
export function computeArudhas(signs: ChartSigns, ranking: readonly KarakaBody[]): Arudha[] {
  return HOUSE_NUMBERS.map((house) => {
    const houseSign = getSignOfHouse(house, signs.ascendant);
    const selection = selectSignLord(houseSign, signs, ranking);
    const lordSign = signs[selection.lord];
    const count = getHouse(lordSign, houseSign);
    const landingSign = getSignOfHouse(count, lordSign);
    const isException = [1, 7].includes(getHouse(landingSign, houseSign));
    const sign = isException ? getSignOfHouse(10, landingSign) : landingSign;
    return { ...selection, houseSign, lordSign, count, landingSign, sign };
  });
}

/** Needs a birth time. */
export function resolveArudhas(chartWindow: ChartWindow): Uncertain<Arudha[]> {
  const signs = resolveValue(chartWindow, getChartSigns);
  return combineUncertain([signs, resolveDegreeRanking(chartWindow)], computeArudhas);
}
