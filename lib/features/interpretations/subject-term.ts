import { NAKSHATRA_IDS, SIGN_IDS } from '@/lib/domain/astrology';
import type { InterpretationSubject } from '@/lib/domain/readings/interpretations';
import { getDashaId, getHouseId, type TermId } from '@/lib/features/glossary/term-ids';

/** The glossary term of the subject's sign, nakshatra, house, rulership or dasha. */
export function getSubjectTerm(subject: InterpretationSubject): TermId {
  switch (subject.kind) {
    case 'sign':
      return SIGN_IDS[subject.sign];
    case 'nakshatra':
      return NAKSHATRA_IDS[subject.nakshatra];
    case 'house':
      return getHouseId(subject.house);
    case 'ruler':
      return 'house-ruler';
    case 'mahadasha':
      return getDashaId(subject.point);
  }
}
