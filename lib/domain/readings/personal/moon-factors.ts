import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInWeek } from 'date-fns/constants';

import { findSignStay } from '@/lib/domain/astrology';
import { findEclipses } from '@/lib/domain/calendar/eclipses';
import type { TimeSpan } from '@/lib/domain/time/time-span';

import { computePosition } from '../sky-factors';
import { locateSign } from './house-basis';
import type { PersonalContext } from './personal-context';
import type { EclipseFactor, MoonFactor } from './personal-factor';

/** An eclipse is a factor for this long on either side of its peak. */
const ECLIPSE_RADIUS_MS = millisecondsInWeek;

function getEclipseSpan(center: Date): TimeSpan {
  return {
    from: addMilliseconds(center, -ECLIPSE_RADIUS_MS),
    to: addMilliseconds(center, ECLIPSE_RADIUS_MS),
  };
}

/** The eclipses that peak in `span`, in time order. */
export function findEclipseFactors(context: PersonalContext, span: TimeSpan): EclipseFactor[] {
  return findEclipses(span.from, span.to).map((eclipse) => ({
    ...getEclipseSpan(eclipse.peak),
    ...locateSign(computePosition('moon', eclipse.peak, context.options).sign, context.basis),
    kind: 'eclipse',
    body: eclipse.kind === 'solar' ? 'sun' : 'moon',
    eclipse,
  }));
}

export function findNearbyEclipses(context: PersonalContext, instant: Date): EclipseFactor[] {
  return findEclipseFactors(context, getEclipseSpan(instant));
}

export function findMoonFactor({ options, moonSign }: PersonalContext, instant: Date): MoonFactor {
  const { sign, entry, exit } = findSignStay('moon', instant, options);
  return {
    ...locateSign(sign, { origin: 'moon', originSign: moonSign }),
    kind: 'moon',
    body: 'moon',
    from: entry.instant,
    to: exit.instant,
  };
}
