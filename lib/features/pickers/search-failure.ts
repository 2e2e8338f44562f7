import { describeConnectionFailure } from '@/lib/platform/api-client/describe-failure';
import type { Locale } from '@/lib/platform/i18n/locale';
import { BackendError } from '@/lib/platform/services/backend';

/** Why a place search failed. */
export function describeSearchFailure(error: Error, locale: Locale): string {
  const kind = error instanceof BackendError ? error.kind : null;
  if (kind === 'unconfigured') return locale.t('pickers:search.notConfigured');
  return kind === 'refused'
    ? locale.t('pickers:search.refused')
    : describeConnectionFailure(error, locale);
}
