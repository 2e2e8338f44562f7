import type { BirthProfile } from '@/lib/contract/records';
import type { MatchRole } from '@/lib/domain/astrology';
import type { ResolvedException } from '@/lib/domain/astrology/classical/resolve-match';
import type { ProfileChart } from '@/lib/features/chart/types';
import { formatUncertain } from '@/lib/platform/i18n/format-uncertain';
import type { Locale } from '@/lib/platform/i18n/locale';

import { formatPoints } from './match-text';
import { getOtherRole, matchProfiles } from './profile-match';

export const MAX_COMPARED_PROFILES = 20;

export interface ComparisonRow {
  profile: BirthProfile;
  nakshatra: string;
  points: string;
  /** Nadi and Bhakoot where they can score 0, for example "Nadi 0 or 8". */
  zeroKootas: string[];
  poruthams: string;
  mangal: string;
}

/** `person` takes `role`, and `partner`, whom the row describes, takes the other one. */
export function buildComparisonRow(
  person: ProfileChart,
  role: MatchRole,
  partner: ProfileChart,
  locale: Locale,
): ComparisonRow {
  const { t, names } = locale;
  const match = matchProfiles(
    role === 'bride' ? { bride: person, groom: partner } : { bride: partner, groom: person },
  );
  const partnerRole = getOtherRole(role);
  const mangal = match.mangal[partnerRole];
  const markExceptions = (value: string, exceptions: ResolvedException<string>[]): string =>
    exceptions.length > 0 ? t('matching:comparison.withException', { value }) : value;

  return {
    profile: partner.profile,
    nakshatra: formatUncertain(
      match.moons[partnerRole],
      ({ nakshatra }) => names.getNakshatraName(nakshatra),
      locale,
    ),
    points: formatPoints(match.totals, locale),
    zeroKootas: match.kootas
      .filter(({ id, points }) => (id === 'nadi' || id === 'bhakoot') && points.includes(0))
      .map(({ id, points, exceptions }) => {
        const values = {
          name: t(`matching:kootas.${id}.name`),
          points: formatPoints(points, locale),
        };
        return markExceptions(t('matching:comparison.koota', values), exceptions);
      }),
    poruthams: formatPoints(match.poruthamCounts, locale),
    mangal: markExceptions(
      t(`matching:mangal.occurrences.${mangal.occurrence}`),
      mangal.exceptions,
    ),
  };
}
