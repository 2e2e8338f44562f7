import type { Content } from '@/content/languages';
import type { PersonalFactor } from '@/lib/domain/readings/personal';

export type FactorPassages = Content['forYou'];

export interface FactorPassage {
  headline: string;
  text: string;
  question: string;
}

export function getFactorPassage(factor: PersonalFactor, passages: FactorPassages): FactorPassage {
  const { periods, cycles, eclipses, houses } = passages;
  const getByHouse = (table: Record<number, FactorPassage>): FactorPassage => table[factor.house];
  switch (factor.kind) {
    case 'period':
      return periods[factor.mahadasha.lord][factor.body];
    case 'return':
      return factor.body === 'saturn'
        ? cycles.saturnReturns[Math.min(factor.ordinal, cycles.saturnReturns.length) - 1]
        : cycles.returns[factor.body];
    case 'reversal':
      return cycles.reversal;
    case 'sade-sati':
      return cycles.sadeSati[factor.phase];
    case 'transit':
      return getByHouse(houses[factor.body]);
    case 'eclipse':
      return getByHouse(eclipses);
    case 'moon':
      return getByHouse(houses.moon);
  }
}
