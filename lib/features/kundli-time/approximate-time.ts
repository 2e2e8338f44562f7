import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';

import { MAX_TOLERANCE_MINUTES, MIN_TOLERANCE_MINUTES } from '@/lib/contract/limits';
import { ceilToMinute, convertToLocal } from '@/lib/domain/time/local-time';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { getClockOffset } from '@/lib/features/chart/birth-clock';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { ProfileChanges } from '@/lib/features/profiles/use-update-profile';

interface ApproximateTime {
  changes: ProfileChanges;
  /** True when `MIN_TOLERANCE_MINUTES` makes the birth window wider than the span. */
  isWidened: boolean;
}

/** The widest approximate time inside `span`. Null if it would exceed `MAX_TOLERANCE_MINUTES`. */
export function createApproximateTime(
  { clock }: ProfileChart,
  span: TimeSpan,
): ApproximateTime | null {
  const firstMinute = ceilToMinute(span.from, getClockOffset(clock, span.from));
  // `span.to` is exclusive. The result is −1 when the span holds no whole minute.
  const lastMinuteIndex =
    Math.ceil((span.to.getTime() - firstMinute.getTime()) / millisecondsInMinute) - 1;
  const tolerance = Math.floor(lastMinuteIndex / 2);
  if (tolerance > MAX_TOLERANCE_MINUTES) return null;

  const middle = addMinutes(firstMinute, tolerance);
  const offsetSeconds = getClockOffset(clock, middle);
  const isOffsetAmbiguous = clock.transition !== null || clock.isOffsetUnconfirmed;
  return {
    changes: {
      timeCertainty: 'approximate',
      birthTime: convertToLocal(middle, offsetSeconds).slice(-5),
      birthSecond: null,
      timeToleranceMin: Math.max(tolerance, MIN_TOLERANCE_MINUTES),
      utcOffsetMin: Math.round(offsetSeconds / 60),
      // The kundli fixes an instant, so the clock time must stand for exactly one offset.
      possibleOffsetsSec: null,
      ...(isOffsetAmbiguous && { offsetOverrideSec: offsetSeconds }),
    },
    isWidened: tolerance < MIN_TOLERANCE_MINUTES,
  };
}
