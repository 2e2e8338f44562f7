import { divideCircle } from './angles';
import { createLongitudeBoundary } from './boundaries';
import { type DiscreteChart, getPlacement, getPointPosition } from './cast-chart';
import type { ChartWindow } from './chart-window';
import { resolveSector } from './resolve-sector';
import { mapUncertain, resolveValue, type Uncertain } from './uncertainty';
import { getHouse } from './zodiac';
import { type ChartPoint, locateInZodiac, type ZodiacPosition } from './zodiac-position';

type NakshatraPada = Pick<ZodiacPosition, 'nakshatra' | 'pada'>;

export interface UncertainPlacement {
  sign: Uncertain<number>;
  nakshatra: Uncertain<number>;
  pada: Uncertain<number>;
  nakshatraPada: Uncertain<NakshatraPada>;
  retrograde: Uncertain<boolean>;
  /** Null without a birth time. */
  house: Uncertain<number> | null;
}

const ASCENDANT_PADAS = createLongitudeBoundary('ascendant', divideCircle(108));

export function resolvePointSign(chartWindow: ChartWindow, point: ChartPoint): Uncertain<number> {
  return resolveValue(chartWindow, (chart) => getPointPosition(chart, point).sign);
}

function resolveNakshatraPada(
  chartWindow: ChartWindow,
  point: ChartPoint,
): Uncertain<NakshatraPada> {
  const selectFields = ({ nakshatra, pada }: NakshatraPada): NakshatraPada => ({ nakshatra, pada });
  if (point !== 'ascendant') {
    return resolveValue(chartWindow, (chart) => selectFields(getPlacement(chart, point)));
  }
  return mapUncertain(resolveSector(chartWindow, ASCENDANT_PADAS), ({ middle }) =>
    selectFields(locateInZodiac(middle)),
  );
}

/** Each element of one point's placement, resolved on its own. */
export function resolvePlacement(chartWindow: ChartWindow, point: ChartPoint): UncertainPlacement {
  const nakshatraPada = resolveNakshatraPada(chartWindow, point);
  const selectHouse = (chart: DiscreteChart): number =>
    getHouse(getPointPosition(chart, point).sign, chart.ascendant.sign);
  return {
    sign: resolvePointSign(chartWindow, point),
    nakshatra: mapUncertain(nakshatraPada, ({ nakshatra }) => nakshatra),
    pada: mapUncertain(nakshatraPada, ({ pada }) => pada),
    nakshatraPada,
    retrograde: resolveValue(
      chartWindow,
      (chart) => point !== 'ascendant' && getPlacement(chart, point).retrograde,
    ),
    house: chartWindow.hasBirthTime ? resolveValue(chartWindow, selectHouse) : null,
  };
}
