import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';

import { registerAccount } from '@/lib/features/sync/record-ownership';
import { stopSync } from '@/lib/features/sync/sync-runner';
import { useServices } from '@/lib/platform/services/services-context';
import { useSession } from '@/lib/platform/session/session-store';

/** Archives the damaged database and reloads the app on an empty one, in the same session. */
export function useDatabaseReset(): UseMutationResult<void, Error, void> {
  const { store } = useServices();
  return useMutation({
    async mutationFn() {
      // A running sync would write its cursor to the empty database, which would then skip records.
      stopSync();
      await store.archiveDatabase();
      const { user, expiredAccount } = useSession.getState();
      const account = user ?? expiredAccount;
      if (account) await store.write((database) => registerAccount(database, account));
      await reloadAppAsync();
    },
  });
}
