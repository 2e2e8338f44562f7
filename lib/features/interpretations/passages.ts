import type { Content } from '@/content/languages';
import { NAKSHATRA_IDS, SIGN_IDS, type Body } from '@/lib/domain/astrology';
import type { InterpretationSubject } from '@/lib/domain/readings/interpretations';

export type Passages = Content['interpretations'];

interface Passage {
  headline: string;
  text: string;
  question: string;
}

type PassagesByHouse = Record<number, Passage>;

export function getPassage(subject: InterpretationSubject, passages: Passages): Passage {
  switch (subject.kind) {
    case 'sign': {
      const { point, sign } = subject;
      const bySign = point === 'ascendant' ? passages.ascendants : passages.bodiesInSigns[point];
      return bySign[SIGN_IDS[sign]];
    }
    case 'nakshatra':
      return passages.moonNakshatras[NAKSHATRA_IDS[subject.nakshatra]];
    case 'house': {
      const { point, house, isFromMoon } = subject;
      const byHouse: PassagesByHouse = passages.bodiesInHouses[point];
      // These replace the passages that are true only from the ascendant, such as a noon birth.
      const moonOverrides: Partial<Record<Body, PassagesByHouse>> = passages.bodiesFromMoon;
      const override = isFromMoon ? moonOverrides[point]?.[house] : undefined;
      return override ?? byHouse[house];
    }
    case 'ruler': {
      const byRuledHouse: Record<number, PassagesByHouse> = passages.rulersInHouses;
      return byRuledHouse[subject.ruledHouse][subject.house];
    }
    case 'mahadasha':
      return passages.mahadashas[subject.point];
  }
}
