import {
  BODIES,
  getPlacement,
  listPossibleValues,
  mapUncertain,
  resolvePointSign,
  resolveRunningLords,
  resolveValue,
  type Body,
  type ChartPoint,
  type ChartWindow,
  type DashaTimeline,
  type Uncertain,
} from '@/lib/domain/astrology';

import type { InterpretationSubject } from './subjects';

export type UncertainSubject = Uncertain<InterpretationSubject>;

export interface PossibleSubject<Subject = InterpretationSubject> {
  subject: Subject;
  /** False when the birth time also allows other subjects for the same placement. */
  isCertain: boolean;
}

const BODIES_AFTER_LEADING = BODIES.filter((body) => body !== 'sun' && body !== 'moon');

function resolveSignSubject(chartWindow: ChartWindow, point: ChartPoint): UncertainSubject {
  return mapUncertain(resolvePointSign(chartWindow, point), (sign) => ({
    kind: 'sign',
    point,
    sign,
  }));
}

/** The ascendant (given a birth time), the Moon's sign and nakshatra, and the Sun's sign. */
export function resolveLeadingSubjects(chartWindow: ChartWindow): UncertainSubject[] {
  return [
    ...(chartWindow.hasBirthTime ? [resolveSignSubject(chartWindow, 'ascendant')] : []),
    resolveSignSubject(chartWindow, 'moon'),
    resolveValue(chartWindow, (chart) => ({
      kind: 'nakshatra',
      point: 'moon',
      nakshatra: getPlacement(chart, 'moon').nakshatra,
    })),
    resolveSignSubject(chartWindow, 'sun'),
  ];
}

/** The signs of the bodies that `resolveLeadingSubjects` does not cover. */
export function resolveSignSubjects(chartWindow: ChartWindow): UncertainSubject[] {
  return BODIES_AFTER_LEADING.map((body) => resolveSignSubject(chartWindow, body));
}

/** Empty without a birth time. */
export function resolveHouseSubjects(chartWindow: ChartWindow): UncertainSubject[] {
  if (!chartWindow.hasBirthTime) return [];
  return BODIES.map((point) =>
    resolveValue(chartWindow, (chart) => ({
      kind: 'house',
      point,
      house: getPlacement(chart, point).house,
    })),
  );
}

/** Every sign, nakshatra and house placement that has a passage. */
export function resolveNatalSubjects(chartWindow: ChartWindow): UncertainSubject[] {
  return [
    ...resolveLeadingSubjects(chartWindow),
    ...resolveSignSubjects(chartWindow),
    ...resolveHouseSubjects(chartWindow),
  ];
}

/** The mahadasha running at `now`. Empty when dashas are hidden or their cycle may have ended. */
export function resolveMahadashaSubjects(
  chartWindow: ChartWindow,
  dashas: DashaTimeline<Body> | null,
  now: Date,
): UncertainSubject[] {
  if (!dashas) return [];
  const lords = resolveRunningLords(chartWindow, dashas, now);
  if (lords.candidates.some(({ value }) => value.length === 0)) return [];
  return [mapUncertain(lords, ([point]) => ({ kind: 'mahadasha', point }))];
}

export function listPossibleSubjects(placements: UncertainSubject[]): PossibleSubject[] {
  return placements.flatMap((placement) =>
    listPossibleValues(placement).map((subject) => ({ subject, isCertain: placement.certain })),
  );
}

/** The sign, nakshatra and house of `point`, where each has a passage. */
export function listSubjectsOfPoint(
  chartWindow: ChartWindow,
  point: ChartPoint,
): PossibleSubject[] {
  return listPossibleSubjects(resolveNatalSubjects(chartWindow)).filter(
    ({ subject }) => subject.point === point,
  );
}

/** One subject for each body that may occupy `house`. */
export function listSubjectsOfHouse(chartWindow: ChartWindow, house: number): PossibleSubject[] {
  return listPossibleSubjects(resolveHouseSubjects(chartWindow)).filter(
    ({ subject }) => subject.kind === 'house' && subject.house === house,
  );
}
