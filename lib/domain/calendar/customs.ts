// Settings import this module, so it stays free of calculation.

export const MONTH_RECKONINGS = ['amanta', 'purnimanta'] as const;
export type MonthReckoning = (typeof MONTH_RECKONINGS)[number];

export const TRADITIONS = ['smarta', 'vaishnava'] as const;
export type Tradition = (typeof TRADITIONS)[number];

/** The groups of observances that a user can hide. Yearly festivals are always shown. */
export const OPTIONAL_GROUPS = [
  'ekadashi',
  'purnima',
  'amavasya',
  'pradosha',
  'sankashti',
  'vinayaka',
  'shivaratri',
  'sankranti',
  'shraddha',
] as const;
export type OptionalGroup = (typeof OPTIONAL_GROUPS)[number];
export type ObservanceGroup = 'festival' | OptionalGroup;

export const MUHURTA_PURPOSES = [
  'housewarming',
  'marriage',
  'naming',
  'vehicle',
  'work',
  'travel',
] as const;
export type MuhurtaPurpose = (typeof MUHURTA_PURPOSES)[number];

export const TRAVEL_DIRECTIONS = ['north', 'east', 'south', 'west'] as const;
export type TravelDirection = (typeof TRAVEL_DIRECTIONS)[number];
