import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/lib/platform/services/services-context';

/** Forwards local writes, connectivity and app focus to React Query. */
export function useQuerySubscriptions(client: QueryClient): void {
  const { store, connectivity } = useServices();

  useEffect(
    () =>
      store.subscribe((changedTables) => {
        void client.invalidateQueries({
          predicate: (query) =>
            query.meta?.tableNames?.some((name) => changedTables.has(name)) ?? false,
        });
      }),
    [store, client],
  );

  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
