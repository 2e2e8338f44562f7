import type { ChartWindow, DashaRange, InstantRange } from '@/lib/domain/astrology';

import type { ProfileChart } from './types';

/** `Value` after a round trip through JSON. */
type Serialized<Value> = Value extends Date
  ? string
  : { [Key in keyof Value]: Serialized<Value[Key]> };

export type StoredChart = Serialized<Pick<ProfileChart, 'window' | 'clock'>>;
export type StoredDashas = Serialized<DashaRange>[];

export function deserializeWindow(window: Serialized<ChartWindow>): ChartWindow {
  return {
    ...window,
    instant: new Date(window.instant),
    from: new Date(window.from),
    to: new Date(window.to),
    segments: window.segments.map(({ from, to, chart }) => ({
      from: new Date(from),
      to: new Date(to),
      chart,
    })),
  };
}

function deserializeRange({ nominal, earliest, latest }: Serialized<InstantRange>): InstantRange {
  return { nominal: new Date(nominal), earliest: new Date(earliest), latest: new Date(latest) };
}

export function deserializeDashas(dashas: StoredDashas): DashaRange[] {
  return dashas.map(({ lord, start, end, periods }) => ({
    lord,
    start: deserializeRange(start),
    end: deserializeRange(end),
    periods: deserializeDashas(periods),
  }));
}
