import type { ConflictNotice } from '@/lib/features/sync/conflict-notices';
import type { RecordCounts } from '@/lib/features/sync/record-counts';
import type { Locale } from '@/lib/platform/i18n/locale';
import { BackendError } from '@/lib/platform/services/backend';

function describeRateLimit(retryAfterSeconds: number, { t }: Locale): string {
  const minutes = Math.max(1, Math.ceil(retryAfterSeconds / 60));
  return minutes > 60
    ? t('account:refusals.rateLimitedForHours', { hours: Math.ceil(minutes / 60) })
    : t('account:refusals.rateLimited', { count: minutes });
}

export function describeAccountError(error: unknown, locale: Locale): string {
  const { t } = locale;
  if (!(error instanceof BackendError)) return t('errors.saveFailed');
  switch (error.code) {
    case 'invalid_credentials':
    case 'attempt_expired':
    case 'mail_not_configured':
    case 'mail_failed':
      return t(`account:refusals.${error.code}`);
    case 'rate_limited':
      return describeRateLimit(error.retryAfterSeconds ?? 0, locale);
    default:
      return t('needsConnection');
  }
}

/** For example "2 profiles and 1 saved item". */
export function describeRecordCounts(counts: RecordCounts, { t, formatList }: Locale): string {
  return formatList(counts.map(({ category, count }) => t(`data:counts.${category}`, { count })));
}

export function describeConflict({ resolution, label }: ConflictNotice, { t }: Locale): string {
  return t(`account:conflicts.${resolution}`, { label });
}
