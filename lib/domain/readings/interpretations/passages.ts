import ascendants from '@/content/en/interpretations/ascendants.json';
import bodiesInHouses from '@/content/en/interpretations/bodies-in-houses.json';
import bodiesInSigns from '@/content/en/interpretations/bodies-in-signs.json';
import mahadashas from '@/content/en/interpretations/mahadashas.json';
import moonNakshatras from '@/content/en/interpretations/moon-nakshatras.json';
import { NAKSHATRA_IDS, SIGN_IDS, type Body } from '@/lib/domain/astrology';

import type { InterpretationSubject } from './subjects';

export interface Passage {
  headline: string;
  /** 50 to 90 words, of which the last sentence is a question. */
  text: string;
}

const HOUSE_PASSAGES: Record<Body, Record<number, Passage>> = bodiesInHouses;

export function getPassage(subject: InterpretationSubject): Passage {
  switch (subject.kind) {
    case 'sign': {
      const passages = subject.point === 'ascendant' ? ascendants : bodiesInSigns[subject.point];
      return passages[SIGN_IDS[subject.sign]];
    }
    case 'nakshatra':
      return moonNakshatras[NAKSHATRA_IDS[subject.nakshatra]];
    case 'house':
      return HOUSE_PASSAGES[subject.point][subject.house];
    case 'mahadasha':
      return mahadashas[subject.point];
  }
}

/** Separates the closing question, which cards set apart, from the sentences before it. */
export function splitPassage({ text }: Passage): { description: string; question: string } {
  const questionIndex = text.lastIndexOf('. ') + 1;
  return { description: text.slice(0, questionIndex), question: text.slice(questionIndex).trim() };
}
