import { SearchLunarEclipse } from 'astronomy-engine';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';

import { createAstroTime } from '@/lib/domain/astrology/ephemeris/time-scale';
import type { TimeSpan } from '@/lib/domain/time/time-span';

import type { Eclipse } from './eclipses';
import type { PlaceCalendar } from './place-calendar';
import { findSolarContacts } from './solar-contacts';
import type { EclipsePhaseType } from './solar-eclipse-type';

export interface EclipsePhase extends TimeSpan {
  type: EclipsePhaseType;
}

export interface LocalEclipse extends Eclipse {
  /** The place's civil date at `localPeak`. */
  date: string;
  /** The greatest phase at the place. It is `peak` for a lunar eclipse, and one that is not seen. */
  localPeak: Date;
  /** Each lies inside the one before it. Empty for a solar eclipse that misses the place. */
  phases: EclipsePhase[];
  /**
   * The time above the horizon, with the deepest phase in it. It includes a penumbral phase only if
   * no other is visible. Null when nothing can be seen.
   */
  visible: EclipsePhase | null;
}

type Circumstances = Pick<LocalEclipse, 'localPeak' | 'phases'>;

function findLunarCircumstances(peak: Date): Circumstances {
  const eclipse = SearchLunarEclipse(createAstroTime(peak.getTime() - millisecondsInDay));
  const halfDurations = [
    { type: 'penumbral', minutes: eclipse.sd_penum },
    { type: 'partial', minutes: eclipse.sd_partial },
    { type: 'total', minutes: eclipse.sd_total },
  ] as const;
  const phases = halfDurations
    .filter(({ minutes }) => minutes > 0)
    .map(({ type, minutes }) => ({
      type,
      from: addMinutes(peak, -minutes),
      to: addMinutes(peak, minutes),
    }));
  return { localPeak: peak, phases };
}

function findSolarCircumstances(peak: Date, calendar: PlaceCalendar): Circumstances {
  const contacts = findSolarContacts(peak, calendar);
  const isVisible = contacts.phases.some((phase) => calendar.horizon.findVisibleSpan('sun', phase));
  return isVisible ? contacts : { localPeak: peak, phases: [] };
}

function findVisiblePhase(
  body: 'sun' | 'moon',
  phases: EclipsePhase[],
  { horizon }: PlaceCalendar,
): EclipsePhase | null {
  const visiblePhases = phases.flatMap((phase) => {
    const span = horizon.findVisibleSpan(body, phase);
    return span ? { ...span, type: phase.type } : [];
  });
  const deepest = visiblePhases.at(-1);
  if (!deepest) return null;
  const { from, to } = visiblePhases.find(({ type }) => type === 'partial') ?? deepest;
  return { from, to, type: deepest.type };
}

/** How `eclipse` appears from the calendar's place, at sea level under a clear sky. */
export function localizeEclipse(eclipse: Eclipse, calendar: PlaceCalendar): LocalEclipse {
  const isSolar = eclipse.kind === 'solar';
  const { localPeak, phases } = isSolar
    ? findSolarCircumstances(eclipse.peak, calendar)
    : findLunarCircumstances(eclipse.peak);
  return {
    ...eclipse,
    date: calendar.getCivilDate(localPeak),
    localPeak,
    phases,
    visible: findVisiblePhase(isSolar ? 'sun' : 'moon', phases, calendar),
  };
}
