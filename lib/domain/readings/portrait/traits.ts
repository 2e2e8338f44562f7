import {
  DIRECTIONAL_HOUSES,
  EXALTATION_POINTS,
  getDebilitationSign,
  getPlacement,
  getRuledSigns,
  isLunarNode,
  SIGN_RULERS,
  type Body,
  type DiscreteChart,
} from '@/lib/domain/astrology';

/** In order of precedence: a body's first trait selects its line in the portrait. */
// prettier-ignore
export const TRAITS = [
  'newMoon', 'fullMoon', 'exalted', 'debilitated', 'host', 'directional',
  'rising', 'own', 'withMoon', 'chartRuler', 'retrograde',
] as const;
export type Trait = (typeof TRAITS)[number];

export const ASCENDANT_TRAITS: readonly Trait[] = ['directional', 'rising', 'chartRuler'];

const PURNIMA_INDEX = 14;
const AMAVASYA_INDEX = 29;
const MIN_BODIES_IN_CROWDED_SIGN = 4;

/** The signs that `ruler` rules and that hold `MIN_BODIES_IN_CROWDED_SIGN` or more bodies. */
export function listCrowdedSigns(chart: DiscreteChart, ruler: Body): number[] {
  return getRuledSigns(ruler).filter(
    (ruledSign) =>
      chart.bodies.filter(({ sign }) => sign === ruledSign).length >= MIN_BODIES_IN_CROWDED_SIGN,
  );
}

/** `tithi` counts from 0. After changing a rule, run `npm run generate:trait-counts`. */
export function listTraits(chart: DiscreteChart, tithi: number, body: Body): Trait[] {
  const { sign, house, retrograde } = getPlacement(chart, body);
  const isPlanet = !isLunarNode(body);
  const isDirectional = isPlanet && DIRECTIONAL_HOUSES[body] === house;
  const hasTrait: Record<Trait, boolean> = {
    newMoon: body === 'moon' && tithi === AMAVASYA_INDEX,
    fullMoon: body === 'moon' && tithi === PURNIMA_INDEX,
    exalted: isPlanet && EXALTATION_POINTS[body].sign === sign,
    debilitated: isPlanet && getDebilitationSign(body) === sign,
    host: listCrowdedSigns(chart, body).length > 0,
    directional: isDirectional,
    // For Mercury and Jupiter, `directional` already means the 1st house.
    rising: house === 1 && !isDirectional,
    own: SIGN_RULERS[sign] === body,
    // The Sun is excluded because `newMoon` covers its conjunction with the Moon.
    withMoon: body !== 'moon' && body !== 'sun' && getPlacement(chart, 'moon').sign === sign,
    chartRuler: SIGN_RULERS[chart.ascendant.sign] === body,
    retrograde: isPlanet && retrograde,
  };
  return TRAITS.filter((trait) => hasTrait[trait]);
}
