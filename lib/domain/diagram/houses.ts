import { getSignOfHouse, isLunarNode, type Body } from '@/lib/domain/astrology/zodiac';

export interface DiagramBody {
  body: Body;
  sign: number;
  retrograde?: boolean;
  uncertain?: boolean;
}

export interface DiagramContent {
  ascendant: { sign: number; uncertain?: boolean };
  bodies: readonly DiagramBody[];
  transits?: readonly DiagramBody[];
  /** Twelve values, from Aries. */
  signValues?: readonly { text: string; uncertain?: boolean }[];
}

export type HouseLabel = { text: string; retrograde?: boolean; uncertain?: boolean } & (
  { kind: 'ascendant' } | { kind: 'value' } | { kind: 'natal' | 'transit'; body: Body }
);

export interface DiagramHouse {
  house: number;
  sign: number;
  labels: HouseLabel[];
}

export type GetAbbreviation = (point: Body | 'ascendant') => string;

/** Backward motion is normal for the nodes, so by convention they carry no mark. */
export function hasRetrogradeMark({ body, retrograde = false }: DiagramBody): boolean {
  return retrograde && !isLunarNode(body);
}

/** The twelve houses in order. They hold only what is drawn, so they can be compared by value. */
export function groupIntoHouses(
  { ascendant, bodies, transits = [], signValues }: DiagramContent,
  getAbbreviation: GetAbbreviation,
): DiagramHouse[] {
  const labelsBySign = Array.from({ length: 12 }, (): HouseLabel[] => []);

  function addBodyLabel(kind: 'natal' | 'transit', placement: DiagramBody): void {
    const { body, sign, uncertain } = placement;
    const retrograde = hasRetrogradeMark(placement);
    labelsBySign[sign].push({ kind, body, text: getAbbreviation(body), retrograde, uncertain });
  }

  labelsBySign[ascendant.sign].push({
    kind: 'ascendant',
    text: getAbbreviation('ascendant'),
    uncertain: ascendant.uncertain,
  });
  signValues?.forEach((value, sign) => labelsBySign[sign].push({ kind: 'value', ...value }));
  bodies.forEach((placement) => addBodyLabel('natal', placement));
  transits.forEach((placement) => addBodyLabel('transit', placement));

  return labelsBySign.map((_labels, index) => {
    const sign = getSignOfHouse(index + 1, ascendant.sign);
    return { house: index + 1, sign, labels: labelsBySign[sign] };
  });
}
