import {
  AYANAMSA_IDS,
  castChart,
  DEFAULT_CALCULATION_OPTIONS,
  NAKSHATRA_IDS,
  PLANETS,
  type AyanamsaId,
} from '@/lib/domain/astrology';
import {
  COMBUSTION_ORBS,
  DIVISIONS,
  EXALTATION_POINTS,
  getDebilitationSign,
  NAVAMSA,
} from '@/lib/domain/astrology/classical';
import { ASHTAKAVARGA_TABLE } from '@/lib/domain/astrology/classical/ashtakavarga-table';
import {
  KOOTA_IDS,
  KOOTA_MAX_POINTS,
  MAX_KOOTA_TOTAL,
} from '@/lib/domain/astrology/classical/kootas';
import { MANGAL_HOUSES } from '@/lib/domain/astrology/classical/mangal';
import type { ArticleId } from '@/lib/features/glossary/term-ids';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import type { Locale } from '@/lib/platform/i18n/locale';

import { PADA_COUNT, PADA_DEGREES } from '../nakshatra-spans';
import { buildDashaCycleFacts } from './dasha-facts';
import { createFact, createTermFact, type ArticleFact } from './fact';
import { buildHouseGroupFacts } from './house-facts';

const PRECESSION_EXAMPLE_YEARS = [1900, 2000, 2100];
const AYANAMSA_EXAMPLE_YEAR = 2000;

function buildAyanamsaFact(ayanamsa: AyanamsaId, year: number, { t }: Locale): ArticleFact {
  // The ayanamsa depends only on the instant, so any place serves.
  const chart = castChart(
    { instant: new Date(Date.UTC(year, 0, 1)), latitude: 0, longitude: 0 },
    { ...DEFAULT_CALCULATION_OPTIONS, ayanamsa },
  );
  const name = t(`chart:ayanamsas.${ayanamsa}`);
  return {
    label: t('learn:facts.ayanamsaInYear', { name, year }),
    value: formatDegree(chart.ayanamsa),
  };
}

function buildPadaFacts(locale: Locale): ArticleFact[] {
  return [
    createFact('nakshatras', String(NAKSHATRA_IDS.length), locale, 'nakshatra'),
    createFact('nakshatraWidth', formatDegree(360 / NAKSHATRA_IDS.length), locale),
    createFact('padas', String(PADA_COUNT), locale, 'pada'),
    createFact('padaWidth', formatDegree(PADA_DEGREES), locale),
  ];
}

function buildDivisionFacts(locale: Locale): ArticleFact[] {
  return [
    createFact('divisions', locale.formatList(DIVISIONS.map(String)), locale, 'divisional-chart'),
    createFact('navamsaWidth', formatDegree(30 / NAVAMSA), locale, 'navamsa'),
    createFact('finestWidth', formatDegree(30 / Math.max(...DIVISIONS)), locale),
  ];
}

function buildConditionFacts(locale: Locale): ArticleFact[] {
  const { t, names } = locale;
  return PLANETS.map((planet) => {
    const signs = {
      exalted: names.getSignName(EXALTATION_POINTS[planet].sign),
      debilitated: names.getSignName(getDebilitationSign(planet)),
    };
    const sentences: string[] = [t('learn:facts.dignities', signs)];
    const orbs = COMBUSTION_ORBS[planet];
    if (orbs) {
      const key = orbs.retrograde === orbs.direct ? 'combustion' : 'combustionByMotion';
      sentences.push(t(`learn:facts.${key}`, orbs));
    }
    return createTermFact(planet, sentences.join(' '), locale);
  });
}

function buildAshtakavargaFacts(locale: Locale): ArticleFact[] {
  const formatPoints = (count: number): string =>
    locale.t('learn:facts.ashtakavargaPoints', { count });
  const totals = PLANETS.map((planet) => Object.values(ASHTAKAVARGA_TABLE[planet]).flat().length);
  const grandTotal = totals.reduce((sum, total) => sum + total);
  return [
    ...PLANETS.map((planet, index) => createTermFact(planet, formatPoints(totals[index]), locale)),
    createFact('total', formatPoints(grandTotal), locale, 'sarvashtakavarga'),
  ];
}

function buildMatchingFacts(locale: Locale): ArticleFact[] {
  const formatPoints = (count: number): string => locale.t('learn:facts.kootaPoints', { count });
  const houses = locale.formatList(MANGAL_HOUSES.map(locale.names.getOrdinal), 'or');
  return [
    ...KOOTA_IDS.map((koota) =>
      createTermFact(koota, formatPoints(KOOTA_MAX_POINTS[koota]), locale),
    ),
    createFact('total', formatPoints(MAX_KOOTA_TOTAL), locale),
    createTermFact('mangal', locale.t('learn:facts.mangal', { houses }), locale),
  ];
}

export const GUIDE_FACT_BUILDERS: Partial<Record<ArticleId, (locale: Locale) => ArticleFact[]>> = {
  'planets-signs-houses': buildHouseGroupFacts,
  'sidereal-and-western': (locale) =>
    PRECESSION_EXAMPLE_YEARS.map((year) => buildAyanamsaFact('lahiri', year, locale)),
  'nakshatras-and-padas': buildPadaFacts,
  'vimshottari-dasha': buildDashaCycleFacts,
  'divisional-charts': buildDivisionFacts,
  'planet-condition': buildConditionFacts,
  ashtakavarga: buildAshtakavargaFacts,
  matching: buildMatchingFacts,
  'ayanamsas-and-nodes': (locale) =>
    AYANAMSA_IDS.map((ayanamsa) => buildAyanamsaFact(ayanamsa, AYANAMSA_EXAMPLE_YEAR, locale)),
};
