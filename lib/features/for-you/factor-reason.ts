import {
  mapUncertain,
  resolvePlacement,
  resolvePointSign,
  resolveRunningLords,
  type ChartPoint,
  type Uncertain,
} from '@/lib/domain/astrology';
import type { PersonalFactor } from '@/lib/domain/readings/personal';
import type { Fact } from '@/lib/features/chart/sections/chart-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import { getDashaId, getHouseId, type TermId } from '@/lib/features/glossary/term-ids';
import { describeTransitHouse, resolveTransitHouse } from '@/lib/features/transits/transit-houses';
import type { Locale } from '@/lib/platform/i18n/locale';

import { getPeriodLordNames } from './factor-names';

const CONCEPT_TERMS: Record<PersonalFactor['kind'], TermId[]> = {
  period: ['mahadasha', 'antardasha'],
  return: ['planetary-return'],
  reversal: ['nodal-reversal', 'lunar-nodes'],
  'sade-sati': ['sade-sati'],
  transit: ['transit'],
  eclipse: ['eclipse'],
  moon: ['moon-sign'],
};

export function listReasonTerms(factor: PersonalFactor): TermId[] {
  const subjectTerm =
    factor.kind === 'period' ? getDashaId(factor.mahadasha.lord) : getHouseId(factor.house);
  return [...CONCEPT_TERMS[factor.kind], subjectTerm, factor.body];
}

/** The fact that selected a passage, short enough for a chip. */
export function summarizeReason(factor: PersonalFactor, locale: Locale): string {
  const { t, names } = locale;
  if (factor.kind === 'period')
    return t('forYou:reason.periodFact', getPeriodLordNames(factor, locale));
  const values = { body: names.getBodyName(factor.body), sign: names.getSignName(factor.sign) };
  return t(factor.kind === 'eclipse' ? 'forYou:reason.eclipseFact' : 'transits:bodyInSign', values);
}

export function describeReason(factor: PersonalFactor, locale: Locale): string {
  const { t, names } = locale;
  if (factor.kind === 'period')
    return t('forYou:reason.rules.period', getPeriodLordNames(factor, locale));
  const values = { body: names.getBodyName(factor.body), sign: names.getSignName(factor.sign) };
  return t(`forYou:reason.rules.${factor.kind}`, values);
}

/** The natal point whose sign the factor depends on. */
function getNatalPoint({ kind, body, origin }: PersonalFactor): ChartPoint {
  if (kind === 'return' || kind === 'reversal') return body;
  return kind === 'sade-sati' ? 'moon' : origin;
}

function createFact(label: string, text: Fact['figure']['text']): Fact {
  return { label, figure: { subject: label, text } };
}

function listPeriodFacts({ chartWindow, dashas }: ProfileChart, now: Date, locale: Locale): Fact[] {
  const { t, names } = locale;
  if (!dashas) return [];
  const { nakshatra } = resolvePlacement(chartWindow, 'moon');
  const runningPeriod = mapUncertain(resolveRunningLords(chartWindow, dashas, now), (lords) => {
    const [mahadasha, antardasha] = lords.map(names.getBodyName);
    return mahadasha
      ? t('forYou:reason.periodFact', { mahadasha, antardasha })
      : t('chart:facts.none');
  });
  return [
    createFact(t('forYou:reason.birthNakshatra'), mapUncertain(nakshatra, names.getNakshatraName)),
    createFact(t('forYou:reason.runningPeriod'), runningPeriod),
  ];
}

/** The facts of the birth chart behind a factor. Each has a "?" if the birth time changes it. */
export function listReasonFacts(
  factor: PersonalFactor,
  {
    profileChart,
    moonSign,
    now,
  }: { profileChart: ProfileChart; moonSign: Uncertain<number>; now: Date },
  locale: Locale,
): Fact[] {
  const { t, names } = locale;
  if (factor.kind === 'period') return listPeriodFacts(profileChart, now, locale);
  const resolveSign = (point: ChartPoint): Uncertain<number> =>
    point === 'moon' ? moonSign : resolvePointSign(profileChart.chartWindow, point);
  const point = getNatalPoint(factor);
  const house = resolveTransitHouse(factor.sign, resolveSign(factor.origin));
  return [
    createFact(
      t('forYou:reason.birthSign', { point: names.getBodyName(point) }),
      mapUncertain(resolveSign(point), names.getSignName),
    ),
    createFact(
      t('forYou:reason.house', { sign: names.getSignName(factor.sign) }),
      mapUncertain(house, (value) => describeTransitHouse(value, factor.origin, locale)),
    ),
  ];
}
