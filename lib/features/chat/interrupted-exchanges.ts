import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import { getLocale } from '@/lib/platform/settings/use-locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';
import type { LocalStore } from '@/lib/platform/storage/local-store';
import { showToast } from '@/lib/platform/toast/toast-store';

import { countSentMessage } from './daily-limit';
import { closeInterruptedExchanges } from './exchange-repository';

export function showSaveFailure(error: unknown): void {
  const locale = getLocale();
  showToast({ message: describeStorageError(error, locale.t('errors.saveFailed'), locale) });
}

/** Ends every exchange that is stored as unfinished. No reply may be running. */
export async function recoverInterruptedExchanges(store: LocalStore): Promise<void> {
  try {
    const today = getDeviceDate(new Date());
    for (const reply of await store.write(closeInterruptedExchanges)) {
      if (getDeviceDate(new Date(reply.createdAt)) === today) await countSentMessage();
    }
  } catch (error) {
    // A full disk must not prevent start-up. The next start repeats the write.
    showSaveFailure(error);
  }
}
