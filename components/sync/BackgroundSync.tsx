import { focusManager, onlineManager } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { describeConflict } from '@/lib/features/account/account-text';
import { resumeSync } from '@/lib/features/account/session';
import { selectConflictNotices } from '@/lib/features/sync/conflict-notices';
import { requestSync, stopSync } from '@/lib/features/sync/sync-runner';
import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { syncConflicts } from '@/lib/platform/storage/schema';
import { showToast } from '@/lib/platform/toast/toast-store';

function requestSyncIf(condition: boolean): void {
  if (condition) requestSync();
}

/** Runs sync while the app is mounted, on resume and on reconnection, and announces conflicts. */
export function BackgroundSync(): null {
  const { t } = useTranslation('account');
  const locale = useLocale();
  const services = useServices();
  const { store } = services;
  const userId = useUserId();

  useEffect(() => {
    resumeSync(services);
    return stopSync;
  }, [services]);

  useEffect(() => focusManager.subscribe(requestSyncIf), []);
  useEffect(() => onlineManager.subscribe(requestSyncIf), []);

  useEffect(() => {
    if (!userId) return;
    return store.subscribe(async (tableNames) => {
      if (!tableNames.has(getTableName(syncConflicts))) return;
      const [newest] = await store.read((database) => selectConflictNotices(database, userId));
      if (!newest) return;
      showToast({
        message: describeConflict(newest, locale),
        action: { label: t('conflicts.review'), onPress: () => openRoute('/account') },
      });
    });
  }, [store, userId, t, locale]);

  return null;
}
