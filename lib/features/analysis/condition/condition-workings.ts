import {
  type Body,
  type ChartWindow,
  COMBUSTION_ORBS,
  getAspectDistances,
  getRuledSigns,
  listPossibleValues,
  mapUncertain,
  NAVAMSA,
  resolveDivisionalPosition,
  resolvePlacement,
  resolveSunDistance,
  type Uncertain,
} from '@/lib/domain/astrology';
import type { Working } from '@/lib/features/chart/sections/chart-section';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { formatValueRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact, createPositionFact, createSignFact } from '../working-facts';

/** Undefined for the Sun and the nodes, which have no orb. */
export function describeCombustionLimit(body: Body, { t }: Locale): string | undefined {
  const orbs = COMBUSTION_ORBS[body];
  return (
    orbs && t(`condition:rules.${orbs.direct === orbs.retrograde ? 'oneOrb' : 'twoOrbs'}`, orbs)
  );
}

export function formatSunDistance(chartWindow: ChartWindow, body: Body, locale: Locale): string {
  return formatValueRange(resolveSunDistance(chartWindow, body), formatDegree, locale);
}

export function buildCombustionWorking(
  chartWindow: ChartWindow,
  body: Body,
  locale: Locale,
): Working {
  return {
    facts: [
      createPositionFact(chartWindow, body, locale),
      createPositionFact(chartWindow, 'sun', locale),
      createFact(locale.t('condition:sunDistance'), formatSunDistance(chartWindow, body, locale)),
    ],
    rule: describeCombustionLimit(body, locale),
  };
}

export function buildRulershipWorking(
  chartWindow: ChartWindow,
  body: Body,
  locale: Locale,
): Working {
  const { t, names, formatList } = locale;
  const signs = formatList(getRuledSigns(body).map(names.getSignName));
  return {
    facts: [createSignFact(chartWindow, 'ascendant', locale)],
    rule: t('condition:rules.rulership', { name: names.getBodyName(body), signs }),
  };
}

export function buildAspectWorking(chartWindow: ChartWindow, body: Body, locale: Locale): Working {
  const { t, names, formatList } = locale;
  const positions = formatList(getAspectDistances(body).map(names.getOrdinal));
  return {
    facts: [createSignFact(chartWindow, body, locale)],
    rule: t('condition:rules.aspects', { name: names.getBodyName(body), positions }),
  };
}

export function buildReceivedAspectWorking(
  chartWindow: ChartWindow,
  body: Body,
  sources: Uncertain<Body[]>,
  locale: Locale,
): Working {
  const workings = [...new Set(listPossibleValues(sources).flat())].map((source) =>
    buildAspectWorking(chartWindow, source, locale),
  );
  return {
    facts: [createSignFact(chartWindow, body, locale), ...workings.flatMap(({ facts }) => facts)],
    rule: workings.map(({ rule }) => rule).join('\n') || locale.t('condition:rules.noAspects'),
  };
}

export function buildNakshatraRulerWorking(
  chartWindow: ChartWindow,
  body: Body,
  { t, names }: Locale,
): Working {
  const label = t('chart:subjects.nakshatra', { name: names.getBodyName(body) });
  const { nakshatra } = resolvePlacement(chartWindow, body);
  return {
    facts: [createFact(label, mapUncertain(nakshatra, names.getNakshatraName))],
    rule: t('condition:rules.nakshatraRuler'),
  };
}

export function buildVargottamaWorking(
  chartWindow: ChartWindow,
  body: Body,
  locale: Locale,
): Working {
  const { t, names } = locale;
  const label = t('divisions:subjects.sign', { name: names.getBodyName(body), division: NAVAMSA });
  const { sign } = resolveDivisionalPosition(chartWindow, body, NAVAMSA);
  const navamsaSign = mapUncertain(sign, names.getSignName);
  return {
    facts: [createSignFact(chartWindow, body, locale), createFact(label, navamsaSign)],
    rule: t('condition:rules.vargottama'),
  };
}
