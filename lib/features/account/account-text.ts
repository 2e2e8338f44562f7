import type { ConflictNotice } from '@/lib/features/sync/conflict-notices';
import type { RecordCounts } from '@/lib/features/sync/record-counts';
import { formatList } from '@/lib/platform/i18n/format-list';
import { i18n } from '@/lib/platform/i18n/i18n';
import { BackendError } from '@/lib/platform/services/backend';

function describeRateLimit(retryAfterSeconds: number): string {
  const minutes = Math.max(1, Math.ceil(retryAfterSeconds / 60));
  return minutes > 60
    ? i18n.t('account:refusals.rateLimitedForHours', { hours: Math.ceil(minutes / 60) })
    : i18n.t('account:refusals.rateLimited', { count: minutes });
}

export function describeAccountError(error: unknown): string {
  if (!(error instanceof BackendError)) return i18n.t('errors.saveFailed');
  switch (error.code) {
    case 'invalid_credentials':
    case 'attempt_expired':
    case 'mail_not_configured':
    case 'mail_failed':
      return i18n.t(`account:refusals.${error.code}`);
    case 'rate_limited':
      return describeRateLimit(error.retryAfterSeconds ?? 0);
    default:
      return i18n.t('needsConnection');
  }
}

/** For example "2 profiles and 1 saved item". */
export function describeRecordCounts(counts: RecordCounts): string {
  return formatList(
    counts.map(({ category, count }) => i18n.t(`data:counts.${category}`, { count })),
  );
}

export function describeConflict({ resolution, label }: ConflictNotice): string {
  return i18n.t(`account:conflicts.${resolution}`, { label });
}
