import { isSubjectId, type TermId } from '@/lib/features/glossary/term-ids';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { i18n } from '@/lib/platform/i18n/i18n';

import { getSubject } from './subjects';

export function getTermName(id: TermId, names: AstrologyNames): string {
  if (id === 'ascendant') return names.getBodyName(id);
  if (!isSubjectId(id)) return i18n.t(`learn:terms.${id}`);

  const subject = getSubject(id);
  switch (subject.kind) {
    case 'sign':
      return names.getSignName(subject.sign);
    case 'body':
      return names.getBodyName(subject.body);
    case 'house':
      return names.getHouseName(subject.house);
    case 'nakshatra':
      return names.getNakshatraName(subject.nakshatra);
    case 'dasha':
      return i18n.t('learn:dashaName', { lord: names.getBodyName(subject.body) });
  }
}
