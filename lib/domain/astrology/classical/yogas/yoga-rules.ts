import type { Body } from '../../zodiac';
import { KENDRA_HOUSES, TRIKONA_HOUSES } from '../house-groups';
import {
  createKartariRule,
  findAdhi,
  findAmala,
  findParvata,
  findSaraswati,
  findVasumati,
} from './benefic-yogas';
import { createFlankingRule, KEMADRUMA_RULE, SHAKATA_RULE } from './luminary-yogas';
import {
  createConjunctionRule,
  createDistanceRule,
  createMahapurushaRule,
  findChatussagara,
  findNeechaBhanga,
} from './planet-yogas';
import {
  createLinkedRulersRule,
  createViparitaRule,
  findChamara,
  findKahala,
  findLakshmi,
  findParivartana,
  findShankha,
  findYogakaraka,
} from './ruler-yogas';
import {
  createHouseRule,
  createSignRule,
  locatePlanets,
  YOGA_BENEFICS,
  YOGA_MALEFICS,
  type YogaRule,
} from './yoga-placement';

const LUNAR_NODES: Body[] = ['rahu', 'ketu'];

/** In the order of display. */
export const YOGA_RULES = {
  ruchaka: createMahapurushaRule('mars'),
  bhadra: createMahapurushaRule('mercury'),
  hamsa: createMahapurushaRule('jupiter'),
  malavya: createMahapurushaRule('venus'),
  shasha: createMahapurushaRule('saturn'),
  'gaja-kesari': createDistanceRule('jupiter', KENDRA_HOUSES, 'moon'),
  'budha-aditya': createConjunctionRule(['sun'], ['mercury']),
  'chandra-mangala': createConjunctionRule(['moon'], ['mars']),
  'guru-mangala': createDistanceRule('mars', [1, 7], 'jupiter'),
  raja: createLinkedRulersRule(KENDRA_HOUSES, TRIKONA_HOUSES),
  'dharma-karmadhipati': createLinkedRulersRule([9], [10]),
  yogakaraka: createHouseRule(findYogakaraka),
  dhana: createLinkedRulersRule([2, 11], [1, 2, 5, 9, 11]),
  parivartana: createSignRule(findParivartana),
  harsha: createViparitaRule(6),
  sarala: createViparitaRule(8),
  vimala: createViparitaRule(12),
  'neecha-bhanga': createHouseRule(findNeechaBhanga),
  chamara: createHouseRule(findChamara),
  lakshmi: createHouseRule(findLakshmi),
  kahala: createHouseRule(findKahala),
  shankha: createHouseRule(findShankha),
  saraswati: createHouseRule(findSaraswati),
  parvata: createHouseRule(findParvata),
  chatussagara: createHouseRule(findChatussagara),
  adhi: createSignRule(findAdhi),
  amala: createHouseRule(findAmala),
  vasumati: createHouseRule(findVasumati),
  sunapha: createFlankingRule('moon', [2]),
  anapha: createFlankingRule('moon', [12]),
  durudhara: createFlankingRule('moon', [2, 12]),
  vesi: createFlankingRule('sun', [2]),
  vasi: createFlankingRule('sun', [12]),
  ubhayachari: createFlankingRule('sun', [2, 12]),
  'shubha-kartari': createKartariRule(YOGA_BENEFICS),
  'papa-kartari': createKartariRule(YOGA_MALEFICS),
  kemadruma: KEMADRUMA_RULE,
  shakata: SHAKATA_RULE,
  'guru-chandala': createConjunctionRule(['jupiter'], LUNAR_NODES),
  grahana: createConjunctionRule(['sun', 'moon'], LUNAR_NODES),
  'kala-sarpa': createSignRule((chart) =>
    chart.arePlanetsOnOneSide ? locatePlanets(chart, LUNAR_NODES) : [],
  ),
} satisfies Record<string, YogaRule>;

export type YogaId = keyof typeof YOGA_RULES;
export const YOGA_IDS = Object.keys(YOGA_RULES) as YogaId[];
