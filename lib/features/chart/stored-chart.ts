import {
  type Body,
  type ChartWindow,
  type DashaTimeline,
  type InstantRange,
  VIMSHOTTARI,
} from '@/lib/domain/astrology';

import type { ProfileChart } from './types';

/** `Value` after a round trip through JSON. */
type Serialized<Value> = Value extends Date
  ? string
  : { [Key in keyof Value]: Serialized<Value[Key]> };

export type StoredChart = Serialized<Pick<ProfileChart, 'chartWindow' | 'clock'>>;
export type StoredDashas = Serialized<Omit<DashaTimeline<Body>, 'system'>>;

export function deserializeWindow(chartWindow: Serialized<ChartWindow>): ChartWindow {
  return {
    ...chartWindow,
    instant: new Date(chartWindow.instant),
    from: new Date(chartWindow.from),
    to: new Date(chartWindow.to),
    segments: chartWindow.segments.map(({ from, to, chart }) => ({
      from: new Date(from),
      to: new Date(to),
      chart,
    })),
  };
}

function deserializeRange({ nominal, earliest, latest }: Serialized<InstantRange>): InstantRange {
  return { nominal: new Date(nominal), earliest: new Date(earliest), latest: new Date(latest) };
}

export function deserializeDashas(dashas: StoredDashas): DashaTimeline<Body> {
  return {
    ...dashas,
    system: VIMSHOTTARI,
    birth: deserializeRange(dashas.birth),
    cycleStart: deserializeRange(dashas.cycleStart),
  };
}
