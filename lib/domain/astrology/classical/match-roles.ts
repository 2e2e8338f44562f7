export const MATCH_ROLES = ['bride', 'groom'] as const;
export type MatchRole = (typeof MATCH_ROLES)[number];
