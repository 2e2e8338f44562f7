import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  BODIES,
  findSkyEvents,
  locateInZodiac,
  type CalculationOptions,
  type SkyEvent,
} from '@/lib/domain/astrology';
import { SiderealSky } from '@/lib/domain/astrology/ephemeris/sidereal-sky';
import { findEclipses, type Eclipse } from '@/lib/domain/calendar/eclipses';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { yieldToEventLoop } from '@/lib/platform/query/yield-to-event-loop';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

/** `body` is the one that is eclipsed, and `sign` is the Moon's at the peak. */
export interface UpcomingEclipse {
  kind: 'eclipse';
  instant: Date;
  body: 'sun' | 'moon';
  sign: number;
  eclipse: Eclipse;
}

export type UpcomingEvent = SkyEvent | UpcomingEclipse;

function createEclipseEvent(eclipse: Eclipse, options: CalculationOptions): UpcomingEclipse {
  const body = eclipse.kind === 'solar' ? 'sun' : 'moon';
  const { angle } = new SiderealSky(eclipse.peak.getTime(), options).getBodyMotion('moon');
  return {
    kind: 'eclipse',
    instant: eclipse.peak,
    body,
    sign: locateInZodiac(angle).sign,
    eclipse,
  };
}

export function useMonthEvents(
  month: TimeSpan,
  includesMoon: boolean,
): UseQueryResult<UpcomingEvent[]> {
  const options = useCalculationOptions();
  return useQuery({
    queryKey: ['sky-events', month, includesMoon, options],
    queryFn: async ({ signal }) => {
      await yieldToEventLoop(signal);
      const bodies = BODIES.filter((body) => includesMoon || body !== 'moon');
      return [
        ...findSkyEvents(month.from, month.to, { ...options, bodies }),
        ...findEclipses(month.from, month.to).map((eclipse) =>
          createEclipseEvent(eclipse, options),
        ),
      ].sort((left, right) => left.instant.getTime() - right.instant.getTime());
    },
    staleTime: Infinity,
  });
}
