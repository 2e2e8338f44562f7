import { getSectorIndex } from '@/lib/domain/astrology/angles';
import { computeElongation, findSyzygies } from '@/lib/domain/calendar/syzygies';
import { getLocalNoon, type LocalClock } from '@/lib/domain/time/local-clock';

import { getPeriodSpan } from './period-span';

export type LunarPhase = 'new' | 'waxing' | 'full' | 'waning';

/** A quarter spans 12° of elongation, which is about one day. */
const MOON_SHAPES = [
  { name: 'waxingCrescent', fromDegrees: 0 },
  { name: 'firstQuarter', fromDegrees: 84 },
  { name: 'waxingGibbous', fromDegrees: 96 },
  { name: 'waningGibbous', fromDegrees: 180 },
  { name: 'lastQuarter', fromDegrees: 264 },
  { name: 'waningCrescent', fromDegrees: 276 },
] as const;

const SHAPE_EDGES = MOON_SHAPES.map(({ fromDegrees }) => fromDegrees);

interface DailyMoon {
  /** At noon, in degrees east of the Sun. */
  elongation: number;
  phase: LunarPhase;
  shape: 'new' | 'full' | (typeof MOON_SHAPES)[number]['name'];
}

/** The Moon is new or full only on the local date that contains the exact instant. */
export function computeDailyMoon(date: string, clock: LocalClock): DailyMoon {
  const { from, to } = getPeriodSpan('day', date, clock);
  const elongation = computeElongation(getLocalNoon(date, clock));
  const [syzygy] = findSyzygies(from, to);
  if (syzygy) return { elongation, phase: syzygy.phase, shape: syzygy.phase };
  return {
    elongation,
    phase: elongation < 180 ? 'waxing' : 'waning',
    shape: MOON_SHAPES[getSectorIndex(elongation, SHAPE_EDGES)].name,
  };
}
