import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import { describeConnectionFailure } from '@/lib/platform/api-client/describe-failure';
import type { Locale } from '@/lib/platform/i18n/locale';

import { DAILY_MESSAGE_LIMIT } from './daily-limit';
import type { Unavailability } from './use-chat-availability';

/** `today` is the device's local date as `YYYY-MM-DD`. A server limit resets within 24 hours. */
export function describeUnavailability(
  unavailability: Unavailability,
  today: string,
  locale: Locale,
): string {
  const { t, formatDeviceTime } = locale;
  if (unavailability.reason === 'unreachable') {
    return describeConnectionFailure(unavailability.error, locale);
  }
  if (unavailability.reason !== 'server_limit') {
    return t(`chat:unavailable.reasons.${unavailability.reason}`, { limit: DAILY_MESSAGE_LIMIT });
  }
  const { resetsAt, isOpenToAccounts } = unavailability;
  const limit = isOpenToAccounts ? 'guestLimit' : 'serverLimit';
  const day = getDeviceDate(resetsAt) === today ? 'today' : 'tomorrow';
  return t(`chat:unavailable.${limit}.${day}`, { time: formatDeviceTime(resetsAt, 'time') });
}

export function isResolvedBySignIn(unavailability: Unavailability): boolean {
  if (unavailability.reason === 'server_limit') return unavailability.isOpenToAccounts;
  return unavailability.reason === 'account_required';
}
