import { NAKSHATRA_IDS, SIGN_IDS } from '@/lib/astrology';
import { getDashaId, getHouseId, type TermId } from '@/lib/learn/ids';
import type { InterpretationSubject } from '@/lib/readings/interpretations';

/** The glossary terms that a subject's title names. */
export function listSubjectTerms(subject: InterpretationSubject): TermId[] {
  switch (subject.kind) {
    case 'sign':
      return [subject.point, SIGN_IDS[subject.sign]];
    case 'nakshatra':
      return [subject.point, NAKSHATRA_IDS[subject.nakshatra]];
    case 'house':
      return [subject.point, getHouseId(subject.house)];
    case 'mahadasha':
      return [getDashaId(subject.point), 'mahadasha'];
  }
}
