import { addYears } from 'date-fns/addYears';
import { compareAsc } from 'date-fns/compareAsc';
import { isEqual } from 'date-fns/isEqual';

import type { IngressEvent } from '@/lib/domain/astrology';
import { findNextEclipse } from '@/lib/domain/calendar/eclipses';

import { createEclipseFactor } from './moon-factors';
import type { PersonalContext } from './personal-context';
import type { CycleFactor, EclipseFactor, PeriodFactor, TransitFactor } from './personal-factor';

type CycleStage = 'begins' | 'pauses' | 'resumes' | 'ends';

/** `factor` starts at `instant`, except for a cycle that pauses or ends and an eclipse that peaks. */
export type PersonalChange = { instant: Date } & (
  | { kind: 'period'; factor: PeriodFactor; previous: PeriodFactor }
  | { kind: 'cycle'; factor: CycleFactor; stage: CycleStage; ingress: IngressEvent }
  | { kind: 'transit'; factor: TransitFactor }
  | { kind: 'eclipse'; factor: EclipseFactor }
);

function sortChanges(changes: PersonalChange[]): PersonalChange[] {
  return changes.sort((left, right) => compareAsc(left.instant, right.instant));
}

/** The cycles that start or stop when `transit` starts. Without any, the change of house. */
function listIngressChanges(transit: TransitFactor, cycles: CycleFactor[]): PersonalChange[] {
  const { body, entry: ingress, from: instant } = transit;
  const bodyCycles = cycles.filter((cycle) => cycle.body === body);
  const starting = bodyCycles.filter(({ from }) => isEqual(from, instant));
  // A phase of Sade Sati that gives way to another phase is not an end.
  const stopping = bodyCycles.filter(
    ({ kind, to }) => isEqual(to, instant) && starting.every((cycle) => cycle.kind !== kind),
  );

  function createChange(factor: CycleFactor, stage: CycleStage): PersonalChange {
    return { kind: 'cycle', instant, factor, stage, ingress };
  }

  const changes = [
    ...starting.map((cycle) =>
      createChange(cycle, cycle.firstEntry < instant ? 'resumes' : 'begins'),
    ),
    ...stopping.map((cycle) =>
      createChange(cycle, cycle.laterStays.length > 0 ? 'pauses' : 'ends'),
    ),
  ];
  return changes.length > 0 ? changes : [{ kind: 'transit', instant, factor: transit }];
}

/** The changes of antardasha and of a slow body's sign that `context` covers, in time order. */
export function listPersonalChanges(context: PersonalContext): PersonalChange[] {
  const { periods, transits, cycles } = context;
  const periodChanges = periods.slice(1).map((factor, index): PersonalChange => {
    return { kind: 'period', instant: factor.from, factor, previous: periods[index] };
  });
  const ingressChanges = transits.flatMap((transit) => listIngressChanges(transit, cycles));
  return sortChanges([...periodChanges, ...ingressChanges]);
}

export function isCycleStartWithinYear(change: PersonalChange, instant: Date): boolean {
  return (
    change.kind === 'cycle' && change.stage === 'begins' && change.instant < addYears(instant, 1)
  );
}

/**
 * After `instant`, in time order: the next antardasha, each slow body's next change of sign, the
 * next eclipse, and every cycle that begins within a year.
 */
export function listNextChanges(context: PersonalContext, instant: Date): PersonalChange[] {
  const getSeries = ({ kind, factor }: PersonalChange): string =>
    kind === 'period' ? kind : factor.body;
  const changes = listPersonalChanges(context).filter((change) => change.instant > instant);
  const nextChanges = changes.filter((change) => {
    const [first] = changes.filter((other) => getSeries(other) === getSeries(change));
    return isEqual(change.instant, first.instant) || isCycleStartWithinYear(change, instant);
  });

  const factor = createEclipseFactor(context, findNextEclipse(instant));
  return sortChanges([...nextChanges, { kind: 'eclipse', instant: factor.eclipse.peak, factor }]);
}
