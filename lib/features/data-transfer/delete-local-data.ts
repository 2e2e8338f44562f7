import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { signOut } from '@/lib/features/account/session';
import { resetChat } from '@/lib/features/chat/reset-chat';
import type { Services } from '@/lib/platform/services/services';
import { clearPendingRequests } from '@/lib/platform/session/pending-requests';
import { resetPersonalState } from '@/lib/platform/session/personal-state';
import { INITIAL_SETTINGS } from '@/lib/platform/settings/settings';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { dismissToast } from '@/lib/platform/toast/toast-store';

import { DELETION_MARKER_KEY } from './deletion-marker';

async function runDeletionSteps(services: Services, queryClient: QueryClient): Promise<void> {
  // Chat and sync stop first, because a later write from either would recreate data.
  await resetChat();
  await signOut(services);
  await resetPersonalState();

  await services.store.deleteDatabase();
  // The language stays, so that the user can read the next screen.
  await useSettings.setState(({ language }) => ({ ...INITIAL_SETTINGS, language }));
  await clearPendingRequests();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key !== DELETION_MARKER_KEY));
  queryClient.removeQueries();
  // A toast's Undo action holds deleted records.
  dismissToast();

  await services.files.deleteCachedFiles();
  await services.reminders.cancelReminder();
}

/**
 * Returns the app to its state after installation. Deleting the database file writes no
 * tombstones, so nothing is deleted in the cloud. Every step is idempotent, so that the user can
 * retry a failure and the next launch can finish an interrupted run.
 */
export async function deleteLocalData(services: Services, queryClient: QueryClient): Promise<void> {
  // A full disk rejects the marker, and must not prevent the deletion.
  await AsyncStorage.setItem(DELETION_MARKER_KEY, 'true').catch(() => undefined);
  try {
    await runDeletionSteps(services, queryClient);
  } finally {
    // After a reported failure the user may add data, which the next launch must not delete.
    await AsyncStorage.removeItem(DELETION_MARKER_KEY);
  }
}
