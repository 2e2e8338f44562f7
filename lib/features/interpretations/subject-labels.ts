import type { InterpretationSubject, PossibleSubject } from '@/lib/domain/readings/interpretations';
import type { Locale } from '@/lib/platform/i18n/locale';

/** The part of a subject that differs between candidates: "Aries", "Swati" or "7th house". */
export function formatSubjectValue(subject: InterpretationSubject, { names }: Locale): string {
  switch (subject.kind) {
    case 'sign':
      return names.getSignName(subject.sign);
    case 'nakshatra':
      return names.getNakshatraName(subject.nakshatra);
    case 'house':
    case 'ruler':
      return names.getHouseName(subject.house);
    case 'mahadasha':
      return names.getBodyName(subject.point);
  }
}

/** For example "Mars in the 7th house". */
export function formatSubjectTitle(subject: InterpretationSubject, locale: Locale): string {
  const { t, names } = locale;
  const values = {
    point: names.getBodyName(subject.point),
    value: formatSubjectValue(subject, locale),
    ruledHouse: subject.kind === 'ruler' ? names.getOrdinal(subject.ruledHouse) : '',
  };
  return 'house' in subject && subject.isFromMoon
    ? t(`interpretations:titlesFromMoon.${subject.kind}`, values)
    : t(`interpretations:titles.${subject.kind}`, values);
}

/** The title, with "Possibly" when the birth time allows other subjects. */
export function formatQualifiedTitle(
  { subject, isCertain }: PossibleSubject,
  locale: Locale,
): string {
  const title = formatSubjectTitle(subject, locale);
  return isCertain ? title : locale.t('interpretations:uncertain.cardTitle', { title });
}

/** The element that a subject's candidates have in common, for example "Moon’s nakshatra". */
export function formatSubjectElement(subject: InterpretationSubject, { t, names }: Locale): string {
  if (subject.kind === 'mahadasha') return t('interpretations:uncertain.mahadashaElement');
  const element = subject.kind === 'ruler' ? 'house' : subject.kind;
  return t(`chart:subjects.${element}`, { name: names.getBodyName(subject.point) });
}
