import { isSubjectId, type TermId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

import { getSubject } from './subjects';

export function getTermName(id: TermId, { t, names }: Locale): string {
  if (id === 'ascendant') return names.getBodyName(id);
  if (!isSubjectId(id)) return t(`learn:terms.${id}`);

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
      return t('learn:dashaName', { lord: names.getBodyName(subject.body) });
  }
}
