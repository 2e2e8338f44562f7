import {
  AYANAMSA_IDS,
  castChart,
  DEFAULT_CALCULATION_OPTIONS,
  NAKSHATRA_IDS,
  PLANETS,
  type AyanamsaId,
} from '@/lib/domain/astrology';
import {
  ASHTAKAVARGA_TABLE,
  COMBUSTION_ORBS,
  DIVISIONS,
  EXALTATION_POINTS,
  getDebilitationSign,
  KOOTA_IDS,
  KOOTA_MAX_POINTS,
  MANGAL_HOUSES,
  MAX_KOOTA_TOTAL,
  NAVAMSA,
} from '@/lib/domain/astrology/classical';
import type { ArticleId } from '@/lib/features/glossary/term-ids';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { formatList } from '@/lib/platform/i18n/format-list';
import { i18n } from '@/lib/platform/i18n/i18n';

import { PADA_COUNT, PADA_DEGREES } from '../nakshatra-spans';
import { buildDashaCycleFacts } from './dasha-facts';
import { createFact, createTermFact, type ArticleFact } from './fact';
import { buildHouseGroupFacts } from './house-facts';

const PRECESSION_EXAMPLE_YEARS = [1900, 2000, 2100];
const AYANAMSA_EXAMPLE_YEAR = 2000;

function formatPoints(count: number): string {
  return i18n.t('learn:facts.points', { count });
}

function buildAyanamsaFact(ayanamsa: AyanamsaId, year: number): ArticleFact {
  // The ayanamsa depends only on the instant, so any place serves.
  const chart = castChart(
    { instant: new Date(Date.UTC(year, 0, 1)), latitude: 0, longitude: 0 },
    { ...DEFAULT_CALCULATION_OPTIONS, ayanamsa },
  );
  const name = i18n.t(`chart:ayanamsas.${ayanamsa}`);
  return {
    label: i18n.t('learn:facts.ayanamsaInYear', { name, year }),
    value: formatDegree(chart.ayanamsa),
  };
}

function buildPadaFacts(): ArticleFact[] {
  return [
    createFact('nakshatras', String(NAKSHATRA_IDS.length), 'nakshatra'),
    createFact('nakshatraWidth', formatDegree(360 / NAKSHATRA_IDS.length)),
    createFact('padas', String(PADA_COUNT), 'pada'),
    createFact('padaWidth', formatDegree(PADA_DEGREES)),
  ];
}

function buildDivisionFacts(): ArticleFact[] {
  return [
    createFact('divisions', formatList(DIVISIONS.map(String)), 'divisional-chart'),
    createFact('navamsaWidth', formatDegree(30 / NAVAMSA), 'navamsa'),
    createFact('finestWidth', formatDegree(30 / Math.max(...DIVISIONS))),
  ];
}

function buildConditionFacts(names: AstrologyNames): ArticleFact[] {
  return PLANETS.map((planet) => {
    const signs = {
      exalted: names.getSignName(EXALTATION_POINTS[planet].sign),
      debilitated: names.getSignName(getDebilitationSign(planet)),
    };
    const sentences: string[] = [i18n.t('learn:facts.dignities', signs)];
    const orbs = COMBUSTION_ORBS[planet];
    if (orbs) {
      const key = orbs.retrograde === orbs.direct ? 'combustion' : 'combustionByMotion';
      sentences.push(i18n.t(`learn:facts.${key}`, orbs));
    }
    return createTermFact(planet, sentences.join(' '), names);
  });
}

function buildAshtakavargaFacts(names: AstrologyNames): ArticleFact[] {
  const totals = PLANETS.map((planet) => Object.values(ASHTAKAVARGA_TABLE[planet]).flat().length);
  return [
    ...PLANETS.map((planet, index) => createTermFact(planet, formatPoints(totals[index]), names)),
    createFact(
      'total',
      formatPoints(totals.reduce((sum, total) => sum + total)),
      'sarvashtakavarga',
    ),
  ];
}

function buildMatchingFacts(names: AstrologyNames): ArticleFact[] {
  const houses = formatList(MANGAL_HOUSES.map(names.getOrdinal), 'or');
  return [
    ...KOOTA_IDS.map((koota) =>
      createTermFact(koota, formatPoints(KOOTA_MAX_POINTS[koota]), names),
    ),
    createFact('total', formatPoints(MAX_KOOTA_TOTAL)),
    createTermFact('mangal', i18n.t('learn:facts.mangal', { houses }), names),
  ];
}

export const GUIDE_FACT_BUILDERS: Partial<
  Record<ArticleId, (names: AstrologyNames) => ArticleFact[]>
> = {
  'planets-signs-houses': buildHouseGroupFacts,
  'sidereal-and-western': () =>
    PRECESSION_EXAMPLE_YEARS.map((year) => buildAyanamsaFact('lahiri', year)),
  'nakshatras-and-padas': buildPadaFacts,
  'vimshottari-dasha': buildDashaCycleFacts,
  'divisional-charts': buildDivisionFacts,
  'planet-condition': buildConditionFacts,
  ashtakavarga: buildAshtakavargaFacts,
  matching: buildMatchingFacts,
  'ayanamsas-and-nodes': () =>
    AYANAMSA_IDS.map((ayanamsa) => buildAyanamsaFact(ayanamsa, AYANAMSA_EXAMPLE_YEAR)),
};
