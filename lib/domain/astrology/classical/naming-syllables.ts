// Not exported from `index.ts`, which is part of the first JavaScript.
import { getNakshatraRuler } from '../zodiac';
import type { ZodiacPosition } from '../zodiac-position';

/** A row for each nakshatra from Ashwini, and a column for each pada: Devanagari, then Latin. */
const SYLLABLES = [
  ['चू Chu', 'चे Che', 'चो Cho', 'ला La'],
  ['ली Li', 'लू Lu', 'ले Le', 'लो Lo'],
  ['अ A', 'ई I', 'उ U', 'ए E'],
  ['ओ O', 'वा Va', 'वी Vi', 'वू Vu'],
  ['वे Ve', 'वो Vo', 'का Ka', 'की Ki'],
  ['कु Ku', 'घ Gha', 'ङ Nga', 'छ Chha'],
  ['के Ke', 'को Ko', 'हा Ha', 'ही Hi'],
  ['हु Hu', 'हे He', 'हो Ho', 'डा Da'],
  ['डी Di', 'डू Du', 'डे De', 'डो Do'],
  ['मा Ma', 'मी Mi', 'मू Mu', 'मे Me'],
  ['मो Mo', 'टा Ta', 'टी Ti', 'टू Tu'],
  ['टे Te', 'टो To', 'पा Pa', 'पी Pi'],
  ['पू Pu', 'ष Sha', 'ण Na', 'ठ Tha'],
  ['पे Pe', 'पो Po', 'रा Ra', 'री Ri'],
  ['रू Ru', 'रे Re', 'रो Ro', 'ता Ta'],
  ['ती Ti', 'तू Tu', 'ते Te', 'तो To'],
  ['ना Na', 'नी Ni', 'नू Nu', 'ने Ne'],
  ['नो No', 'या Ya', 'यी Yi', 'यू Yu'],
  ['ये Ye', 'यो Yo', 'भा Bha', 'भी Bhi'],
  ['भू Bhu', 'धा Dha', 'फा Pha', 'ढा Dha'],
  ['भे Bhe', 'भो Bho', 'जा Ja', 'जी Ji'],
  ['खी Khi', 'खू Khu', 'खे Khe', 'खो Kho'],
  ['गा Ga', 'गी Gi', 'गु Gu', 'गे Ge'],
  ['गो Go', 'सा Sa', 'सी Si', 'सू Su'],
  ['से Se', 'सो So', 'दा Da', 'दी Di'],
  ['दू Du', 'थ Tha', 'झ Jha', 'ञ Nya'],
  ['दे De', 'दो Do', 'चा Cha', 'ची Chi'],
];

export function getNamingSyllable({
  nakshatra,
  pada,
}: Pick<ZodiacPosition, 'nakshatra' | 'pada'>): { devanagari: string; latin: string } {
  const [devanagari, latin] = SYLLABLES[nakshatra][pada - 1].split(' ');
  return { devanagari, latin };
}

/** True for the six nakshatras that meet where a water sign ends, which Mercury and Ketu rule. */
export function isGandaMula(nakshatra: number): boolean {
  return ['mercury', 'ketu'].includes(getNakshatraRuler(nakshatra));
}
