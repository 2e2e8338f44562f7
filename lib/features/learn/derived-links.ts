import { getRuledSigns } from '@/lib/domain/astrology/classical';
import {
  getNakshatraRuler,
  NAKSHATRA_IDS,
  SIGN_IDS,
  SIGN_RULERS,
} from '@/lib/domain/astrology/zodiac';
import { getDashaId, type ArticleId } from '@/lib/features/glossary/term-ids';

import { getNakshatraSpan, listNakshatrasInSign } from './nakshatra-spans';
import type { Subject } from './subjects';

/** The articles that follow from the zodiac's tables: rulers, overlaps and the parent overview. */
export function listDerivedLinks(subject: Subject): ArticleId[] {
  switch (subject.kind) {
    case 'sign':
      return [
        SIGN_RULERS[subject.sign],
        ...listNakshatrasInSign(subject.sign).map((nakshatra) => NAKSHATRA_IDS[nakshatra]),
      ];
    case 'body':
      return [
        ...getRuledSigns(subject.body).map((sign) => SIGN_IDS[sign]),
        getDashaId(subject.body),
      ];
    case 'house':
      return ['planets-signs-houses'];
    case 'nakshatra': {
      const { start, end } = getNakshatraSpan(subject.nakshatra);
      return [
        SIGN_IDS[start.sign],
        SIGN_IDS[end.sign],
        getNakshatraRuler(subject.nakshatra),
        'nakshatras-and-padas',
      ];
    }
    case 'dasha':
      return [subject.body, 'vimshottari-dasha'];
  }
}
