import type { Gana, Yoni } from './nakshatra-attributes';
import type { Relationship } from './relationships';
import type { SignElement } from './sign-attributes';

/** In traditional order. */
export const VARNAS = ['brahmin', 'kshatriya', 'vaishya', 'shudra'] as const;
export type Varna = (typeof VARNAS)[number];

export const VARNA_BY_ELEMENT: Record<SignElement, Varna> = {
  water: 'brahmin',
  fire: 'kshatriya',
  earth: 'vaishya',
  air: 'shudra',
};

export type Vashya = 'quadruped' | 'human' | 'aquatic' | 'wild' | 'insect';

/** For each sign, the group of its first and of its second 15 degrees. */
export const VASHYA_BY_HALF_SIGN: readonly [Vashya, Vashya][] = [
  ['quadruped', 'quadruped'],
  ['quadruped', 'quadruped'],
  ['human', 'human'],
  ['aquatic', 'aquatic'],
  ['wild', 'wild'],
  ['human', 'human'],
  ['human', 'human'],
  ['insect', 'insect'],
  ['human', 'quadruped'],
  ['quadruped', 'aquatic'],
  ['human', 'human'],
  ['aquatic', 'aquatic'],
];

export const VASHYA_POINTS: Record<Vashya, Record<Vashya, number>> = {
  quadruped: { quadruped: 2, human: 1, aquatic: 1, wild: 0.5, insect: 1 },
  human: { quadruped: 1, human: 2, aquatic: 0.5, wild: 0, insect: 1 },
  aquatic: { quadruped: 1, human: 0.5, aquatic: 2, wild: 1, insect: 1 },
  wild: { quadruped: 0.5, human: 0, aquatic: 1, wild: 2, insect: 0 },
  insect: { quadruped: 1, human: 1, aquatic: 1, wild: 0, insect: 2 },
};

/** Columns are in the order of the rows, which is that of `YONIS`. */
// prettier-ignore
export const YONI_POINTS: Record<Yoni, readonly number[]> = {
  horse:    [4, 2, 2, 3, 2, 2, 2, 1, 0, 1, 3, 3, 2, 1],
  elephant: [2, 4, 3, 3, 2, 2, 2, 2, 3, 1, 2, 3, 2, 0],
  sheep:    [2, 3, 4, 2, 1, 2, 1, 3, 3, 1, 2, 0, 3, 1],
  serpent:  [3, 3, 2, 4, 2, 1, 1, 1, 1, 2, 2, 2, 0, 2],
  dog:      [2, 2, 1, 2, 4, 2, 1, 2, 2, 1, 0, 2, 1, 1],
  cat:      [2, 2, 2, 1, 2, 4, 0, 2, 2, 1, 3, 3, 2, 1],
  rat:      [2, 2, 1, 1, 1, 0, 4, 2, 2, 2, 2, 2, 1, 2],
  cow:      [1, 2, 3, 1, 2, 2, 2, 4, 3, 0, 3, 2, 2, 1],
  buffalo:  [0, 3, 3, 1, 2, 2, 2, 3, 4, 1, 2, 2, 2, 1],
  tiger:    [1, 1, 1, 2, 1, 1, 2, 0, 1, 4, 1, 1, 2, 1],
  deer:     [3, 2, 2, 2, 0, 3, 2, 3, 2, 1, 4, 2, 2, 1],
  monkey:   [3, 3, 0, 2, 2, 3, 2, 2, 2, 1, 2, 4, 3, 2],
  mongoose: [2, 2, 3, 0, 1, 2, 1, 2, 2, 2, 2, 3, 4, 2],
  lion:     [1, 0, 1, 2, 1, 1, 2, 1, 1, 1, 1, 2, 2, 4],
};

/** Indexed by how each Moon sign's ruler regards the other. */
export const MAITRI_POINTS: Record<Relationship, Record<Relationship, number>> = {
  friend: { friend: 5, neutral: 4, enemy: 1 },
  neutral: { friend: 4, neutral: 3, enemy: 0.5 },
  enemy: { friend: 1, neutral: 0.5, enemy: 0 },
};

/** Indexed by the groom's gana, then the bride's. */
export const GANA_POINTS: Record<Gana, Record<Gana, number>> = {
  deva: { deva: 6, manushya: 5, rakshasa: 1 },
  manushya: { deva: 6, manushya: 6, rakshasa: 0 },
  rakshasa: { deva: 0, manushya: 0, rakshasa: 6 },
};
