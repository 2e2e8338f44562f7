export const AYANAMSA_IDS = ['lahiri', 'raman', 'krishnamurti', 'trueChitra'] as const;
export type AyanamsaId = (typeof AYANAMSA_IDS)[number];

export const NODE_TYPES = ['mean', 'true'] as const;
export type NodeType = (typeof NODE_TYPES)[number];

export const DASHA_YEAR_IDS = ['julian', 'savana', 'sidereal'] as const;
export type DashaYearId = (typeof DASHA_YEAR_IDS)[number];
export const DEFAULT_DASHA_YEAR: DashaYearId = 'julian';

export interface CalculationOptions {
  ayanamsa: AyanamsaId;
  node: NodeType;
  /** Read only by dashas. Defaults to `DEFAULT_DASHA_YEAR`. */
  dashaYear?: DashaYearId;
}

export const DEFAULT_CALCULATION_OPTIONS: CalculationOptions = { ayanamsa: 'lahiri', node: 'mean' };
