import type { MatchRole } from '@/lib/domain/astrology';
import { type ResolvedMatch, resolveMatch } from '@/lib/domain/astrology/classical/resolve-match';
import type { ProfileChart } from '@/lib/features/chart/types';

export interface ProfileMatch extends ResolvedMatch {
  charts: Record<MatchRole, ProfileChart>;
}

export function matchProfiles(charts: ProfileMatch['charts']): ProfileMatch {
  const { bride, groom } = charts;
  return { ...resolveMatch({ bride: bride.chartWindow, groom: groom.chartWindow }), charts };
}

export function getOtherRole(role: MatchRole): MatchRole {
  return role === 'bride' ? 'groom' : 'bride';
}

export function getMatchNames({ charts }: ProfileMatch): Record<MatchRole, string> {
  return { bride: charts.bride.profile.name, groom: charts.groom.profile.name };
}

export function isMatchUncertain({ kootas, poruthams, mangal }: ResolvedMatch): boolean {
  return (
    kootas.some(({ points }) => points.length > 1) ||
    [...poruthams, mangal.bride, mangal.groom].some(({ occurrence }) => occurrence === 'sometimes')
  );
}
