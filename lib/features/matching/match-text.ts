import { MATCH_ROLES } from '@/lib/domain/astrology';
import type { KootaException } from '@/lib/domain/astrology/classical/koota-exceptions';
import {
  KOOTA_MAX_POINTS,
  MAX_KOOTA_TOTAL,
  type MoonTraits,
} from '@/lib/domain/astrology/classical/kootas';
import type { MangalException } from '@/lib/domain/astrology/classical/mangal-exceptions';
import { PORUTHAM_IDS } from '@/lib/domain/astrology/classical/poruthams';
import {
  listTotalSpans,
  type ResolvedException,
  type ResolvedKoota,
} from '@/lib/domain/astrology/classical/resolve-match';
import { describeTimeSpan } from '@/lib/features/chart/birth-clock';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { ProfileMatch } from './profile-match';

/** For example "28" or "0 or 8". A range would suggest that the values between can occur. */
export function formatPoints(points: number[], { formatList }: Locale): string {
  return formatList(points.map(String), 'or');
}

export function formatKootaScore({ id, points }: ResolvedKoota, locale: Locale): string {
  return locale.t('matching:score', {
    points: formatPoints(points, locale),
    max: KOOTA_MAX_POINTS[id],
  });
}

export function describeTotal({ totals }: ProfileMatch, locale: Locale): string {
  return locale.t('matching:total.points', {
    points: formatPoints(totals, locale),
    max: MAX_KOOTA_TOTAL,
  });
}

export function describePoruthamCount({ poruthamCounts }: ProfileMatch, locale: Locale): string {
  return locale.t('matching:poruthams.count', {
    points: formatPoints(poruthamCounts, locale),
    max: PORUTHAM_IDS.length,
  });
}

/** One sentence for the exceptions that always hold, and one for those that need some birth times. */
export function describeExceptions(
  exceptions: ResolvedException<KootaException | MangalException>[],
  { t }: Locale,
): string[] {
  return (['certain', 'uncertain'] as const).flatMap((certainty) => {
    const reasons = exceptions
      .filter(({ isCertain }) => isCertain === (certainty === 'certain'))
      .map(({ id }) => t(`matching:exceptions.reasons.${id}`));
    // A reason can contain a comma or "and", so `formatList` would be ambiguous.
    return reasons.length > 0
      ? t(`matching:exceptions.${certainty}`, { reason: reasons.join('; ') })
      : [];
  });
}

/** For example "Libra, Swati". */
export function describeMoonPosition(
  { sign, nakshatra }: MoonTraits,
  { t, names }: Locale,
): string {
  return t('matching:moonPosition', {
    sign: names.getSignName(sign),
    nakshatra: names.getNakshatraName(nakshatra),
  });
}

/** Each total with the birth times that give it, such as "Dev: until 18:33". Empty for one total. */
export function listTotalHours(
  match: ProfileMatch,
  locale: Locale,
): { total: string; hours: string[] }[] {
  if (match.totals.length === 1) return [];
  const { t } = locale;
  return listTotalSpans(match).map((totalSpan) => ({
    total: t('matching:score', { points: totalSpan.total, max: MAX_KOOTA_TOTAL }),
    hours: MATCH_ROLES.flatMap((role) => {
      const [chart, span] = [match.charts[role], totalSpan[role]];
      if (!span) return [];
      return t('matching:total.born', {
        name: chart.profile.name,
        hours: describeTimeSpan(chart, span, locale),
      });
    }),
  }));
}
