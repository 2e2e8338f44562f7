import type { Content } from '@/content/languages';
import { NAKSHATRA_IDS, SIGN_IDS } from '@/lib/domain/astrology';
import type { InterpretationSubject } from '@/lib/domain/readings/interpretations';

export type Passages = Content['interpretations'];

interface Passage {
  headline: string;
  text: string;
  question: string;
}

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
      const byHouse: Record<number, Passage> = passages.bodiesInHouses[subject.point];
      return byHouse[subject.house];
    }
    case 'mahadasha':
      return passages.mahadashas[subject.point];
  }
}
