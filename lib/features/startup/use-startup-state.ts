import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { restoreSession } from '@/lib/features/account/session';
import { preloadActiveChart } from '@/lib/features/chart/use-profile-chart';
import { useChat } from '@/lib/features/chat/chat-store';
import { recoverInterruptedExchanges } from '@/lib/features/chat/interrupted-exchanges';
import { useServices } from '@/lib/platform/services/services-context';
import { useSettings } from '@/lib/platform/settings/settings-store';

type StartupState = { status: 'pending' | 'ready' } | { status: 'failed'; error: Error };

/** Opens the database, restores the persisted stores and loads the active chart. */
export function useStartupState(): StartupState {
  const { store, tokenStorage } = useServices();
  const queryClient = useQueryClient();
  const [state, setState] = useState<StartupState>({ status: 'pending' });

  useEffect(() => {
    Promise.all([
      store.open(),
      useSettings.persist.rehydrate(),
      useChat.persist.rehydrate(),
      restoreSession(tokenStorage),
    ])
      // If the chart fails to load, its screen says so and offers Retry.
      .then(() => preloadActiveChart(queryClient, store).catch(() => undefined))
      .then(
        () => setState({ status: 'ready' }),
        (error: Error) => setState({ status: 'failed', error }),
      );
  }, [store, tokenStorage, queryClient]);

  // Queued before any screen can send a message, and awaited by none.
  useEffect(() => {
    if (state.status === 'ready') void recoverInterruptedExchanges(store);
  }, [state.status, store]);

  return state;
}
