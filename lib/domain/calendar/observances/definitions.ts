import { createPartRule, createSunriseRule } from './general-rules';
import type { ObservanceDefinition, TithiDefinition } from './types';

/** Also the rule of a birthday by tithi. */
export const SUNRISE_RULE = createSunriseRule();
/** Also the rule of a death anniversary. */
export const SHRADDHA_RULE = createPartRule('aparahna', 'longer', 'first');

const TEEJ_RULE = createPartRule('sunrise', 'second', 'first');
const MADHYAHNA_RULE = createPartRule('madhyahna', 'longer', 'first');
const PRADOSHA_RULE = createPartRule('pradosha', 'longer', 'second');
const NISHITA_RULE = createPartRule('nishita', 'longer', 'second');
const MOONRISE_RULE = createPartRule('moonrise', 'first', 'second');

function defineShraddha(tithi: number): TithiDefinition {
  return { group: 'shraddha', month: 5, tithis: [tithi], rule: SHRADDHA_RULE, hour: 'aparahna' };
}

// Months are amanta and count from 0 (Chaitra), as do signs and nakshatras. Tithis count from 1.
// Observances that share a date are listed in this order. docs/calendar.md gives the sources.
// prettier-ignore
const DEFINITIONS = {
  ugadi: { month: 0, tithis: [1], rule: SUNRISE_RULE },
  'chaitra-navratri': { month: 0, tithis: [1], rule: createSunriseRule(1) },
  gangaur: { month: 0, tithis: [3], rule: TEEJ_RULE },
  'rama-navami': { month: 0, tithis: [9], rule: createPartRule('madhyahna', 'second', 'second'), hour: 'madhyahna' },
  'hanuman-jayanti': { month: 0, tithis: [15], rule: SUNRISE_RULE },
  'akshaya-tritiya': { month: 1, tithis: [3], rule: createSunriseRule(3) },
  'buddha-purnima': { month: 1, tithis: [15], rule: SUNRISE_RULE },
  'vat-savitri': { month: 1, tithis: [30], rule: MADHYAHNA_RULE },
  'ganga-dussehra': { month: 2, tithis: [10], rule: createSunriseRule(3), prefersAdhika: true },
  'vat-purnima': { month: 2, tithis: [15], rule: createPartRule('aparahna', 'first', 'second') },
  'rath-yatra': { month: 3, tithis: [2], rule: SUNRISE_RULE },
  'guru-purnima': { month: 3, tithis: [15], rule: SUNRISE_RULE },
  'hariyali-teej': { month: 4, tithis: [3], rule: TEEJ_RULE },
  'nag-panchami': { month: 4, tithis: [5], rule: createSunriseRule(3) },
  'varalakshmi-vrat': { month: 4, tithis: [15], rule: { kind: 'varalakshmi' }, hour: 'daylight' },
  'raksha-bandhan': { month: 4, tithis: [15], rule: createSunriseRule(3), hour: 'afterBhadra' },
  janmashtami: { month: 4, tithis: [23], rule: { kind: 'janmashtami' }, tradition: 'smarta', hour: 'nishita' },
  'janmashtami-vaishnava': { month: 4, tithis: [23], rule: createPartRule('sunrise', 'first', 'second'), tradition: 'vaishnava', hour: 'nishita' },
  'hartalika-teej': { month: 5, tithis: [3], rule: TEEJ_RULE },
  'ganesh-chaturthi': { month: 5, tithis: [4], rule: MADHYAHNA_RULE, hour: 'madhyahna' },
  'anant-chaturdashi': { month: 5, tithis: [14], rule: createSunriseRule(2) },
  'pitru-paksha': { month: 5, tithis: [16], rule: SHRADDHA_RULE, hour: 'aparahna' },
  'sarva-pitru-amavasya': { month: 5, tithis: [30], rule: SHRADDHA_RULE, hour: 'aparahna' },
  'sharad-navratri': { month: 6, tithis: [1], rule: createSunriseRule(1) },
  'durga-ashtami': { month: 6, tithis: [8], rule: createSunriseRule(0.5) },
  'maha-navami': { month: 6, tithis: [9], rule: createPartRule('aparahna', 'first', 'second') },
  dussehra: { month: 6, tithis: [10], rule: { kind: 'dussehra' }, hour: 'aparahna' },
  'sharad-purnima': { month: 6, tithis: [15], rule: NISHITA_RULE, hour: 'moonrise' },
  'karwa-chauth': { month: 6, tithis: [19], rule: MOONRISE_RULE, hour: 'moonrise' },
  'ahoi-ashtami': { month: 6, tithis: [23], rule: PRADOSHA_RULE, hour: 'pradosha' },
  dhanteras: { month: 6, tithis: [28], rule: PRADOSHA_RULE, hour: 'pradosha' },
  'naraka-chaturdashi': { month: 6, tithis: [29], rule: createPartRule('arunodaya', 'longer', 'second'), hour: 'arunodaya' },
  diwali: { month: 6, tithis: [30], rule: { kind: 'diwali' }, hour: 'pradosha' },
  'kali-puja': { month: 6, tithis: [30], rule: NISHITA_RULE, hour: 'nishita' },
  'govardhan-puja': { month: 7, tithis: [1], rule: createSunriseRule(9) },
  'gujarati-new-year': { month: 7, tithis: [1], rule: SUNRISE_RULE },
  'bhai-dooj': { month: 7, tithis: [2], rule: createPartRule('aparahna', 'longer', 'second'), hour: 'aparahna' },
  chhath: { month: 7, tithis: [6], rule: SUNRISE_RULE, hour: 'sunset' },
  'tulsi-vivah': { month: 7, tithis: [12], rule: SUNRISE_RULE },
  'kartika-purnima': { month: 7, tithis: [15], rule: SUNRISE_RULE },
  'dev-diwali': { month: 7, tithis: [15], rule: createPartRule('pradosha', 'second', 'second'), hour: 'pradosha' },
  'gita-jayanti': { month: 8, tithis: [11], rule: { kind: 'smartaEkadashi' } },
  'dattatreya-jayanti': { month: 8, tithis: [15], rule: createPartRule('pradosha', 'second', 'second'), hour: 'pradosha' },
  'vasant-panchami': { month: 10, tithis: [5], rule: createPartRule('purvahna', 'first', 'first'), hour: 'purvahna' },
  'maha-shivaratri': { month: 10, tithis: [29], rule: NISHITA_RULE, hour: 'nishita' },
  'holika-dahan': { month: 11, tithis: [15], rule: { kind: 'holikaDahan' }, hour: 'bonfire' },
  holi: { month: 11, tithis: [15], rule: { kind: 'holi' }, hour: 'daylight' },

  'makar-sankranti': { sign: 9, ingressRule: 'sankranti' },
  vaisakhi: { sign: 0, ingressRule: 'civilDate' },
  puthandu: { sign: 0, ingressRule: 'sunset' },
  vishu: { sign: 0, ingressRule: 'firstSunrise' },
  'pohela-boishakh': { sign: 0, ingressRule: 'afterSankranti' },
  onam: { beforeSign: 5, nakshatra: 21, rule: createSunriseRule(3) },

  'ekadashi-smarta': { group: 'ekadashi', tithis: [11, 26], rule: { kind: 'smartaEkadashi' }, tradition: 'smarta', hour: 'parana' },
  'ekadashi-vaishnava': { group: 'ekadashi', tithis: [11, 26], rule: { kind: 'vaishnavaEkadashi' }, tradition: 'vaishnava', hour: 'parana' },
  purnima: { group: 'purnima', tithis: [15], rule: SUNRISE_RULE },
  amavasya: { group: 'amavasya', tithis: [30], rule: SUNRISE_RULE },
  pradosha: { group: 'pradosha', tithis: [13, 28], rule: PRADOSHA_RULE, hour: 'pradosha' },
  sankashti: { group: 'sankashti', tithis: [19], rule: MOONRISE_RULE, hour: 'moonrise' },
  'vinayaka-chaturthi': { group: 'vinayaka', tithis: [4], rule: MADHYAHNA_RULE, hour: 'madhyahna' },
  'masik-shivaratri': { group: 'shivaratri', tithis: [29], rule: NISHITA_RULE, hour: 'nishita' },
  sankranti: { group: 'sankranti', ingressRule: 'sankranti' },

  'shraddha-purnima': defineShraddha(15),
  'shraddha-pratipada': defineShraddha(16),
  'shraddha-dwitiya': defineShraddha(17),
  'shraddha-tritiya': defineShraddha(18),
  'shraddha-chaturthi': defineShraddha(19),
  'shraddha-panchami': defineShraddha(20),
  'shraddha-shashthi': defineShraddha(21),
  'shraddha-saptami': defineShraddha(22),
  'shraddha-ashtami': defineShraddha(23),
  'shraddha-navami': defineShraddha(24),
  'shraddha-dashami': defineShraddha(25),
  'shraddha-ekadashi': defineShraddha(26),
  'shraddha-dwadashi': defineShraddha(27),
  'shraddha-trayodashi': defineShraddha(28),
  'shraddha-chaturdashi': defineShraddha(29),
} satisfies Record<string, ObservanceDefinition>;

export type ObservanceId = keyof typeof DEFINITIONS;

export const OBSERVANCE_DEFINITIONS: Record<ObservanceId, ObservanceDefinition> = DEFINITIONS;
export const OBSERVANCE_IDS = Object.keys(DEFINITIONS) as ObservanceId[];
