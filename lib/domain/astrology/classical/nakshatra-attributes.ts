export type Gana = 'deva' | 'manushya' | 'rakshasa';

// prettier-ignore
export const YONIS = [
  'horse', 'elephant', 'sheep', 'serpent', 'dog', 'cat', 'rat',
  'cow', 'buffalo', 'tiger', 'deer', 'monkey', 'mongoose', 'lion',
] as const;
export type Yoni = (typeof YONIS)[number];

export type Nadi = 'adi' | 'madhya' | 'antya';

// The rows of both tables start at Ashwini, Magha and Mula.
// prettier-ignore
const GANA_BY_NAKSHATRA: readonly Gana[] = [
  'deva', 'manushya', 'rakshasa', 'manushya', 'deva', 'manushya', 'deva', 'deva', 'rakshasa',
  'rakshasa', 'manushya', 'manushya', 'deva', 'rakshasa', 'deva', 'rakshasa', 'deva', 'rakshasa',
  'rakshasa', 'manushya', 'manushya', 'deva', 'rakshasa', 'rakshasa', 'manushya', 'manushya', 'deva',
];

// prettier-ignore
const YONI_BY_NAKSHATRA: readonly Yoni[] = [
  'horse', 'elephant', 'sheep', 'serpent', 'serpent', 'dog', 'cat', 'sheep', 'cat',
  'rat', 'rat', 'cow', 'buffalo', 'tiger', 'buffalo', 'tiger', 'deer', 'deer',
  'dog', 'monkey', 'mongoose', 'monkey', 'lion', 'horse', 'lion', 'cow', 'elephant',
];

const NADI_PATTERN: readonly Nadi[] = ['adi', 'madhya', 'antya', 'antya', 'madhya', 'adi'];

export function getGana(nakshatra: number): Gana {
  return GANA_BY_NAKSHATRA[nakshatra];
}

export function getYoni(nakshatra: number): Yoni {
  return YONI_BY_NAKSHATRA[nakshatra];
}

export function getNadi(nakshatra: number): Nadi {
  return NADI_PATTERN[nakshatra % NADI_PATTERN.length];
}
