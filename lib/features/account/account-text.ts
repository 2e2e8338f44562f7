import type { ConflictNotice } from '@/lib/features/sync/conflict-notices';
import { describeConnectionFailure } from '@/lib/platform/api-client/describe-failure';
import type { Locale } from '@/lib/platform/i18n/locale';
import { BackendError } from '@/lib/platform/services/backend';
import { TokenReadError, TokenWriteError } from '@/lib/platform/services/device';
import { describeStorageError } from '@/lib/platform/storage/database-damage';
import type { RecordCounts } from '@/lib/platform/storage/record-counts';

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
  if (error instanceof TokenReadError) return t('account:unreadableToken');
  if (error instanceof TokenWriteError) return t('account:unstoredToken.signIn');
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

export function describeConflict(notice: ConflictNotice, { t }: Locale): string {
  const { kind, resolution, label, replacedLabel } = notice;
  const isRecoveredConversation = resolution === 'recovered' && kind === 'conversation';
  const key = isRecoveredConversation ? 'conversationRecovered' : resolution;
  return t(`account:conflicts.${key}`, { label, replacedLabel });
}

/** Only `keptBoth` loses nothing: a recovered record returns without its deleted children. */
export function introduceConflicts(notices: ConflictNotice[], { t }: Locale): string {
  const isLossless = notices.every(({ resolution }) => resolution === 'keptBoth');
  return t(`account:conflicts.${isLossless ? 'losslessIntroduction' : 'introduction'}`);
}
