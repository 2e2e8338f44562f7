import {
  BODIES,
  type Body,
  getHouse,
  isLunarNode,
  SIGN_IDS,
  SIGN_RULERS,
  type SignId,
} from '../zodiac';
import { EXALTATION_POINTS } from './dignity';
import type { KarakaBody } from './karakas';
import { getSignModality } from './sign-attributes';

/** In order of precedence: the first one on which the two lords differ decides. */
const CO_LORD_CRITERIA = [
  'away',
  'company',
  'support',
  'exaltation',
  'modality',
  'degree',
] as const;
export type CoLordCriterion = (typeof CO_LORD_CRITERIA)[number];

export interface SelectedLord {
  lord: Body;
  /** Null for a sign with a single lord. */
  contest: { otherLord: Body; criterion: CoLordCriterion } | null;
}

const NODE_CO_LORDS: Partial<Record<SignId, Body>> = { scorpio: 'ketu', aquarius: 'rahu' };
const NODE_EXALTATION_SIGNS = { rahu: 2, ketu: 8 };
const MODALITY_SCORES = { movable: 0, fixed: 1, dual: 2 };

/** Jaimini's aspects: dual to dual, and between movable and fixed signs that are not adjacent. */
function hasSignAspect(sign: number, otherSign: number): boolean {
  const [modality, otherModality] = [sign, otherSign].map(getSignModality);
  if (modality === 'dual' || otherModality === 'dual') return modality === otherModality;
  return modality !== otherModality && ![2, 12].includes(getHouse(sign, otherSign));
}

function scoreCoLord(
  lord: Body,
  ruledSign: number,
  signs: Record<Body, number>,
  ranking: readonly KarakaBody[],
): Record<CoLordCriterion, number> {
  const sign = signs[lord];
  const supporters = (['jupiter', 'mercury', SIGN_RULERS[sign]] as const).filter(
    (planet) => planet !== lord && (signs[planet] === sign || hasSignAspect(signs[planet], sign)),
  );
  const exaltationSign = isLunarNode(lord)
    ? NODE_EXALTATION_SIGNS[lord]
    : EXALTATION_POINTS[lord].sign;
  return {
    away: Number(sign !== ruledSign),
    company: BODIES.filter((body) => signs[body] === sign).length,
    support: supporters.length,
    exaltation: Number(sign === exaltationSign),
    modality: MODALITY_SCORES[getSignModality(sign)],
    // Ketu is as far through its sign as Rahu.
    degree: -ranking.indexOf(lord === 'ketu' ? 'rahu' : lord),
  };
}

/** The lord of `sign`. For Scorpio and Aquarius it is the stronger of the planet and the node. */
export function selectSignLord(
  sign: number,
  signs: Record<Body, number>,
  ranking: readonly KarakaBody[],
  criteria: readonly CoLordCriterion[] = CO_LORD_CRITERIA,
): SelectedLord {
  const planet = SIGN_RULERS[sign];
  const node = NODE_CO_LORDS[SIGN_IDS[sign]];
  if (!node) return { lord: planet, contest: null };

  const planetScores = scoreCoLord(planet, sign, signs, ranking);
  const nodeScores = scoreCoLord(node, sign, signs, ranking);
  const criterion = criteria.find((id) => planetScores[id] !== nodeScores[id]) ?? 'degree';
  const [lord, otherLord] =
    planetScores[criterion] > nodeScores[criterion] ? [planet, node] : [node, planet];
  return { lord, contest: { otherLord, criterion } };
}
