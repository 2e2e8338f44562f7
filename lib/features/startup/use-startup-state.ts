import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { restoreSession } from '@/lib/features/account/session';
import { preloadActiveChart } from '@/lib/features/chart/use-profile-chart';
import { useChat } from '@/lib/features/chat/chat-store';
import { recoverInterruptedExchanges } from '@/lib/features/chat/interrupted-exchanges';
import { deleteLocalData } from '@/lib/features/data-transfer/delete-local-data';
import { wasDeletionInterrupted } from '@/lib/features/data-transfer/deletion-marker';
import { useJournalDrafts } from '@/lib/features/journal/draft-store';
import type { Services } from '@/lib/platform/services/services';
import { useServices } from '@/lib/platform/services/services-context';
import { restorePendingRequests } from '@/lib/platform/session/pending-requests';
import { restoreSettings } from '@/lib/platform/settings/language-setting';

type StartupState = { status: 'pending' | 'ready' } | { status: 'failed'; error: Error };

async function startApp(services: Services, queryClient: QueryClient): Promise<void> {
  const [shouldFinishDeletion] = await Promise.all([
    wasDeletionInterrupted(),
    services.store.open(),
    restoreSettings(),
    useChat.persist.rehydrate(),
    useJournalDrafts.persist.rehydrate(),
    restorePendingRequests(),
    restoreSession(services),
  ]);
  if (shouldFinishDeletion) await deleteLocalData(services, queryClient);
  // If the chart fails to load, its screen says so and offers Retry.
  await preloadActiveChart(queryClient, services.store).catch(() => undefined);
}

/** Opens the database, restores the persisted stores and loads the active chart. */
export function useStartupState(): StartupState {
  const services = useServices();
  const { store } = services;
  const queryClient = useQueryClient();
  const [state, setState] = useState<StartupState>({ status: 'pending' });

  useEffect(() => {
    startApp(services, queryClient).then(
      () => setState({ status: 'ready' }),
      (error: Error) => setState({ status: 'failed', error }),
    );
  }, [services, queryClient]);

  // Queued before any screen can send a message, and awaited by none.
  useEffect(() => {
    if (state.status === 'ready') void recoverInterruptedExchanges(store);
  }, [state.status, store]);

  return state;
}
