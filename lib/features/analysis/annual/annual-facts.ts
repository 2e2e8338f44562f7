import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import {
  findAscendantInterval,
  isExactWindow,
  mapUncertain,
  resolvePointSign,
  SIGN_RULERS,
} from '@/lib/domain/astrology';
import {
  type AnnualChart,
  convertToBirthTimes,
  resolveMuntha,
} from '@/lib/domain/astrology/annual-chart';
import type { Fact, Working } from '@/lib/features/chart/sections/chart-section';
import { formatUtcOffset } from '@/lib/platform/i18n/format-place';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact, createPositionFact } from '../working-facts';

function formatReturnTime(
  { returnWindow }: AnnualChart,
  offsetSeconds: number,
  locale: Locale,
): string {
  const { t, formatTimeAtOffset } = locale;
  const [from, to] = [returnWindow.from, returnWindow.to].map((instant) => ({
    date: formatTimeAtOffset(instant, offsetSeconds, 'medium'),
    time: formatTimeAtOffset(instant, offsetSeconds, 'time'),
  }));
  return from.date === to.date
    ? t('annual:dateTime', { date: from.date, time: formatTextRange(from.time, to.time, locale) })
    : formatTextRange(t('annual:dateTime', from), t('annual:dateTime', to), locale);
}

/** `offsetSeconds` is the birth's UTC offset, which the text names. */
export function buildReturnFact(
  annualChart: AnnualChart,
  offsetSeconds: number,
  locale: Locale,
): Fact {
  const { t } = locale;
  const text = t('chart:uncertainty.timeWithOffset', {
    time: formatReturnTime(annualChart, offsetSeconds, locale),
    offset: formatUtcOffset(offsetSeconds),
  });
  return createFact(t('annual:return.label'), text, () => ({
    facts: [
      createPositionFact(annualChart.birthWindow, 'sun', locale),
      createFact(t('annual:completedYears'), String(annualChart.age)),
      createFact(
        t('chart:calculation.labels.universalTime'),
        formatReturnTime(annualChart, 0, locale),
      ),
    ],
    rule: t('annual:return.rule'),
  }));
}

/** How far an exact birth time can be wrong before the annual ascendant changes sign. */
export function describeAscendantMargin(
  { returnWindow }: AnnualChart,
  { t }: Locale,
): string | null {
  const interval = isExactWindow(returnWindow) && findAscendantInterval(returnWindow, 1);
  if (!interval) return null;
  return t('annual:ascendant.margin', {
    earlier: differenceInMinutes(returnWindow.instant, interval.from),
    later: differenceInMinutes(interval.to, returnWindow.instant),
  });
}

/** The annual ascendant and Muntha. Empty without a birth time. */
export function buildAscendantFacts(annualChart: AnnualChart, locale: Locale): Fact[] {
  const { t, names } = locale;
  const { age, birthWindow, returnWindow } = annualChart;
  const muntha = resolveMuntha(annualChart);
  if (!muntha) return [];

  const [natalSign, annualSign] = [birthWindow, returnWindow].map((chartWindow) =>
    mapUncertain(resolvePointSign(chartWindow, 'ascendant'), names.getSignName),
  );
  const ascendant = createFact(
    t('annual:ascendant.label'),
    convertToBirthTimes(annualChart, annualSign),
    () => ({
      facts: [createPositionFact(returnWindow, 'ascendant', locale)],
      rule: t('annual:ascendant.rule'),
    }),
  );
  const getSignWorking = (): Working => ({
    facts: [
      createFact(t('annual:muntha.natalAscendant'), natalSign),
      createFact(t('annual:completedYears'), String(age)),
      createFact(t('annual:muntha.signCount'), String(age % 12)),
    ],
    rule: t('annual:muntha.signRule'),
  });
  const sign = createFact(
    t('annual:muntha.label'),
    mapUncertain(muntha.sign, names.getSignName),
    getSignWorking,
  );
  return [
    ascendant,
    sign,
    createFact(t('annual:muntha.house'), mapUncertain(muntha.house, names.getHouseName), () => ({
      facts: [ascendant, sign],
      rule: t('annual:muntha.houseRule'),
    })),
    createFact(
      t('annual:muntha.ruler'),
      mapUncertain(muntha.sign, (value) => names.getBodyName(SIGN_RULERS[value])),
      () => ({ facts: [sign], rule: t('annual:muntha.rulerRule') }),
    ),
  ];
}
