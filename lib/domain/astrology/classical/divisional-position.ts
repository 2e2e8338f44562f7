import type { ChartWindow } from '../chart-window';
import { type LongitudeRange, resolveLongitudeRange } from '../longitude-range';
import { resolveAngleSector, type Sector } from '../resolve-sector';
import { listPossibleValues, mapUncertain, type Uncertain } from '../uncertainty';
import { createPointAngle } from '../window-angle';
import { type ChartPoint, locateInZodiac, type ZodiacPosition } from '../zodiac-position';
import {
  type Division,
  type DivisionPart,
  getDivisionalDegree,
  getDivisionalSign,
  getDivisionPart,
  isVargottama,
  listPartStarts,
  NAVAMSA,
} from './divisions';

export interface DivisionalPosition {
  sign: Uncertain<number>;
  /** The part of the birth chart's sign that gives `sign`. */
  part: Uncertain<DivisionPart>;
  /** In the division's own degrees, in which each part has a length of 30°. */
  range: LongitudeRange;
}

function resolvePartSector(
  chartWindow: ChartWindow,
  point: ChartPoint,
  division: Division,
): Uncertain<Sector> {
  return resolveAngleSector(
    chartWindow,
    createPointAngle(chartWindow, point),
    listPartStarts(division),
  );
}

export function resolveVargottama(chartWindow: ChartWindow, point: ChartPoint): Uncertain<boolean> {
  const sector = resolvePartSector(chartWindow, point, NAVAMSA);
  return mapUncertain(sector, ({ middle }) => isVargottama(middle));
}

export function resolveDivisionalPosition(
  chartWindow: ChartWindow,
  point: ChartPoint,
  division: Division,
): DivisionalPosition {
  const locateInDivision = ({ longitude }: ZodiacPosition): ZodiacPosition =>
    locateInZodiac(
      30 * getDivisionalSign(longitude, division) + getDivisionalDegree(longitude, division),
    );
  const sector = resolvePartSector(chartWindow, point, division);
  const natalRange = resolveLongitudeRange(chartWindow, point);
  const [start, end] = [natalRange.start, natalRange.end].map(locateInDivision);
  const length = 30 * (listPossibleValues(sector).length - 1) + end.degree - start.degree;
  return {
    sign: mapUncertain(sector, ({ middle }) => getDivisionalSign(middle, division)),
    part: mapUncertain(sector, ({ middle }) => getDivisionPart(middle, division)),
    range: { start, end, length },
  };
}
