import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInWeek } from 'date-fns/constants';

import { findSignStay } from '@/lib/domain/astrology';
import { findEclipses, type Eclipse } from '@/lib/domain/calendar/eclipses';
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

export function createEclipseFactor(context: PersonalContext, eclipse: Eclipse): EclipseFactor {
  return {
    ...getEclipseSpan(eclipse.peak),
    ...locateSign(computePosition('moon', eclipse.peak, context.options).sign, context.basis),
    kind: 'eclipse',
    body: eclipse.kind === 'solar' ? 'sun' : 'moon',
    eclipse,
  };
}

export function findNearbyEclipses(context: PersonalContext, instant: Date): EclipseFactor[] {
  const { from, to } = getEclipseSpan(instant);
  return findEclipses(from, to).map((eclipse) => createEclipseFactor(context, eclipse));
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
