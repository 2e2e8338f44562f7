import {
  BODIES,
  combineUncertain,
  resolveLimb,
  resolvePointSign,
  resolveValue,
  type Body,
  type ChartWindow,
} from '@/lib/domain/astrology';

import traitCounts from './trait-counts.json';
import { ASCENDANT_TRAITS, listTraits, type Trait } from './traits';

export interface PortraitFeature {
  body: Body;
  /** The traits that hold across the birth window. Empty for a body that is read by its sign. */
  traits: Trait[];
  /** The number of births in `BIRTH_SAMPLE` in which `body` has all of `traits`. */
  matchCount: number;
}

export const BIRTH_SAMPLE = traitCounts.sample;

const FEATURE_COUNT = 3;

/** The Sun's sign already heads the portrait, and Saturn and the nodes keep a sign for years. */
const BODIES_READ_BY_SIGN: readonly Body[] = ['moon', 'mars', 'mercury', 'jupiter', 'venus'];

export function countMatchingBirths(body: Body, traits: readonly Trait[]): number {
  return Object.entries(traitCounts.counts[body])
    .filter(([combination]) => traits.every((trait) => combination.split(' ').includes(trait)))
    .reduce((total, [, count]) => total + count, 0);
}

function listFeatures(chartWindow: ChartWindow): PortraitFeature[] {
  const charts = resolveValue(chartWindow, (chart) => chart);
  const tithis = resolveLimb(chartWindow, 'tithi');
  return BODIES.map((body) => {
    const { value, candidates } = combineUncertain([charts, tithis], (chart, tithi) =>
      listTraits(chart, tithi, body),
    );
    const traits = value
      .filter((trait) => chartWindow.hasBirthTime || !ASCENDANT_TRAITS.includes(trait))
      .filter((trait) => candidates.every((candidate) => candidate.value.includes(trait)));
    return { body, traits, matchCount: countMatchingBirths(body, traits) };
  });
}

/** The three bodies with the rarest combinations of traits, rarest first. */
export function selectPortraitFeatures(chartWindow: ChartWindow): PortraitFeature[] {
  const isReadableBySign = (body: Body): boolean =>
    BODIES_READ_BY_SIGN.includes(body) && resolvePointSign(chartWindow, body).certain;
  return listFeatures(chartWindow)
    .filter(({ body, traits }) => traits.length > 0 || isReadableBySign(body))
    .sort((first, second) => first.matchCount - second.matchCount)
    .slice(0, FEATURE_COUNT);
}
