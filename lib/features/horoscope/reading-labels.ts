import { NAKSHATRA_IDS, SIGN_IDS } from '@/lib/domain/astrology/zodiac';
import type { EditorialReading, ReadingFactor } from '@/lib/domain/readings';
import { getPeriodSpan, type ReadingRequest } from '@/lib/domain/readings/reading-request';
import { getHouseId, type TermId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

const CONCEPT_TERMS: Record<ReadingFactor['kind'], TermId[]> = {
  placement: ['transit'],
  nakshatra: ['nakshatra'],
  phase: ['moon-phase'],
  ingress: ['ingress'],
  reentry: ['ingress', 'retrograde'],
  retrograde: ['station', 'retrograde'],
  direct: ['station', 'retrograde'],
};

export function formatReadingDates(
  { period, date }: ReadingRequest,
  { t, formatCalendarDate, formatTimeAtOffset }: Locale,
): string {
  if (period === 'day') return formatCalendarDate(date, 'full');
  if (period === 'month') return formatCalendarDate(date, 'monthYear');
  const { start, end } = getPeriodSpan(period, date);
  return t('horoscope:weekRange', {
    start: formatTimeAtOffset(start, 0, 'dayMonth'),
    end: formatTimeAtOffset(end, 0, 'medium'),
  });
}

export function describeFactor(
  factor: ReadingFactor,
  { t, names, formatTimeAtOffset }: Locale,
): string {
  if (factor.kind === 'phase') return t(`horoscope:factors.phases.${factor.phase}`);
  const body = names.getBodyName(factor.body);
  if (factor.kind === 'nakshatra') {
    return t('horoscope:factors.nakshatra', {
      body,
      nakshatra: names.getNakshatraName(factor.nakshatra),
    });
  }
  const placement = {
    body,
    sign: names.getSignName(factor.sign),
    house: names.getHouseName(factor.house),
  };
  if (factor.kind === 'placement') return t('horoscope:factors.placement', placement);
  const date = formatTimeAtOffset(factor.instant, 0, 'dayMonth');
  return t(`horoscope:factors.${factor.kind}`, { ...placement, date });
}

function listSubjectTerms(factor: ReadingFactor): TermId[] {
  if (factor.kind === 'phase') return [];
  if (factor.kind === 'nakshatra') return [NAKSHATRA_IDS[factor.nakshatra]];
  return [factor.body, SIGN_IDS[factor.sign], getHouseId(factor.house)];
}

/** The distinct glossary terms that `factors` name. */
export function listFactorTerms(factors: ReadingFactor[]): TermId[] {
  const conceptTerms = factors.flatMap(({ kind }) => CONCEPT_TERMS[kind]);
  return [...new Set([...factors.flatMap(listSubjectTerms), ...conceptTerms])];
}

/** The reading followed by its Lucky Guide, as plain text. */
export function formatSavedReading(reading: EditorialReading, { t }: Locale): string {
  const { text, luckyIntention, luckyColor, prompt } = reading;
  return t('horoscope:savedText', { text, luckyIntention, luckyColor, prompt });
}
