import {
  BODIES,
  CHART_POINTS,
  NAKSHATRA_IDS,
  PLANETS,
  SIGN_IDS,
  type Body,
  type ChartPoint,
  type Planet,
} from '@/lib/domain/astrology';

/** A body in `house`, read for itself or as the ruler of `ruledHouse`. */
export type HouseSubject = {
  house: number;
  /** Whether houses are counted from the Moon instead of the ascendant. */
  isFromMoon?: boolean;
} & ({ kind: 'house'; point: Body } | { kind: 'ruler'; point: Planet; ruledHouse: number });

/** The combination that one passage is written for. */
export type InterpretationSubject =
  | { kind: 'sign'; point: ChartPoint; sign: number }
  | { kind: 'nakshatra'; point: 'moon'; nakshatra: number }
  | HouseSubject
  | { kind: 'mahadasha'; point: Body };

const HOUSES = SIGN_IDS.map((_, index) => index + 1);

function listHouseSubjects(house: number): HouseSubject[] {
  return [
    ...BODIES.map((point) => ({ kind: 'house', point, house }) as const),
    ...PLANETS.flatMap((point) =>
      HOUSES.map((ruledHouse) => ({ kind: 'ruler', point, ruledHouse, house }) as const),
    ),
  ];
}

export function listAllSubjects(): InterpretationSubject[] {
  const houseSubjects = HOUSES.flatMap(listHouseSubjects);
  return [
    ...CHART_POINTS.flatMap((point) =>
      SIGN_IDS.map((_, sign) => ({ kind: 'sign', point, sign }) as const),
    ),
    ...NAKSHATRA_IDS.map(
      (_, nakshatra) => ({ kind: 'nakshatra', point: 'moon', nakshatra }) as const,
    ),
    ...houseSubjects,
    ...houseSubjects
      .filter(({ kind, point }) => kind === 'ruler' || point !== 'moon')
      .map((subject) => ({ ...subject, isFromMoon: true })),
    ...BODIES.map((point) => ({ kind: 'mahadasha', point }) as const),
  ];
}

function getHouseSuffix({ house, isFromMoon }: HouseSubject): string {
  return isFromMoon ? `house-${house}-from-moon` : `house-${house}`;
}

/** For example `mars-in-house-7`. Saved items store these ids, so they must stay stable. */
export function getSubjectId(subject: InterpretationSubject): string {
  switch (subject.kind) {
    case 'sign':
      return `${subject.point}-in-${SIGN_IDS[subject.sign]}`;
    case 'nakshatra':
      return `${subject.point}-in-${NAKSHATRA_IDS[subject.nakshatra]}`;
    case 'house':
      return `${subject.point}-in-${getHouseSuffix(subject)}`;
    case 'ruler':
      return `${subject.point}-ruling-${subject.ruledHouse}-in-${getHouseSuffix(subject)}`;
    case 'mahadasha':
      return `${subject.point}-mahadasha`;
  }
}

export function findSubject(id: string): InterpretationSubject | undefined {
  return listAllSubjects().find((subject) => getSubjectId(subject) === id);
}
