import { onlineManager } from '@tanstack/react-query';

import type { Locale } from '@/lib/platform/i18n/locale';
import { BackendError } from '@/lib/platform/services/backend';

/** One sentence on why a request failed although the device is online. */
export function describeServerFault(error: unknown, { t }: Locale): string {
  const code = error instanceof BackendError ? error.code : undefined;
  switch (code) {
    case undefined:
      return t('connection:causes.noReply');
    case 'unavailable':
    case 'rate_limited':
      return t(`connection:causes.${code}`);
    default:
      return t('connection:causes.failed');
  }
}

/** "Needs a connection", followed by the cause if the device is online. */
export function describeConnectionFailure(error: unknown, locale: Locale): string {
  return onlineManager.isOnline()
    ? locale.t('connection:withCause', { cause: describeServerFault(error, locale) })
    : locale.t('needsConnection');
}
