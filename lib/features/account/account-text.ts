import type { ConflictNotice } from '@/lib/features/sync/conflict-notices';
import type { RecordCounts } from '@/lib/features/sync/record-counts';
import { describeConnectionFailure } from '@/lib/platform/api-client/describe-failure';
import type { Locale } from '@/lib/platform/i18n/locale';
import { BackendError } from '@/lib/platform/services/backend';
import { describeStorageError } from '@/lib/platform/storage/database-damage';

import { UnconfirmedRequestError } from './unconfirmed-requests';

function describeRateLimit(retryAfterSeconds: number, { t }: Locale): string {
  const minutes = Math.max(1, Math.ceil(retryAfterSeconds / 60));
  return minutes > 60
    ? t('account:refusals.rateLimitedForHours', { hours: Math.ceil(minutes / 60) })
    : t('account:refusals.rateLimited', { count: minutes });
}

export function describeAccountError(error: unknown, locale: Locale): string {
  const { t } = locale;
  if (error instanceof UnconfirmedRequestError) {
    return t(`account:unconfirmed.${error.requestName}`);
  }
  if (!(error instanceof BackendError)) {
    return describeStorageError(error, t('errors.saveFailed'), locale);
  }
  switch (error.code) {
    case 'invalid_credentials':
    case 'attempt_expired':
    case 'mail_not_configured':
    case 'mail_failed':
      return t(`account:refusals.${error.code}`);
    case 'rate_limited':
      return describeRateLimit(error.retryAfterSeconds ?? 0, locale);
    default:
      return describeConnectionFailure(error, locale);
  }
}

/** For example "2 profiles and 1 saved item". */
export function describeRecordCounts(counts: RecordCounts, { t, formatList }: Locale): string {
  return formatList(counts.map(({ category, count }) => t(`data:counts.${category}`, { count })));
}

export function describeConflict({ resolution, label }: ConflictNotice, { t }: Locale): string {
  return t(`account:conflicts.${resolution}`, { label });
}
