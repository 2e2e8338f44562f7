import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import {
  type ChartWindow,
  computeDateShift,
  type DashaTimeline,
  getPlacement,
  locateInZodiac,
  NAKSHATRA_IDS,
  type NakshatraDashaSystem,
  resolveLongitudeRange,
} from '@/lib/domain/astrology';
import { describeDashaBalance, getDashaLordName } from '@/lib/features/chart/dasha-text';
import { formatPosition } from '@/lib/features/chart/position-text';
import type { Fact } from '@/lib/features/chart/sections/chart-section';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact, createPositionFact } from '../working-facts';
import type { DashaEntryId } from './dasha-section';

interface DashaSubject {
  system: NakshatraDashaSystem<DashaEntryId>;
  timeline: DashaTimeline;
  chartWindow: ChartWindow;
}

function convertToDegrees(nakshatraCount: number): number {
  return (nakshatraCount * 360) / NAKSHATRA_IDS.length;
}

function buildFirstPeriodFact(
  { system, timeline, chartWindow }: DashaSubject,
  locale: Locale,
): Fact {
  const { t, names } = locale;
  const { nakshatra } = getPlacement(chartWindow.chart, 'moon');
  const [{ lord }] = timeline.sequence;
  const name = getDashaLordName(timeline, lord, locale);
  return createFact(t('dashas:firstPeriod'), name, () => ({
    facts: [
      createPositionFact(chartWindow, 'moon', locale),
      createFact(t('chart:elements.nakshatra'), names.getNakshatraName(nakshatra)),
    ],
    rule: t(`study:entries.${system.id}.firstPeriodRule`, {
      name,
      nakshatra: names.getNakshatraName(nakshatra),
      number: nakshatra + 1,
      position: names.getOrdinal(system.shares.findIndex((share) => share.lord === lord) + 1),
    }),
  }));
}

function buildFullLengthFact({ sequence }: DashaTimeline, { t }: Locale): Fact {
  return createFact(
    t('dashas:elapsed.fullLength'),
    t('chart:dasha.years', { count: sequence[0].years }),
  );
}

function buildElapsedFact({ system, timeline, chartWindow }: DashaSubject, locale: Locale): Fact {
  const { t, names } = locale;
  const { nakshatras } = system.getArc(getPlacement(chartWindow.chart, 'moon').nakshatra);
  const moonRange = resolveLongitudeRange(chartWindow, 'moon');
  const formatElapsed = (format: (fraction: number) => string): string =>
    formatTextRange(
      format(system.getElapsedFraction(moonRange.start.longitude)),
      format(system.getElapsedFraction(moonRange.end.longitude)),
      locale,
    );
  const arcLength = convertToDegrees(nakshatras.length);
  const percent = formatElapsed((fraction) => (fraction * 100).toFixed(1));
  return createFact(t('dashas:elapsed.label'), t('dashas:elapsed.percent', { percent }), () => ({
    facts: [
      createFact(
        t('dashas:elapsed.arc'),
        locale.formatList(nakshatras.map(names.getNakshatraName)),
      ),
      createFact(
        t('dashas:elapsed.arcStart'),
        formatPosition(locateInZodiac(convertToDegrees(nakshatras[0])), locale),
      ),
      createPositionFact(chartWindow, 'moon', locale),
      createFact(
        t('dashas:elapsed.crossed'),
        t('dashas:elapsed.crossedValue', {
          part: formatElapsed((fraction) => formatDegree(fraction * arcLength)),
          whole: formatDegree(arcLength),
        }),
      ),
      buildFullLengthFact(timeline, locale),
    ],
    rule: t('dashas:elapsed.rule', { balance: describeDashaBalance(timeline, locale) }),
  }));
}

function formatShift(milliseconds: number, { t }: Locale): string {
  return milliseconds < 2 * millisecondsInDay
    ? t('dashas:shift.hours', { hours: Math.round(milliseconds / millisecondsInHour) })
    : t('dashas:shift.days', { days: (milliseconds / millisecondsInDay).toFixed(1) });
}

function buildShiftFact({ system, timeline, chartWindow }: DashaSubject, locale: Locale): Fact {
  const { t } = locale;
  const { rate, moonDegreesPerDay, arcDegrees } = computeDateShift(system, chartWindow);
  const text = formatShift(rate * millisecondsInMinute, locale);
  return createFact(t('dashas:shift.label'), text, () => ({
    facts: [
      createFact(t('dashas:shift.speed'), formatDegree(moonDegreesPerDay)),
      createFact(t('dashas:shift.arcLength'), formatDegree(arcDegrees)),
      buildFullLengthFact(timeline, locale),
    ],
    rule: t('dashas:shift.rule'),
  }));
}

/** Why this period is first, how much of it preceded birth, and how the birth time moves the dates. */
export function buildNakshatraDashaFacts(subject: DashaSubject, locale: Locale): Fact[] {
  return [buildFirstPeriodFact, buildElapsedFact, buildShiftFact].map((buildFact) =>
    buildFact(subject, locale),
  );
}
