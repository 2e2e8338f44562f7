import type { InterpretationSubject } from '@/lib/domain/readings/interpretations';
import type { Locale } from '@/lib/platform/i18n/locale';

/** The part of a subject that differs between candidates: "Aries", "Swati" or "7th house". */
export function formatSubjectValue(subject: InterpretationSubject, { names }: Locale): string {
  switch (subject.kind) {
    case 'sign':
      return names.getSignName(subject.sign);
    case 'nakshatra':
      return names.getNakshatraName(subject.nakshatra);
    case 'house':
      return names.getHouseName(subject.house);
    case 'mahadasha':
      return names.getBodyName(subject.point);
  }
}

/** For example "Mars in the 7th house". */
export function formatSubjectTitle(subject: InterpretationSubject, locale: Locale): string {
  return locale.t(`interpretations:titles.${subject.kind}`, {
    point: locale.names.getBodyName(subject.point),
    value: formatSubjectValue(subject, locale),
  });
}

/** The element that a subject's candidates have in common, for example "Moon’s nakshatra". */
export function formatSubjectElement(subject: InterpretationSubject, { t, names }: Locale): string {
  if (subject.kind === 'mahadasha') return t('interpretations:uncertain.mahadashaElement');
  return t(`chart:subjects.${subject.kind}`, { name: names.getBodyName(subject.point) });
}
