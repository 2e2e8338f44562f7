import { addHours } from 'date-fns/addHours';

import { findIngresses } from '@/lib/domain/astrology';
import { findEclipses, type Eclipse } from '@/lib/domain/calendar/eclipses';
import { findSyzygies, type Syzygy } from '@/lib/domain/calendar/syzygies';
import { containsInstant } from '@/lib/domain/time/time-span';

import type { BodyInHouse, EventFactor } from './editorial-reading';
import { SLOW_BODIES } from './personal/slow-stays';
import { createReadingContext, type ReadingContext, type ReadingRequest } from './reading-request';
import { computePlacement, createEventFactor } from './sky-factors';

/** `sign` and `house` are the Moon's at `instant`, which for an eclipse is its peak. */
type MoonEvent = BodyInHouse & { instant: Date } & (
    { kind: 'syzygy'; phase: Syzygy['phase'] } | { kind: 'eclipse'; eclipse: Eclipse }
  );

export type NotableEvent = MoonEvent | EventFactor;

/** An eclipse peaks within 20 minutes of its new or full Moon, possibly across midnight. */
const ECLIPSE_MARGIN_HOURS = 1;

function addEclipseMargin(from: Date, to: Date): [from: Date, to: Date] {
  return [addHours(from, -ECLIPSE_MARGIN_HOURS), addHours(to, ECLIPSE_MARGIN_HOURS)];
}

function createMoonEvent(syzygy: Syzygy, context: ReadingContext): MoonEvent {
  const [eclipse] = findEclipses(...addEclipseMargin(syzygy.instant, syzygy.instant));
  const instant = eclipse ? eclipse.peak : syzygy.instant;
  const position = { ...computePlacement('moon', instant, context), instant };
  return eclipse
    ? { ...position, kind: 'eclipse', eclipse }
    : { ...position, kind: 'syzygy', phase: syzygy.phase };
}

/**
 * The period's new and full Moons and the changes of sign of Jupiter, Saturn and Rahu, in time
 * order. An eclipse replaces its new or full Moon. Throws a RangeError for an invalid request.
 */
export function listNotableEvents(request: ReadingRequest): NotableEvent[] {
  const context = createReadingContext(request);
  const { sign, span, options } = context;
  const moonEvents = findSyzygies(...addEclipseMargin(span.from, span.to))
    .map((syzygy) => createMoonEvent(syzygy, context))
    .filter(({ instant }) => containsInstant(span, instant));
  const signChanges = SLOW_BODIES.flatMap((body) =>
    findIngresses(body, span.from, span.to, options),
  ).map((ingress) => createEventFactor(ingress, sign));
  return [...moonEvents, ...signChanges].sort(
    (left, right) => left.instant.getTime() - right.instant.getTime(),
  );
}
