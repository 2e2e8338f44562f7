import {
  BODIES,
  CHART_POINTS,
  NAKSHATRA_IDS,
  SIGN_IDS,
  type Body,
  type ChartPoint,
} from '@/lib/domain/astrology';

/** The combination that one passage is written for. */
export type InterpretationSubject =
  | { kind: 'sign'; point: ChartPoint; sign: number }
  | { kind: 'nakshatra'; point: 'moon'; nakshatra: number }
  | { kind: 'house'; point: Body; house: number }
  | { kind: 'mahadasha'; point: Body };

const HOUSES = SIGN_IDS.map((_, index) => index + 1);

export function listAllSubjects(): InterpretationSubject[] {
  return [
    ...CHART_POINTS.flatMap((point) =>
      SIGN_IDS.map((_, sign) => ({ kind: 'sign', point, sign }) as const),
    ),
    ...NAKSHATRA_IDS.map(
      (_, nakshatra) => ({ kind: 'nakshatra', point: 'moon', nakshatra }) as const,
    ),
    ...BODIES.flatMap((point) => HOUSES.map((house) => ({ kind: 'house', point, house }) as const)),
    ...BODIES.map((point) => ({ kind: 'mahadasha', point }) as const),
  ];
}

/** For example `mars-in-house-7`. Saved items store these ids, so they must stay stable. */
export function getSubjectId(subject: InterpretationSubject): string {
  switch (subject.kind) {
    case 'sign':
      return `${subject.point}-in-${SIGN_IDS[subject.sign]}`;
    case 'nakshatra':
      return `${subject.point}-in-${NAKSHATRA_IDS[subject.nakshatra]}`;
    case 'house':
      return `${subject.point}-in-house-${subject.house}`;
    case 'mahadasha':
      return `${subject.point}-mahadasha`;
  }
}

export function findSubject(id: string): InterpretationSubject | undefined {
  return listAllSubjects().find((subject) => getSubjectId(subject) === id);
}
