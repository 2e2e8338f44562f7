import type { InterpretationSubject } from '@/lib/domain/readings/interpretations';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { i18n } from '@/lib/platform/i18n/i18n';

/** The part of a subject that differs between candidates: "Aries", "Swati" or "7th house". */
export function formatSubjectValue(subject: InterpretationSubject, names: AstrologyNames): string {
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
export function formatSubjectTitle(subject: InterpretationSubject, names: AstrologyNames): string {
  return i18n.t(`interpretations:titles.${subject.kind}`, {
    point: names.getBodyName(subject.point),
    value: formatSubjectValue(subject, names),
  });
}

/** The element that a subject's candidates have in common, for example "Moon’s nakshatra". */
export function formatSubjectElement(
  subject: InterpretationSubject,
  names: AstrologyNames,
): string {
  if (subject.kind === 'mahadasha') return i18n.t('interpretations:uncertain.mahadashaElement');
  return i18n.t(`chart:subjects.${subject.kind}`, { name: names.getBodyName(subject.point) });
}
