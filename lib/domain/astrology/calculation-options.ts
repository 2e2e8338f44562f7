export const AYANAMSA_IDS = ['lahiri', 'raman', 'krishnamurti', 'trueChitra'] as const;
export type AyanamsaId = (typeof AYANAMSA_IDS)[number];

export const NODE_TYPES = ['mean', 'true'] as const;
export type NodeType = (typeof NODE_TYPES)[number];

export interface CalculationOptions {
  ayanamsa: AyanamsaId;
  node: NodeType;
}

export const DEFAULT_CALCULATION_OPTIONS: CalculationOptions = { ayanamsa: 'lahiri', node: 'mean' };
