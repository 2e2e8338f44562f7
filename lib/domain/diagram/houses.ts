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

export type HouseLabel = { text: string; retrogradeMark?: string; uncertain?: boolean } & (
  { kind: 'ascendant' } | { kind: 'value' } | { kind: 'natal' | 'transit'; body: Body }
);

export interface DiagramHouse {
  house: number;
  sign: number;
  labels: HouseLabel[];
}

export interface DiagramNames {
  getBodyAbbreviation: (point: Body | 'ascendant') => string;
  retrogradeMark: string;
}

/** Backward motion is normal for the nodes, so by convention they carry no mark. */
export function hasRetrogradeMark({ body, retrograde = false }: DiagramBody): boolean {
  return retrograde && !isLunarNode(body);
}

/** The twelve houses in order. They hold only what is drawn, so they can be compared by value. */
export function groupIntoHouses(
  { ascendant, bodies, transits = [], signValues }: DiagramContent,
  names: DiagramNames,
): DiagramHouse[] {
  const labelsBySign = Array.from({ length: 12 }, (): HouseLabel[] => []);

  function addBodyLabel(kind: 'natal' | 'transit', placement: DiagramBody): void {
    const { body, sign, uncertain } = placement;
    const text = names.getBodyAbbreviation(body);
    const retrogradeMark = hasRetrogradeMark(placement) ? names.retrogradeMark : undefined;
    labelsBySign[sign].push({ kind, body, text, retrogradeMark, uncertain });
  }

  labelsBySign[ascendant.sign].push({
    kind: 'ascendant',
    text: names.getBodyAbbreviation('ascendant'),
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
